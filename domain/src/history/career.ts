import { fold } from '../common/words';
import type { CareerSummary, EntryFacts, HistoryEntry } from './replies';
import { startYearOf } from './seasons';
import { inTimelineOrder } from './timeline';

/** "C.D. Alcalá" and "CD Alcala" give the same key. */
export const nameKey = (name: string): string => fold(name).replace(/[^\p{L}\p{N}]/gu, '') || name;

/** A return to a club counts once. So does a name that is linked in one spell and only typed in another. */
function countClubs(spells: EntryFacts[]): number {
  const linked = spells.filter(({ clubId }) => clubId);
  const linkedNames = new Set(linked.map(({ name }) => nameKey(name)));
  const typedNames = spells.map(({ name }) => nameKey(name)).filter((name) => !linkedNames.has(name));
  return new Set(linked.map(({ clubId }) => clubId)).size + new Set(typedNames).size;
}

/** Null for an empty history. Selections are not clubs. */
export function summariseCareer(
  entries: (EntryFacts & Pick<HistoryEntry, 'confirmation'>)[],
): CareerSummary | null {
  if (entries.length === 0) return null;
  const spells = entries.filter(({ kind, spellType }) => kind === 'club' && spellType !== 'selection');
  return {
    currentClub: inTimelineOrder(spells.filter(({ current }) => current))[0]?.name ?? null,
    clubs: countClubs(spells),
    trophies: entries.filter(({ kind }) => kind === 'trophy').length,
    since: Math.min(...entries.map(({ season }) => startYearOf(season))),
    federated: entries.some(({ federated }) => federated),
    confirmed: entries.some(({ confirmation }) => confirmation === 'confirmed'),
  };
}
