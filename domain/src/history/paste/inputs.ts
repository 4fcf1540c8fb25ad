import { ListOf, OneOf, Optional, Text, Whole } from '../../input/fields';
import { NAME_MAX } from '../../profiles/limits';
import { ENTRY_KINDS } from '../enums';
import { EntryInput } from '../inputs';
import { ENTRIES_MAX, STAT_LINES_MAX } from '../limits';
import { StatLineInput } from '../stat-inputs';
import { EXPORT_MAX } from './limits';

const Ref = (): PropertyDecorator => Whole({ min: 1, max: 2 ** 31 - 1 });

/** POST /me/history/import/preview. Only an export may pass `PASTE_MAX`, which the reader checks. */
export class PasteInput {
  @Text({ max: EXPORT_MAX, tidy: 'none' }) text!: string;
}

/** `PastedEntry` explains the fields. */
export class ImportedEntry extends (EntryInput as new () => Omit<EntryInput, 'kind'>) {
  @OneOf([...ENTRY_KINDS, 'stats']) kind!: EntryInput['kind'] | 'stats';
  @Optional() @Text({ max: NAME_MAX }) wonWith?: string | null;
  @Optional() @Ref() ref?: number | null;
  @Optional() @Ref() spellRef?: number | null;
  @Optional() @ListOf(StatLineInput, STAT_LINES_MAX) stats?: StatLineInput[] | null;
}

/** POST /me/history/import */
export class ImportInput {
  @ListOf(ImportedEntry, ENTRIES_MAX + STAT_LINES_MAX) entries!: ImportedEntry[];
}
