import type { PlainDate } from '@cantera/domain/common/replies';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** With `time`, the value is a time of day such as `18:30`. */
  mode?: 'date' | 'time';
  /** Empty until a date is chosen. */
  value: PlainDate;
  onChange: (date: PlainDate) => void;
  /** Where a phone's picker starts while there is no value. Today by default. */
  startAt?: PlainDate;
}
