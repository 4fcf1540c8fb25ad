/** A line, or the lines that a quoted cell spans. */
export interface PasteRecord {
  line: number;
  text: string;
  /** Whether an empty line comes before it. */
  afterGap: boolean;
}

/** Longer than any cell that can be saved, so a stray quote never swallows the rest of a paste. */
export const CELL_MAX = 1200;

export const QUOTED = `(?<=^|[\\t|;,\\n])"(?:[^"]|""){0,${CELL_MAX}}"(?=[\\t|;,\\n]|$)`;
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
