import type { Trial } from '@cantera/domain/applications/replies';
import { deviceDate } from '../utils/plain-date';
import { useLocale } from './useLocale';

/** "sáb, 14 mar, 18:30", on the clocks of the trial's place, wherever the device is. Another year is named. */
export function useTrialTime(): (trial: Trial) => string {
  const { tag } = useLocale();
  return ({ date, time }) => {
    const year = date.slice(0, 4) === deviceDate().slice(0, 4) ? undefined : 'numeric';
    const parts = { weekday: 'short', day: 'numeric', month: 'short', year, timeZone: 'UTC' } as const;
    return `${new Date(date).toLocaleDateString(tag, parts)}, ${time}`;
  };
}
