import type { HistoryMark } from '@cantera/domain/search/person-facts';
import type { Profile } from '../profiles/entities/profile.entity';

/** Weeks are counted back from one in 2098. */
const WEEKS = 4096;
const LAST_WEEK = 6700;
const TRUST_LEVELS = 4;

const rankAt = (available: boolean, trust: number): number =>
  ((available ? 0 : TRUST_LEVELS) + trust) * WEEKS;

/** The order `best`, lowest first: available, then confirmed, verified, federated or none, then the week last active. */
export function rankOf(
  { available, verified, activeWeek }: Pick<Profile, 'available' | 'verified' | 'activeWeek'>,
  marks: HistoryMark[],
): number {
  const trust = [marks.includes('confirmed'), verified, marks.includes('federated'), true].indexOf(true);
  return rankAt(available, trust) + Math.max(0, Math.min(WEEKS - 1, LAST_WEEK - activeWeek));
}

/** The available with a confirmed history; those with a badge or a federated one; the rest until clubs start; all others. */
export const STAGE_ENDS = [rankAt(true, 1), rankAt(true, 3), rankAt(false, 1)];
