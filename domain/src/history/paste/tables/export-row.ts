import { statementOf, type PasteOwner, type Statement } from '../statement';
import { hasContent, plain } from '../text';
import { categoryCoded } from '../words/catalog-words';
import { roleNamed } from '../words/marks';
import { metricNamed } from '../words/metric-words';
import { takeColumns } from './columns';
import type { Column, Table } from './header';

/** The export puts an apostrophe before what a spreadsheet would run as a formula. */
const unguarded = (cell: string): string => cell.trim().replace(/^'(?=[=+\-@'])/, '');

/** A row of Cantera's own export, whose texts are taken letter for letter. */
export function readExportRow({ columns, labels }: Table, cells: string[], owner: PasteOwner): Statement {
  const raw = (column: Column): string => unguarded(cells[columns.indexOf(column)] ?? '');
  const statement = statementOf({
    seasons: [plain(raw('season'))],
    fields: {
      name: raw('name'),
      wonWith: raw('wonWith') || undefined,
      endSeason: plain(raw('to')) || undefined,
    },
    spellNumber: raw('spellNumber') || undefined,
  });
  const { fields } = statement;
  // Codes stand where a label would be ambiguous.
  const isCode = (column: Column): boolean =>
    (column === 'category' || column === 'role') && raw(column).includes('_');
  takeColumns(statement, (column) => (isCode(column) ? '' : plain(raw(column))), { ...owner, branch: null });
  const sport = fields.sport ?? owner.sport;
  const coded = categoryCoded(raw('category'), sport);
  if (coded && (isCode('category') || raw('category') === coded)) fields.categoryCode = coded;
  if (isCode('role')) fields.role = roleNamed(raw('role').toLowerCase(), sport);
  if (raw('note')) statement.notes.unshift(raw('note'));

  cells.forEach((text, index) => {
    const isFigure = columns[index] === undefined || columns[index] === 'figure';
    const column = isFigure && hasContent(text) && metricNamed(labels[index] ?? '', sport);
    if (column) statement.figures.push({ text: plain(unguarded(text)), ...column });
  });
  return statement;
}
