import { DOUBTS } from '../doubts';
import { readProse } from '../prose/read-prose';
import type { Line, PasteOwner, Saying, Statement } from '../statement';
import { plain, withoutBullet } from '../text';
import { isFigureCell, isSeasonCell } from './merged-cells';
import type { TableReader } from './table-reader';

/** A row whose tabs became spaces. */
export function readSpacedRow(reader: TableReader, line: Line, owner: PasteOwner): Saying {
  const { columns } = reader.table;
  const aligned = line.text.trim().split(/ {2,}/, columns.length + 1);
  const isAligned = aligned.length === columns.length && aligned.length > 2;
  return isAligned ? reader.read(aligned.map(plain)) : readWords(reader, line, owner);
}

/** Figures are counted from the right, and the rest is running text. */
function* readWords(reader: TableReader, line: Line, owner: PasteOwner): Generator<Statement> {
  const { columns } = reader.table;
  const lead = columns.findLastIndex((column) => column && column !== 'figure') + 1;
  const words = withoutBullet(plain(line.text)).split(' ');
  const wanted = columns.length - lead;
  const isSeasonLast = /season|from|to/.test(columns[lead - 1] ?? '');
  let count = 0;
  const isFigure = (word = ''): boolean =>
    word !== '' && isFigureCell(word) && !(isSeasonLast && isSeasonCell(word));
  while (count < wanted && isFigure(words.at(-1 - count))) count++;

  const statements = readProse(words.slice(0, words.length - count).join(' '), owner);
  const { figures } = reader.figures.in([
    ...Array<string>(lead).fill(''),
    ...words.slice(words.length - count),
  ]);
  const otherTexts = columns
    .slice(0, lead)
    .some((column) => !/^(?:season|from|to|club|trophy|award)$/.test(column ?? ''));
  for (const statement of statements) {
    statement.figures.push(...figures);
    yield statement;
    if (statement.seasons.length === 0) continue;
    if (line.text.includes('→')) statement.fields.spellType = 'loan';
    if (reader.table.lists === 'trophies') statement.fields.kind = 'trophy';
    // Nothing shows where one column's words end, or which figure is missing.
    if (count > 0 && count < wanted) statement.doubt ??= DOUBTS.figures;
    else if (otherTexts || (reader.has('club') && reader.has('trophy'))) statement.doubt ??= DOUBTS.whichName;
  }
}
