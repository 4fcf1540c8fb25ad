import { parse } from 'papaparse';
import { hasContent, withoutChatStamp } from './text';

/** A line, or the lines that a quoted cell spans. */
export interface PasteRecord {
  line: number;
  text: string;
}

const DELIMITERS = ['\t', '|', ';', ','];

/** Longer than any cell that can be saved, so a stray quote never swallows the rest of a paste. */
const QUOTED_CELL_REACH = 1200;

const QUOTED = `(?<=^|[\\t|;,\\n])"(?:[^"]|""){0,${QUOTED_CELL_REACH}}"(?=[\\t|;,\\n]|$)`;
const QUOTED_CELL = new RegExp(QUOTED, 'g');
const RECORD = new RegExp(`(?:${QUOTED}|[^\\n])*\\n`, 'g');

/** Only marks where records end. Papa Parse cannot, since one paste may mix a CV's lines with several tables. */
export function recordsOf(paste: string): PasteRecord[] {
  const text = `${paste.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n')}\n`;
  const records: PasteRecord[] = [];
  let line = 1;
  for (const [record] of text.matchAll(RECORD)) {
    if (hasContent(record)) records.push({ line, text: record.slice(0, -1) });
    line += record.split('\n').length - 1;
  }
  return records;
}

/** The table's own delimiter if the record has it, or else the least ambiguous one that it has outside quotes. */
export function delimiterOf(text: string, preferred?: string): string | undefined {
  const unquoted = text.replace(QUOTED_CELL, '');
  return [...(preferred ? [preferred] : []), ...DELIMITERS].find((delimiter) => unquoted.includes(delimiter));
}

export function cellsOf(text: string, delimiter = '\t'): string[] {
  const unstamped = withoutChatStamp(text);
  const { data, errors } = parse<string[]>(unstamped, { delimiter, newline: '\n' });
  // Quotes that do not pair up are part of a name, as in "Peña" Sport.
  return errors.length > 0 || data.length > 1 ? unstamped.split(delimiter) : (data[0] ?? []);
}
