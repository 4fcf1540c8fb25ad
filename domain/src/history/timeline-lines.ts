import type { HistoryEntry, SeasonRange, StatEntry, StatLine } from './replies';
import { spellOfLine, statLineKey, statLinesOf } from './stat-lines';
import { inTimelineOrder, nestTimeline, ties, type TimelineNode } from './timeline';

/** One line of the timeline. Nesting is flattened, so that a list can be virtualised. */
export interface TimelineLine {
  id: string;
  /** Absent for a season that has stats and no spell. */
  entry?: HistoryEntry;
  depth: number;
  stats: StatLine[];
  /** Its siblings that tie with it, itself included, in order. */
  tied: HistoryEntry[];
}

export const isQualification = ({ kind }: HistoryEntry): boolean => kind === 'qualification';

export function timelineLines(entries: HistoryEntry[], stats: StatEntry[] = []): TimelineLine[] {
  const statsBySpell = new Map<HistoryEntry | undefined, StatLine[]>();
  for (const line of statLinesOf(stats)) {
    const spell = spellOfLine(line, entries);
    statsBySpell.set(spell, [...(statsBySpell.get(spell) ?? []), line]);
  }

  function linesOf(node: TimelineNode, siblings: TimelineNode[], depth: number): TimelineLine[] {
    const { entry, loans } = node;
    const trophies = node.trophies.map((trophy) => ({ entry: trophy, loans: [], trophies: [] }));
    return [
      {
        id: entry.id,
        entry,
        depth,
        stats: statsBySpell.get(entry) ?? [],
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
    // A line whose spell has just been deleted goes with it.
    ...(statsBySpell.get(undefined) ?? []).flatMap((line) =>
      line.season && !line.spellId
        ? {
            season: line.season,
            endSeason: null,
            current: false,
            lines: [{ id: statLineKey(line), depth: 0, stats: [line], tied: [] }],
          }
        : [],
    ),
  ];
  return inTimelineOrder(blocks).flatMap(({ lines }) => lines);
}
