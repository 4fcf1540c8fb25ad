export interface SliderTrackProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  onChange: (value: number) => void;
}
