import type { TrialInput } from '@cantera/domain/applications/inputs';
import type { Trial } from '@cantera/domain/applications/replies';
import { regionOf } from '@cantera/domain/catalog/regions';
import { TZDate } from '@date-fns/tz';
import { toInstant } from '../common/clock';
import { invalid } from '../common/problem';

export type TrialPlan = Pick<Trial, 'date' | 'time' | 'timeZone' | 'startsAt' | 'place' | 'note'>;

const SKIPPED_HOUR = {
  es: 'Esa hora no existe ese día, porque los relojes se adelantan. Elige otra.',
  en: 'That time does not exist on that day, because the clocks go forward. Choose another.',
};
const IN_THE_PAST = {
  es: 'Ese día y esa hora ya han pasado en el lugar de la oferta.',
  en: 'That day and time have already passed where the offer is.',
};

/** Fixes the instant now, so that moving the offer later does not move the trial. */
export function planTrial({ date, time, place, note }: TrialInput, region: string, now: number): TrialPlan {
  const { timeZone } = regionOf(region);
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const [hours, minutes] = time.split(':').map(Number) as [number, number];
  const start = new TZDate(year, month - 1, day, hours, minutes, timeZone);
  if (start.getTime() <= now) throw invalid({ 'trial.date': IN_THE_PAST });
  if (start.getHours() !== hours) throw invalid({ 'trial.time': SKIPPED_HOUR });
  return { date, time, timeZone, startsAt: toInstant(start.getTime()), place, note: note ?? null };
}
