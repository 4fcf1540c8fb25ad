import { DOUBTS } from '../doubts';
import type { Meaning, Setting, Statement } from '../statement';
import { clueOf } from '../words/clues';
import { kindOf } from './kind';
import { doubtAboutName } from './name-doubts';
import { spellOf } from './spell';
import { trophyOf } from './trophy';

/** The school, or whoever issued it, becomes the note. */
function qualificationOf({ names, notes, words }: Statement): Meaning {
  const texts = words.role ? [words.role, ...names] : names;
  const name =
    texts.find((text) => clueOf(text) === 'qualification') ??
    texts.find((text) => clueOf(text) !== 'school') ??
    texts[0];
  return { kind: 'qualification', name, notes: [...texts, ...notes].filter((text) => text !== name) };
}

const READERS = { club: spellOf, trophy: trophyOf, qualification: qualificationOf };

/** Works out what kind of entry a statement is, which of its texts is the name, and what is in doubt. */
export function meaningOf(statement: Statement, setting: Setting): Meaning {
  const { fields, notes, doubt } = statement;
  // An export's row, or a transfer's, says everything outright.
  if (fields.name !== undefined || fields.kind === 'stats')
    return { notes, doubt, ...fields, kind: fields.kind ?? 'club' };

  const { kind, isSure } = kindOf(statement, setting);
  const meaning = READERS[kind](statement, setting.line.section);
  const isOnlyForSpells = doubt?.field === 'endSeason' || doubt === DOUBTS.listOrRange;
  meaning.doubt =
    (isOnlyForSpells && kind !== 'club' ? undefined : doubt) ??
    (isSure ? meaning.doubt : DOUBTS.kind) ??
    doubtAboutName(meaning, { inColumn: setting.line.table !== undefined });
  return meaning;
}
