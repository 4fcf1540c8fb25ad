import type { Sport } from '../catalog/enums';
import { catalogOf } from '../catalog/sports';
import { isAtClub } from './career';
import type { HistoryEntry, StatEntry, StatLine } from './replies';
import { spanOf, spanOfRange, type Span } from './seasons';

type LineName = Omit<StatLine, 'values'>;

/** An account has one line for each key. */
export const statLineKey = ({ sport, season, spellId }: LineName): string => `${sport} ${season} ${spellId}`;

/** Keeps the order of the stats. */
export function statLinesOf(stats: readonly StatEntry[]): StatLine[] {
  const lines = new Map<string, StatLine>();
  for (const { sport, season, spellId, metricCode, value } of stats) {
    const key = statLineKey({ sport, season, spellId });
    const line = lines.get(key) ?? { sport, season, spellId, values: [] };
    line.values.push({ metricCode, value });
    lines.set(key, line);
  }
  return [...lines.values()];
}

const BEFORE_ANY_SEASON: Span = { from: 0, to: 0 };

/** Newest season first, then the totals of whole spells; each line's metrics in the catalog's order. */
export function inStatOrder(stats: StatEntry[]): StatEntry[] {
  return stats
    .map((stat) => ({
      stat,
      span: stat.season ? spanOf(stat.season) : BEFORE_ANY_SEASON,
      line: statLineKey(stat),
      place: catalogOf(stat.sport).metrics.findIndex(({ code }) => code === stat.metricCode),
    }))
    .sort(
      (a, b) =>
        b.span.to - a.span.to ||
        b.span.from - a.span.from ||
        (a.line === b.line ? a.place - b.place : a.line < b.line ? -1 : 1),
    )
    .map(({ stat }) => stat);
}

/**
 * The spell that a line shows under. One saved with no spell goes to the club spell that covers most of its season
 * and, of two, to the shorter: a loan, not its lender.
 */
export function spellOfLine(line: LineName, entries: HistoryEntry[]): HistoryEntry | undefined {
  if (line.spellId || !line.season) return entries.find(({ id }) => id === line.spellId);
  const { from, to } = spanOf(line.season);
  return entries
    .filter((entry) => isAtClub(entry) && entry.sport === line.sport)
    .map((entry) => {
      const span = spanOfRange(entry);
      return {
        entry,
        shared: Math.min(to, span.to) - Math.max(from, span.from),
        length: span.to - span.from,
      };
    })
    .filter(({ shared }) => shared >= 0)
    .sort((a, b) => b.shared - a.shared || a.length - b.length)[0]?.entry;
}

export interface PlacedLine {
  line: StatLine;
  spell: HistoryEntry | undefined;
}

/** The lines of a sport's latest season, clubs first; or the total of a spell that is later than any season's line. */
export function latestLines(stats: StatEntry[], timeline: HistoryEntry[], sport: Sport): PlacedLine[] {
  const lines = statLinesOf(stats.filter((stat) => stat.sport === sport));
  const newest = lines[0]?.season;
  const totals = new Map(lines.filter(({ season }) => !season).map((line) => [line.spellId, line]));
  const totalled = timeline.find((entry) => isAtClub(entry) && totals.has(entry.id));
  const total = totalled && totals.get(totalled.id);
  if (total && (!newest || spanOf(totalled.season).from > spanOf(newest).to))
    return [{ line: total, spell: totalled }];
  const place = ({ spell }: PlacedLine): number =>
    spell && isAtClub(spell) ? timeline.indexOf(spell) : timeline.length;
  return lines
    .filter(({ season }) => season === newest)
    .map((line) => ({ line, spell: spellOfLine(line, timeline) }))
    .sort((a, b) => place(a) - place(b));
}
