import type { PlainDate } from '@cantera/domain/common/replies';
import { lightFormat } from 'date-fns/lightFormat';

/** The date on the device's calendar: today's, unless another is given. */
export const deviceDate = (date = new Date()): PlainDate => lightFormat(date, 'yyyy-MM-dd');
