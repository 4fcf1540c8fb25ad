import type { EntryKind } from '../enums';
import type { EntryFacts, StatLine } from '../replies';

export type PastedStats = Pick<StatLine, 'season' | 'values'>;

export interface PastedEntry extends Omit<EntryFacts, 'kind'> {
  /** `stats` is a season's figures on their own, or for the spell in `spellRef`. It adds nothing to the history. */
  kind: EntryKind | 'stats';
  /** Trophies: the name of the club that it was won with, which ties it to that spell on saving. */
  wonWith?: string;
  /** Spells: what its trophies give as their `spellRef`, so that the tie outlives a change of name. */
  ref?: number;
  spellRef?: number;
  /** The figures read with a spell. A null season is the total of the whole spell. */
  stats?: PastedStats[];
}

interface PastedLine {
  /** From 1. A line that holds several entries gives several rows. */
  line: number;
  /** The part of the line that the row was read from, cut short if it is long. */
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
  field: keyof PastedEntry;
  /** What could be read. An unreadable season is left as typed, and a missing name or season is ''. */
  draft: PastedEntry;
  /** The draft is the reader's best reading, and can be saved as it is. */
  acceptable?: true;
}

/** A `joined` line is part of an entry that another row shows. A `remark` is a caption or a personal detail. */
export type SkipReason = 'title' | 'header' | 'total' | 'joined' | 'remark';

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
