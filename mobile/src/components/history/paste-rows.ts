import type { Sport } from '@cantera/domain/catalog/enums';
import type { PastedEntry, PreviewRow, SkipReason } from '@cantera/domain/history/paste/replies';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { readSeasons } from '@cantera/domain/history/season-reader';
import { seasonAfter, spanOf } from '@cantera/domain/history/seasons';

export type ReviewRow = PreviewRow & { dropped?: boolean; mended?: boolean };

/** The `line` of a row that the owner added in the review. */
export const NO_LINE = 0;

export interface PasteDraft {
  text: string;
  /** Present once the text has been read. */
  rows?: ReviewRow[];
}

/** Why a row will not be saved, although nothing is wrong with it. */
export function whyLeftOut(row: ReviewRow): SkipReason | 'duplicate' | 'dropped' | undefined {
  if ('skipped' in row) return row.skipped;
  if (row.dropped) return 'dropped';
  return 'entry' in row && row.duplicate ? 'duplicate' : undefined;
}

export const needsMending = (row: ReviewRow): boolean => 'problem' in row && !row.dropped;

export const entriesToSave = (rows: ReviewRow[]): PastedEntry[] =>
  rows.flatMap((row) => ('entry' in row && !whyLeftOut(row) ? [row.entry] : []));

/** Undefined for figures that stand alone. */
export function factsIn(entry: PastedEntry): EntryFacts | undefined {
  const { kind } = entry;
  return kind === 'stats' ? undefined : { ...entry, kind };
}

const YEARS = /\(?\b(?:19|20)\d\d(?: ?[-–/] ?\d{2,4})?\)?/;

/** What a row says. A skipped line starts from its own words, with any years as its season. */
export function entryIn(row: ReviewRow, sport: Sport): PastedEntry {
  if ('entry' in row) return row.entry;
  if ('draft' in row) return row.draft;
  return {
    kind: 'club',
    name: row.text.replace(YEARS, '').replace(/\s+/g, ' ').trim(),
    season: YEARS.exec(row.text)?.[0].replace(/[()]/g, '') ?? '',
    endSeason: null,
    current: false,
    categoryCode: null,
    federated: false,
    sport,
    note: null,
    spellType: 'team',
    role: null,
    clubId: null,
    result: null,
    spellId: null,
  };
}

/** The entry with new facts. It keeps its ties, and the figures read with it follow its seasons. */
export function withFacts(entry: PastedEntry, facts: EntryFacts, keepsFigures: boolean): PastedEntry {
  const { wonWith, ref, spellRef, stats = [] } = entry;
  if (facts.kind === 'trophy') return { ...facts, wonWith, spellRef };
  if (facts.kind !== 'club') return facts;
  const season = facts.endSeason || facts.current ? null : facts.season;
  const isOfWholeRow = stats.length === 1 && (stats[0]?.season ?? entry.season) === entry.season;
  const lines = isOfWholeRow ? stats.map((line) => ({ ...line, season })) : stats;
  return { ...facts, ref, ...(keepsFigures && lines.length > 0 && { stats: lines }) };
}

/** Puts a mended entry in its row. The trophies won in a spell follow its new name. */
export function withEntry(rows: ReviewRow[], index: number, entry: PastedEntry): ReviewRow[] {
  const follow = (other: PastedEntry): PastedEntry => ({ ...other, wonWith: entry.name });
  const isWonThere = (other: PastedEntry): boolean =>
    entry.ref !== undefined && other.spellRef === entry.ref && other.kind === 'trophy';
  return rows.map((row, at) => {
    if (at === index) return { line: row.line, text: row.text, entry, mended: true };
    if ('entry' in row && isWonThere(row.entry)) return { ...row, entry: follow(row.entry) };
    return 'draft' in row && isWonThere(row.draft) ? { ...row, draft: follow(row.draft) } : row;
  });
}

/** What is left of an entry once `first` is split off it: the seasons after that part, if there are any. */
export function restOf(whole: PastedEntry, first: PastedEntry, today: string): PastedEntry {
  const { ref: _ref, stats: _stats, ...rest } = whole;
  const read = readSeasons(whole.endSeason ?? '', today);
  const season = seasonAfter(first, today);
  const goesOn = whole.current || (!read.fault && spanOf(read.season).to >= spanOf(season).from);
  return goesOn && !first.current ? { ...rest, season } : rest;
}
