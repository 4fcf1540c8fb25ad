import type { Wording } from '../../common/wording';
import { ENTRIES_MAX } from '../limits';
import { joinBlocks } from './blocks';
import { draftsOf, type Draft } from './drafts';
import { dropListedFlags } from './flags';
import { readHonours } from './honours';
import { Layout } from './layout';
import { PASTE_LINES_MAX, PASTE_MAX, type PasteLimit } from './limits';
import { recordsOf, type PasteRecord } from './records';
import type { PreviewRow } from './replies';
import { soleStatement, statementsOf, type Line, type PasteOwner } from './statement';
import { pairLists } from './tables/side-by-side';
import { unstackTables } from './tables/stacked';
import { closeTransfers } from './tables/transfers';
import { clip, forgetTexts, hasContent } from './text';
import { tieDrafts } from './ties';
import { clueOf } from './words/clues';

export type PasteRow = PreviewRow<Wording>;

/** A row repeats at most this much of its line, which keeps a reply in proportion to its paste. */
const LINE_SHOWN = 300;
const PART_SHOWN = 80;

class PastLimit extends Error {
  constructor(readonly limit: PasteLimit) {
    super(limit);
  }
}

/** In characters, as every other limit counts them. */
const lengthOf = (text: string): number => text.replace(/[\ud800-\udbff]/g, '').length;
const isOverLong = (text: string): boolean => clip(text, PASTE_MAX).length < text.length;

function* readLines(text: string, layout: Layout): Generator<void, Map<Line, PasteRecord[]>> {
  const records: PasteRecord[] = [];
  for (const record of recordsOf(text)) {
    if (records.push(record) > PASTE_LINES_MAX) throw new PastLimit('lines');
    if (isOverLong(record.text)) throw new PastLimit('characters');
    yield;
  }
  const folded = new Map<Line, PasteRecord[]>();
  let [characters, seasons] = [0, 0];
  for (const record of unstackTables(records)) {
    const line = yield* layout.read(record);
    if (record.folded) folded.set(line, record.folded);
    if (!layout.inExport(line)) {
      characters += lengthOf(record.text);
      for (const statement of statementsOf(line)) seasons += statement.seasons.length;
    }
    if (characters > PASTE_MAX) throw new PastLimit('characters');
    if (seasons > ENTRIES_MAX) throw new PastLimit('entries');
    yield;
  }
  return folded;
}

/** Whether a line leaves it open what the lines below are: a label for one line, or a heading that is not known. */
function unsettles(line: Line, followsSpell: boolean): boolean {
  if (line.labelled) return line.section.kind !== 'club' && !followsSpell;
  const statement = soleStatement(line);
  const isHeading =
    statement?.seasons.length === 0 && !line.text.includes('\t') && !clueOf(statement.names[0]);
  return isHeading && (followsSpell || line.text.trimEnd().endsWith(':'));
}

function* readDrafts(lines: Line[], owner: PasteOwner): Generator<void, Draft[]> {
  const drafts: Draft[] = [];
  let unsure = false;
  for (const line of lines) {
    if (line.says === 'title' || line.says === 'header') unsure = false;
    const followsSpell = drafts.at(-1)?.entry.kind === 'club';
    for (const statement of statementsOf(line)) {
      drafts.push(...draftsOf(statement, { line, owner, unsure: unsure && !line.labelled }));
      yield;
    }
    unsure ||= unsettles(line, followsSpell);
  }
  return drafts;
}

function rowOf({ line, statement, entry, doubt, joined }: Draft, isAlone: boolean): PasteRow {
  const text = isAlone ? clip(line.text, LINE_SHOWN) : clip(statement.text ?? line.text, PART_SHOWN);
  if (joined) return { line: line.line, text, skipped: 'joined' };
  if (!doubt) return { line: line.line, text, entry };
  const acceptable = doubt.needsMending ? undefined : true;
  return { line: line.line, text, problem: doubt.cause, field: doubt.field, draft: entry, acceptable };
}

function rowsOf(lines: Line[], folded: Map<Line, PasteRecord[]>, drafts: Draft[]): PasteRow[] {
  const rows: PasteRow[] = [];
  let next = 0;
  for (const line of lines) {
    const first = next;
    while (drafts[next]?.line === line) next++;
    for (const draft of drafts.slice(first, next)) rows.push(rowOf(draft, next - first === 1));
    if (typeof line.says === 'string' && hasContent(line.text))
      rows.push({ line: line.line, text: clip(line.text, LINE_SHOWN), skipped: line.says });
    for (const cell of folded.get(line)?.filter(({ text }) => hasContent(text)) ?? [])
      rows.push({ line: cell.line, text: cell.text, skipped: line.says === 'header' ? 'header' : 'joined' });
  }
  return rows;
}

/**
 * Reads a pasted career, or names the limit that it passes. Every line with content gives at least one row.
 * It yields after each small piece of work, so that a server can answer others meanwhile.
 */
export function* readPaste(text: string, owner: PasteOwner): Generator<void, PasteRow[] | PasteLimit> {
  try {
    const layout = new Layout(owner);
    const folded = yield* readLines(text, layout);
    const { lines, clubs } = layout;
    if (isOverLong(text) && !lines.some((line) => layout.inExport(line))) return 'characters';
    yield closeTransfers(lines, owner.today);
    yield pairLists(lines);
    yield dropListedFlags(lines);
    yield readHonours(lines, clubs);
    yield joinBlocks(lines);
    const drafts = yield* readDrafts(lines, owner);
    yield tieDrafts(drafts, owner.today);
    const entries = drafts.filter(({ entry, joined }) => entry.season && entry.kind !== 'stats' && !joined);
    return entries.length > ENTRIES_MAX ? 'entries' : rowsOf(lines, folded, drafts);
  } catch (error) {
    if (error instanceof PastLimit) return error.limit;
    throw error;
  } finally {
    forgetTexts();
  }
}
