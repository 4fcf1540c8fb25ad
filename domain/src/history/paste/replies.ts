import type { EntryFacts } from '../replies';

export interface PastedEntry extends EntryFacts {
  /** Trophies: the name of the club that it was won with, which ties it to that spell on saving. */
  wonWith?: string;
}

interface PastedLine {
  /** From 1. A line that holds several entries gives several rows. */
  line: number;
  text: string;
}

export interface EntryRow extends PastedLine {
  entry: PastedEntry;
  /** Already in the history, or earlier in the paste: saving will not add it again. */
  duplicate?: true;
}

export interface ProblemRow<Message = string> extends PastedLine {
  /** The cause and an example. */
  problem: Message;
  /** The field to mend. */
  field: keyof EntryFacts;
  /** What could be read. An unreadable season is left as typed, and a missing name or season is ''. */
  draft: PastedEntry;
}

export type SkipReason = 'title' | 'header' | 'total';

export interface SkippedRow extends PastedLine {
  skipped: SkipReason;
}

export type PreviewRow<Message = string> = EntryRow | ProblemRow<Message> | SkippedRow;

/** POST /me/history/import/preview. Every line with content has at least one row. */
export interface PastePreview {
  rows: PreviewRow[];
}

/** POST /me/history/import */
export interface ImportResult {
  added: number;
}
