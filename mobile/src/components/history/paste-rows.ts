import type { PastedEntry, PreviewRow, SkipReason } from '@cantera/domain/history/paste/replies';

export type ReviewRow = PreviewRow & { dropped?: boolean; mended?: boolean };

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

export function entryIn(row: ReviewRow): PastedEntry | undefined {
  if ('entry' in row) return row.entry;
  return 'draft' in row ? row.draft : undefined;
}
