import { ListOf, Optional, Text } from '../../input/fields';
import { NAME_MAX } from '../../profiles/limits';
import { EntryInput } from '../inputs';
import { ENTRIES_MAX } from '../limits';
import { PASTE_MAX } from './limits';

/** POST /me/history/import/preview */
export class PasteInput {
  @Text({ max: PASTE_MAX, tidy: 'none' }) text!: string;
}

export class ImportedEntry extends EntryInput {
  @Optional() @Text({ max: NAME_MAX }) wonWith?: string | null;
}

/** POST /me/history/import */
export class ImportInput {
  @ListOf(ImportedEntry, ENTRIES_MAX) entries!: ImportedEntry[];
}
