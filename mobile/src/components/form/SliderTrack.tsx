import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, TOUCH_TARGET } from '../../theme';
import type { SliderTrackProps } from './slider-track-props';

export function SliderTrack({
  label,
  min,
  max,
  step,
  value,
  valueText,
  onChange,
}: SliderTrackProps): ReactElement {
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={onChange}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accent}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: TOUCH_TARGET } });
