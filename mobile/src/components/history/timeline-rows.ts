import type { Sport } from '@cantera/domain/catalog/enums';
import type { HistoryEntry, SeasonRange, StatEntry } from '@cantera/domain/history/replies';
import { spanOf, spanOfRange } from '@cantera/domain/history/seasons';
import { inTimelineOrder, nestTimeline, ties, type TimelineNode } from '@cantera/domain/history/timeline';

export interface StatSeason {
  id: string;
  sport: Sport;
  season: string;
  stats: StatEntry[];
}

/** One line of the timeline. Nesting is flattened, so that a list can be virtualised. */
export interface TimelineLine {
  id: string;
  /** Absent for a season that has stats and no spell. */
  entry?: HistoryEntry;
  depth: number;
  seasons: StatSeason[];
  /** Its siblings that tie with it, itself included, in order. */
  tied: HistoryEntry[];
}

export function bySeason(stats: StatEntry[]): StatSeason[] {
  const seasons = new Map<string, StatSeason>();
  for (const stat of stats) {
    const id = `${stat.sport} ${stat.season}`;
    const group = seasons.get(id) ?? { id, sport: stat.sport, season: stat.season ?? '', stats: [] };
    group.stats.push(stat);
    seasons.set(id, group);
  }
  return [...seasons.values()];
}

/** The club spell that covers most of a season. Of two, the shorter is the likelier: a loan, not its lender. */
function spellOf({ sport, season }: StatSeason, entries: HistoryEntry[]): HistoryEntry | undefined {
  const { from, to } = spanOf(season);
  return entries
    .filter((entry) => entry.kind === 'club' && entry.spellType !== 'selection' && entry.sport === sport)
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

export function timelineLines(entries: HistoryEntry[], stats: StatEntry[] = []): TimelineLine[] {
  const placed = bySeason(stats).map((season) => ({ season, spell: spellOf(season, entries) }));
  const seasonsOf = (entry?: HistoryEntry): StatSeason[] =>
    placed.filter(({ spell }) => spell === entry).map(({ season }) => season);

  function linesOf(node: TimelineNode, siblings: TimelineNode[], depth: number): TimelineLine[] {
    const { entry, loans } = node;
    const trophies = node.trophies.map((trophy) => ({ entry: trophy, loans: [], trophies: [] }));
    return [
      {
        id: entry.id,
        entry,
        depth,
        seasons: seasonsOf(entry),
        // Only an open menu needs it, so a long timeline does not pay for every pair.
        get tied() {
          return siblings.map((sibling) => sibling.entry).filter((sibling) => ties(sibling, entry));
        },
      },
      ...[trophies, loans].flatMap((group) => group.flatMap((child) => linesOf(child, group, depth + 1))),
    ];
  }

  const roots = nestTimeline(entries);
  const blocks: (SeasonRange & { lines: TimelineLine[] })[] = [
    ...roots.map((root) => ({ ...root.entry, lines: linesOf(root, roots, 0) })),
    ...seasonsOf(undefined).map((season) => ({
      season: season.season,
      endSeason: null,
      current: false,
      lines: [{ id: season.id, depth: 0, seasons: [season], tied: [] }],
    })),
  ];
  return inTimelineOrder(blocks).flatMap(({ lines }) => lines);
}
