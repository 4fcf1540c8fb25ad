import type { Trial } from '@cantera/domain/applications/replies';
import { useLocale } from './useLocale';

/** "sáb, 14 mar, 18:30", on the clocks of the trial's place, wherever the device is. */
export function useTrialTime(): (trial: Trial) => string {
  const { tag } = useLocale();
  return ({ date, time }) =>
    `${new Date(date).toLocaleDateString(tag, { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' })}, ${time}`;
}
