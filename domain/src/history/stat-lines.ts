import { catalogOf } from '../catalog/sports';
import type { StatEntry, StatLine } from './replies';
import { spanOf, type Span } from './seasons';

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
