import type { HistoryEntry, SeasonRange } from './replies';
import { contains, overlaps, spanOfRange, type Span } from './seasons';

const newestFirst = (a: Span, b: Span): number => (a.to === b.to ? b.from - a.from : b.to - a.to);

/** Current spells, then by end, then by later start. Entries that tie stay in the order given. */
export function inTimelineOrder<Entry extends SeasonRange>(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, span: spanOfRange(entry) }))
    .sort((a, b) => newestFirst(a.span, b.span))
    .map(({ entry }) => entry);
}

/** Only entries that tie can be reordered. */
export const ties = (a: SeasonRange, b: SeasonRange): boolean =>
  newestFirst(spanOfRange(a), spanOfRange(b)) === 0;

export interface TimelineNode {
  entry: HistoryEntry;
  loans: TimelineNode[];
  trophies: HistoryEntry[];
}

/** Puts each loan under the latest spell that contains it, and each trophy under its spell. The rest are roots. */
export function nestTimeline(entries: readonly HistoryEntry[]): TimelineNode[] {
  const nodes = inTimelineOrder(entries).map((entry): TimelineNode => ({ entry, loans: [], trophies: [] }));
  const byId = new Map(nodes.map((node) => [node.entry.id, node]));
  const teams = nodes
    .filter(({ entry }) => entry.spellType === 'team')
    .map((node) => ({ node, span: spanOfRange(node.entry) }));

  function lenderOf(loan: HistoryEntry): TimelineNode | undefined {
    const span = spanOfRange(loan);
    const lenders = teams.filter((team) => team.node.entry.sport === loan.sport && holds(team.span, span));
    return lenders.sort((a, b) => b.span.from - a.span.from)[0]?.node;
  }

  return nodes.filter((node) => {
    const { entry } = node;
    const parent = entry.spellType === 'loan' ? lenderOf(entry) : byId.get(entry.spellId ?? '');
    if (entry.kind === 'trophy') parent?.trophies.push(entry);
    else parent?.loans.push(node);
    return !parent;
  });
}

/** Allows half a year at each end, since a calendar year and a split year never line up. */
const holds = (outer: Span, inner: Span): boolean =>
  overlaps(outer, inner) && contains({ from: outer.from - 1, to: outer.to + 1 }, inner);
