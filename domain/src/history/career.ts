import type { PlainDate } from '../common/replies';
import { fold } from '../common/words';
import type { CareerSummary, EntryFacts, HistoryEntry } from './replies';
import { halfOf, spanOf, startYearOf } from './seasons';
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

type Summarised = EntryFacts & Pick<HistoryEntry, 'confirmation'>;
type Clubs = Pick<CareerSummary, 'currentClub' | 'lastClub'>;

/** A summary that stays right as time passes, with no job to renew it. */
export interface StoredCareer extends CareerSummary {
  /** The clubs from each half-year in which an announced spell begins, earliest first. */
  later?: (Clubs & { from: number })[];
}

/** Selections are not clubs. */
export const isAtClub = ({ kind, spellType }: EntryFacts): boolean =>
  kind === 'club' && spellType !== 'selection';

/** The current spell, or else the last one, among those that have begun by a half-year. */
export const latestSpell = <Entry extends EntryFacts>(entries: Entry[], half: number): Entry | undefined =>
  inTimelineOrder(entries.filter((entry) => isAtClub(entry) && spanOf(entry.season).from <= half))[0];

function clubsIn(spells: EntryFacts[], half: number): Clubs {
  const latest = latestSpell(spells, half);
  const name = latest?.name ?? null;
  return latest?.current ? { currentClub: name, lastClub: null } : { currentClub: null, lastClub: name };
}

/** Null for an empty history. The summary holds from `date` on. */
export function summariseCareer(entries: Summarised[], date: PlainDate): StoredCareer | null {
  if (entries.length === 0) return null;
  const spells = entries.filter(isAtClub);
  const years = entries
    .filter(({ kind }) => kind !== 'qualification')
    .map(({ season }) => startYearOf(season));
  const half = halfOf(date);
  const ahead = new Set(spells.map(({ season }) => spanOf(season).from).filter((from) => from > half));
  return {
    ...clubsIn(spells, half),
    clubs: countClubs(spells),
    trophies: entries.filter(({ kind }) => kind === 'trophy').length,
    titles: entries.filter(({ result }) => result === 'champion').length,
    since: years.length > 0 ? Math.min(...years) : null,
    federated: entries.some(({ federated }) => federated),
    confirmed: entries.some(({ confirmation }) => confirmation === 'confirmed'),
    ...(ahead.size > 0 && {
      later: [...ahead].sort((a, b) => a - b).map((from) => ({ from, ...clubsIn(spells, from) })),
    }),
  };
}

export function careerOn(today: PlainDate, stored: StoredCareer): CareerSummary {
  if (!stored.later) return stored;
  const { later, ...summary } = stored;
  const { currentClub, lastClub } = later.filter(({ from }) => from <= halfOf(today)).pop() ?? summary;
  return { ...summary, currentClub, lastClub };
}
