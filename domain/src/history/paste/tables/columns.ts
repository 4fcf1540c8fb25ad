import { isUUID } from 'class-validator';
import { DOUBTS } from '../doubts';
import type { PasteOwner, Statement } from '../statement';
import { hasContent } from '../text';
import { categoryNamed, isLeague, sportNamed } from '../words/catalog-words';
import { answerNamed, kindNamed, resultNamed, roleNamed, spellTypeNamed } from '../words/marks';
import { nationNamed } from '../words/places';
import type { Column } from './header';

/** Gives the first of the named columns that has something. */
export type CellOf = (...columns: Column[]) => string;

/** The columns that say the same in any table, from the category to the note. */
export function takeColumns(statement: Statement, cell: CellOf, owner: PasteOwner): void {
  const { fields, notes } = statement;
  const read = (column: Column, take: (text: string) => void): void => {
    const text = cell(column);
    if (text && hasContent(text)) take(text);
  };

  read('sport', (text) => {
    fields.sport = sportNamed(text);
    if (!fields.sport) statement.doubt = DOUBTS.sport;
  });
  const sport = fields.sport ?? owner.sport;
  read('kind', (text) => {
    const [kind, result, spellType] = [kindNamed(text), resultNamed(text), spellTypeNamed(text)];
    if (kind) fields.kind = kind;
    else if (result) Object.assign(fields, { kind: 'trophy', result });
    else if (spellType) fields.spellType = spellType;
    else notes.push(text);
  });
  read('category', (text) => {
    const nation = hasContent(cell('country')) ? nationNamed(cell('country')) : undefined;
    const country = nation && nation !== 'abroad' ? nation : owner.country;
    const named = categoryNamed(text, { ...owner, sport, country });
    // What the catalog lacks, such as another country's Primera División, is kept in the note.
    if (named && !(nation === 'abroad' && isLeague(named))) fields.categoryCode = named;
    else notes.push(text);
  });
  read('role', (text) => {
    const role = roleNamed(text, sport);
    const result = fields.kind === 'trophy' && resultNamed(text);
    if (result) fields.result = result;
    else if (role) fields.role = role;
    else if (fields.kind === 'trophy') statement.doubt ??= DOUBTS.result;
    if (!result && !role) notes.push(text);
    statement.words.role = text;
  });
  read('result', (text) => {
    const result = fields.kind === 'trophy' ? resultNamed(text.replace(/^([123])$/, '$1o')) : undefined;
    if (result) fields.result = result;
    else notes.push(text);
    if (!result && fields.kind === 'trophy') statement.doubt ??= DOUBTS.result;
  });
  read('federated', (text) => {
    const answer = answerNamed(text);
    if (answer) fields.federated = answer === 'yes';
    else statement.doubt ??= DOUBTS.federated;
  });
  read('spellType', (text) => (fields.spellType = spellTypeNamed(text) ?? fields.spellType));
  read('loan', (text) => answerNamed(text) === 'yes' && (fields.spellType = 'loan'));
  read('current', (text) => answerNamed(text) === 'yes' && (fields.current = true));
  read('clubId', (text) => isUUID(text, 'loose') && (fields.clubId = text.toLowerCase()));
}
