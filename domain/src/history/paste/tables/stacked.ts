import type { PasteRecord } from '../records';
import { plain } from '../text';
import { sectionNamed } from '../words/headings';
import { columnNamed, readHeader, SEASON_COLUMNS, type Table } from './header';
import { isSeasonCell } from './merged-cells';
import { namesFigure } from '../words/metric-words';

/** A record, with the ones that were folded into it. */
export interface StackedRecord extends PasteRecord {
  folded?: PasteRecord[];
}

const LABEL_MAX = 30;
const COLUMNS_MAX = 40;
/** A transfer's two clubs may each bring a crest and a flag. */
const EXTRA_CELLS = 4;

const isOneCell = (record: PasteRecord | undefined): record is PasteRecord =>
  record !== undefined && record.text.length < 200 && !record.text.trim().includes('\t');

function isLabel(record: PasteRecord | undefined): boolean {
  if (!isOneCell(record) || record.text.length > LABEL_MAX) return false;
  return Boolean(columnNamed(record.text)) || namesFigure(record.text);
}

function asRow([first, ...folded]: PasteRecord[]): StackedRecord[] {
  return first
    ? [{ ...first, text: [first, ...folded].map(({ text }) => text.trim()).join('\t'), folded }]
    : [];
}

const startsRow = (text: string): boolean =>
  isSeasonCell(plain(text)) && !/^\d+[/.-]\d+[/.-]\d+$|, \d{4}$/.test(text.trim());

/** How many records from `start` make one row, or 0 where the table is over. */
function rowLength(records: PasteRecord[], start: number, { columns, lists }: Table): number {
  const cells = records.slice(start, start + columns.length + EXTRA_CELLS + 1);
  const end = cells.findIndex((record) => !isOneCell(record) || sectionNamed(record.text, {})?.kind);
  const texts = (end < 0 ? cells : cells.slice(0, end)).map(({ text }) => text);
  const seasonAt = columns.findIndex((column) => column && SEASON_COLUMNS.includes(column));
  if (!isSeasonCell(plain(texts[seasonAt] ?? ''))) return 0;
  const onlyFirstIsSeason = seasonAt === 0 && (lists === 'transfers' || !columns.includes('to'));
  if (!onlyFirstIsSeason) return Math.min(columns.length, texts.length);
  // A figure may look like a year, so a row is cut short only by a surer season.
  const next = texts.findIndex(
    (text, index) => index > 0 && startsRow(text) && (index >= columns.length || !/^\d+$/.test(text.trim())),
  );
  return next > 0
    ? next
    : Math.min(lists === 'transfers' ? columns.length + EXTRA_CELLS : columns.length, texts.length);
}

/** Some pages are copied with one cell on each line. Puts such a table's rows back together. */
export function unstackTables(records: PasteRecord[]): StackedRecord[] {
  const result: StackedRecord[] = [];
  for (let at = 0; at < records.length;) {
    let end = at;
    while (end - at < COLUMNS_MAX && isLabel(records[end])) end++;
    // A title such as "Clubes" reads as a label too.
    const isTitled =
      end - at > 2 && sectionNamed(records[at]?.text ?? '', {}) && /s\s*$/i.test(records[at]?.text ?? '');
    const labels = isTitled ? [] : records.slice(at, end);
    const table = readHeader(
      labels.map(({ text }) => plain(text)),
      { line: 0, delimiter: '\t', section: {} },
    );
    if (!table || table.groups || rowLength(records, end, table) === 0) {
      const next = isTitled ? at + 1 : Math.max(end, at + 1);
      result.push(...records.slice(at, next));
      at = next;
      continue;
    }
    result.push(...asRow(labels));
    for (let length; (length = rowLength(records, end, table)) > 0; end += length)
      result.push(...asRow(records.slice(end, end + length)));
    at = end;
  }
  return result;
}
