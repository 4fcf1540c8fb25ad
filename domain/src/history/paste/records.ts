import { parse } from 'papaparse';
import { hasContent } from './text';

/** A line, or the lines that a quoted cell spans. */
export interface PasteRecord {
  line: number;
  text: string;
  /** Whether an empty line comes before it. */
  afterGap: boolean;
}

const DELIMITERS = ['\t', '|', ';', ','];

/** Longer than any cell that can be saved, so a stray quote never swallows the rest of a paste. */
export const CELL_MAX = 1200;
const CELLS_MAX = 100;
const QUOTED_ROW_MAX = 4 * CELL_MAX;

const QUOTED = `(?<=^|[\\t|;,\\n])"(?:[^"]|""){0,${CELL_MAX}}"(?=[\\t|;,\\n]|$)`;
const QUOTED_CELL = new RegExp(QUOTED, 'g');
const RECORD = new RegExp(`(?:[^\\n"]+|${QUOTED}|")*`, 'y');
const FILLED = /[^\s\ufeff|;,"]/g;

function lineBreaksIn(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = from; at < to; at++) if (text.charCodeAt(at) === 10) count++;
  return count;
}

/** Only marks where records end. Papa Parse cannot, since one paste may mix a CV's lines with several tables. */
export function* recordsOf(paste: string): Generator<PasteRecord> {
  const text = paste.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  let [line, end] = [1, 0];
  while (end < text.length) {
    FILLED.lastIndex = end;
    const filled = FILLED.exec(text);
    if (!filled) return;
    const start = text.lastIndexOf('\n', filled.index) + 1;
    const skipped = lineBreaksIn(text, end, start);
    line += skipped;
    RECORD.lastIndex = start;
    const record = RECORD.exec(text)?.[0] ?? '';
    yield { line, text: record, afterGap: skipped > 1 };
    end = start + record.length;
    line += lineBreaksIn(text, start, end);
  }
}

/** The table's own delimiter if the record has it, or else the least ambiguous one that it has outside quotes. */
export function delimiterOf(text: string, preferred?: string): string | undefined {
  const unquoted = text.includes('"') ? text.replace(QUOTED_CELL, '') : text;
  if (preferred && unquoted.includes(preferred)) return preferred;
  return DELIMITERS.find((delimiter) => unquoted.includes(delimiter));
}

/** Undefined for a record with more cells, or a longer one, than any table of a career has. */
export function cellsOf(text: string, delimiter = '\t'): string[] | undefined {
  let cells = text.split(delimiter, CELLS_MAX);
  if (text.includes('"') && text.length <= QUOTED_ROW_MAX) {
    const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
    // Quotes that do not pair up are part of a name, as in "Peña" Sport.
    if (errors.length === 0 && data.length === 1) {
      const parsed = data[0] ?? [];
      if (parsed.slice(CELLS_MAX).some(hasContent)) return undefined;
      cells = parsed.slice(0, CELLS_MAX);
      return cells.some((cell) => cell.length > CELL_MAX) ? undefined : cells;
    }
  }
  const overflows = cells.length === CELLS_MAX && hasContent(text.slice(cells.join(delimiter).length));
  return overflows || cells.some((cell) => cell.length > CELL_MAX) ? undefined : cells;
}
