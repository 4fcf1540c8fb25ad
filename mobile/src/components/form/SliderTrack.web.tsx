import type { CSSProperties, ReactElement } from 'react';
import { palette, TOUCH_TARGET } from '../../theme';
import type { SliderTrackProps } from './slider-track-props';

/** The browser's own slider, since the community one takes no keyboard on the web. */
export function SliderTrack({ label, valueText, onChange, ...range }: SliderTrackProps): ReactElement {
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={track}
    />
  );
}

const track: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_TARGET,
  margin: 0,
  accentColor: palette.accent,
};
