import { parse } from 'papaparse';
import { CELL_MAX, QUOTED } from './records';
import { hasContent } from './text';

const DELIMITERS = ['\t', '|', ';', ','];
const CELLS_MAX = 100;
const QUOTED_ROW_MAX = 4 * CELL_MAX;
const HEADER_MAX = 200;

const QUOTED_CELL = new RegExp(QUOTED, 'g');
/** A comma or semicolon is punctuation where a space follows it, inside brackets and inside a number. */
const PUNCTUATION = /\([^()]{0,200}\)|\d,\d{3}(?!\d)|(?<= \d\d?),\d\d? |(?<!")[,;] /g;

export interface SplitLine {
  delimiter?: string;
  /** Undefined for more cells, or a longer one, than any table of a career has. */
  cells?: string[];
  /** Running text, although it may have been split in case it is a header: "Club, Temporada". */
  isProse: boolean;
}

function cellsOf(text: string, delimiter = '\t'): string[] | undefined {
  const parsed =
    text.includes('"') && text.length <= QUOTED_ROW_MAX
      ? parse<string[]>(text, { delimiter, newline: '\n' })
      : undefined;
  // Quotes that do not pair up are part of a name, as in "Peña" Sport.
  const quoted = parsed?.errors.length === 0 && parsed.data.length === 1 ? parsed.data[0] : undefined;
  const cells = quoted?.slice(0, CELLS_MAX) ?? text.split(delimiter, CELLS_MAX);
  const beyond =
    cells.length < CELLS_MAX
      ? ''
      : (quoted?.slice(CELLS_MAX).join('') ?? text.slice(cells.join(delimiter).length));
  return hasContent(beyond) || cells.some((cell) => cell.length > CELL_MAX) ? undefined : cells;
}

/** Splits at the open table's delimiter if the line has it, or else at the least ambiguous one outside quotes. */
export function splitLine(text: string, tableDelimiter: string | undefined): SplitLine {
  const unquoted = text.includes('"') ? text.replace(QUOTED_CELL, '') : text;
  const found = DELIMITERS.filter((delimiter) => unquoted.includes(delimiter));
  const delimiter = found.find((each) => each === tableDelimiter) ?? found[0];
  const mayBePunctuation = delimiter !== tableDelimiter && (delimiter === ',' || delimiter === ';');
  const isProse = !delimiter || (mayBePunctuation && !text.replace(PUNCTUATION, '').includes(delimiter));
  const mayBeHeader = delimiter && text.length <= HEADER_MAX && !/\d/.test(text);
  const staysWhole = isProse && !mayBeHeader && !text.startsWith('"');
  return { delimiter, isProse, cells: staysWhole ? [text] : cellsOf(text, delimiter) };
}
