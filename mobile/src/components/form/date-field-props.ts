import type { PlainDate } from '@cantera/domain/common/replies';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** Empty until a date is chosen. */
  value: PlainDate;
  onChange: (date: PlainDate) => void;
  /** Where a phone's picker starts while there is no value. Today by default. */
  startAt?: PlainDate;
}
