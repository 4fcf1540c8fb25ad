import type { PlainDate } from '../common/replies';
import type { HistoryEntry } from '../history/replies';
import { formOf, halfOf, seasonOn, spanOf } from '../history/seasons';

export interface SpellToEnd {
  entry: HistoryEntry;
  /** The last season and the present one, as far as the spell reaches back. Ending in either keeps a confirmation. */
  seasons: string[];
  likely: string;
}

/** The current spells that a signing may end. A selection goes on beside any club. */
export function spellsToEnd(career: HistoryEntry[], signed: HistoryEntry, today: PlainDate): SpellToEnd[] {
  const isRival = ({ id, kind, current, spellType, sport, season }: HistoryEntry): boolean =>
    id !== signed.id &&
    kind === 'club' &&
    current &&
    spellType !== 'selection' &&
    sport === signed.sport &&
    spanOf(season).from <= halfOf(today);
  return career.filter(isRival).map((entry) => {
    const form = formOf(entry.season);
    const present = seasonOn(today, form);
    const halfBefore = spanOf(present).from - 1;
    const last = seasonOn(`${halfBefore >> 1}-${halfBefore % 2 ? '12' : '06'}-01`, form);
    if (spanOf(entry.season).from > halfBefore) return { entry, seasons: [present], likely: present };
    // Someone who signs as a season starts left before it. Later on, or for the next season, they leave in this one.
    const signsAtStart =
      spanOf(signed.season).from === halfOf(today) && spanOf(present).from === halfOf(today);
    return { entry, seasons: [last, present], likely: signsAtStart ? last : present };
  });
}
