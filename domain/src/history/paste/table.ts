import { isUUID } from 'class-validator';
import { readSeasons } from '../season-reader';
import { readLooseCells, readNameCell } from './free-line';
import { columnNamed, type ColumnName, type Section } from './headings';
import { findSeasons, seasonsFilling } from './season-finder';
import { DOUBTS, type PasteOwner, type Statement } from './statement';
import { hasContent, plain } from './text';
import {
  answerNamed,
  categoryNamed,
  kindNamed,
  resultNamed,
  roleNamed,
  spellTypeNamed,
  sportNamed,
} from './vocabulary';

export interface Table {
  delimiter: string;
  columns: (ColumnName | undefined)[];
  /** What the header says about its rows, as a title would. */
  section: Section;
  /** Our own export, whose names are taken letter for letter. */
  isExport: boolean;
  /** The last row's name, which a web table leaves out when one cell spans several rows. */
  lastName?: string;
}

const SEASON_COLUMNS: ColumnName[] = ['season', 'from', 'date'];

export function readHeader(cells: string[], delimiter: string, above: Section): Table | undefined {
  if (cells.some((cell) => findSeasons(cell).length > 0)) return undefined;
  const columns = cells.map((cell) => columnNamed(cell.replace(/(?<=\p{L} ?)\(.*/u, '')));
  const known = new Set(columns.filter(Boolean)).size;
  if (known < 2) return undefined;
  const has = (...names: ColumnName[]): boolean => names.some((name) => columns.includes(name));
  const listsTrophies =
    has('trophy', 'award') ||
    (has('competition') && (above.kind === 'trophy' || !has('club', 'selection', 'name')));
  const section: Section = listsTrophies
    ? { kind: 'trophy', result: has('award') ? 'individual' : undefined }
    : has('club', 'selection')
      ? { kind: 'club', spellType: has('club') ? undefined : 'selection' }
      : above;
  return { delimiter, columns, section, isExport: has('kind') && has('sport') && has('name') };
}

/** The export puts an apostrophe before what a spreadsheet would run as a formula. */
const unguarded = (cell: string): string => cell.trim().replace(/^'(?=[=+\-@'])/, '');

export function readTableRow(table: Table, rawCells: string[], owner: PasteOwner): Statement[] {
  const { columns, section } = table;
  const spansRows =
    table.lastName &&
    columns[0] === 'club' &&
    rawCells.length < columns.length &&
    seasonsFilling(plain(rawCells[0] ?? ''));
  const row = spansRows ? [table.lastName ?? '', ...rawCells] : rawCells;
  const raw = (...names: ColumnName[]): string =>
    names.map((name) => row[columns.indexOf(name)] ?? '').find((text) => text.trim()) ?? '';
  const cell = (...names: ColumnName[]): string => plain(raw(...names));

  const seasonCell = cell(...SEASON_COLUMNS) || cell('competition');
  const isOneReading = !readSeasons(seasonCell, owner.today).fault;
  const listed = isOneReading ? undefined : seasonsFilling(seasonCell);
  const cells = row.map(plain);
  const overflows = cells.slice(columns.length).some(hasContent);
  const seasonIsElsewhere = !isOneReading && !listed && !/\d/.test(seasonCell) && cells.some(seasonsFilling);
  const hasNameColumn = columns.some(
    (name) => name && /^(club|selection|name|trophy|award|competition)$/.test(name),
  );
  if (overflows || seasonIsElsewhere || !hasNameColumn) return readLooseCells(cells, owner.today);

  const isTrophy = section.kind === 'trophy' && !(cell('club') && !cell('trophy', 'award', 'competition'));
  const nameColumns: ColumnName[] = isTrophy
    ? ['trophy', 'award', 'competition', 'name']
    : ['club', 'selection', 'name'];
  const statement: Statement = {
    seasons: listed ?? [cell(...SEASON_COLUMNS) || (isOneReading ? seasonCell : '')],
    ...(table.isExport
      ? { fields: { name: unguarded(raw('name')) }, pieces: [] }
      : readNameCell(cell(...nameColumns))),
  };
  const { fields } = statement;
  if (section.kind === 'trophy') fields.kind = isTrophy ? 'trophy' : 'club';
  if (isTrophy) fields.wonWith = cell('club', 'selection') || undefined;
  else table.lastName = cell('club') || table.lastName;

  const notes = [
    table.isExport
      ? unguarded(raw('note'))
      : raw('note')
          .normalize('NFC')
          .replace(/[^\S\n]+/g, ' ')
          .trim(),
  ];
  readSeasonEnd(
    statement,
    cell('to'),
    cell('current'),
    columns.includes('from') || columns.includes('leftClub'),
  );
  readMarks(statement, cell, notes);
  const sport = fields.sport ?? owner.sport;
  const category =
    isTrophy || isOneReading !== Boolean(cell(...SEASON_COLUMNS))
      ? cell('category')
      : cell('category', 'competition');
  fields.categoryCode = categoryNamed(
    raw('category').includes('_') ? raw('category') : category,
    sport,
    owner.country,
  );
  fields.role = roleNamed(raw('role').trim(), sport);
  if (isTrophy) fields.result ??= resultNamed(cell('role'));
  // What the catalog lacks, such as a league of years ago, is kept in the note.
  if (!fields.categoryCode && hasContent(category)) notes.push(category);
  if (!fields.role && !isTrophy && hasContent(cell('role'))) notes.push(cell('role'));
  fields.note = notes.filter(Boolean).join(' · ') || undefined;
  if (raw('wonWith')) fields.wonWith = unguarded(raw('wonWith'));
  if (isUUID(cell('clubId'), 'loose')) fields.clubId = cell('clubId');
  if (cells.some((text, index) => !columns[index] && text.length > 3 && spellTypeNamed(text) === 'loan'))
    fields.spellType ??= 'loan';
  return [statement];
}

function readSeasonEnd(statement: Statement, end: string, current: string, givesOnlyStart: boolean): void {
  if (answerNamed(current) === 'yes') statement.fields.current = true;
  if (hasContent(end) || /[?¿]/.test(end)) statement.fields.endSeason = end;
  // Beside "Desde", an empty "Hasta" may mean still there, one season or forgotten. A transfer has no end either.
  else if (givesOnlyStart && !statement.fields.current && statement.seasons[0])
    statement.seasons = [`${statement.seasons[0]}-?`];
}

function readMarks(statement: Statement, cell: (name: ColumnName) => string, notes: string[]): void {
  const { fields } = statement;
  const federated = answerNamed(cell('federated'));
  if (federated === undefined) statement.doubt = DOUBTS.federated;
  else if (cell('federated')) fields.federated = federated === 'yes';

  fields.sport = sportNamed(cell('sport'));
  if (hasContent(cell('sport')) && !fields.sport) statement.doubt = DOUBTS.sport;

  const type = cell('kind');
  const isLoan = answerNamed(cell('loan')) === 'yes';
  fields.kind = kindNamed(type) ?? (resultNamed(type) ? 'trophy' : fields.kind);
  fields.spellType = isLoan ? 'loan' : (spellTypeNamed(cell('spellType')) ?? fields.spellType);
  if (!kindNamed(type) && hasContent(type)) statement.pieces.push(type);

  fields.result = resultNamed(cell('result'));
  if (!hasContent(cell('result'))) return;
  if (fields.kind !== 'trophy') notes.push(cell('result'));
  else if (!fields.result) statement.doubt = DOUBTS.result;
}
