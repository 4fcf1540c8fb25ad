import type { Wording } from '../../common/wording';
import { checkInput } from '../../input/check';
import { nameKey } from '../career';
import { readEntry } from '../entry-rules';
import { ImportedEntry } from './inputs';
import { ENTRIES_MAX, ENTRY_NOTE_MAX } from '../limits';
import { PASTE_LINES_MAX } from './limits';
import type { EntryFacts } from '../replies';
import type { PastedEntry, PreviewRow, SkipReason } from './replies';
import { SEASON_FAULTS } from '../season-faults';
import { readFreeLine, readLooseCells } from './free-line';
import { sectionNamed, totalNamed, type Section } from './headings';
import { fieldsOf } from './meaning';
import { cellsOf, delimiterOf, recordsOf, type PasteRecord } from './records';
import { findSeasons } from './season-finder';
import { DOUBTS, type Doubt, type PasteOwner, type Statement } from './statement';
import { readHeader, readTableRow, type Table } from './table';
import { hasContent, plain, withoutBullet } from './text';

export type PasteRow = PreviewRow<Wording>;

/** No pattern runs on a longer cell, which keeps the cost of a paste linear. */
const CELL_MAX = 2 * ENTRY_NOTE_MAX + 2;
const CELLS_MAX = 60;
const PIECES_MAX = 12;
/** How many lines of any text count as a title when the first header follows them. */
const TITLE_LINES_MAX = 5;

interface Line extends PasteRecord {
  section: Section;
  says: Statement[] | SkipReason;
}

function isTotal(cells: string[]): boolean {
  const totals = cells.slice(0, 2).map(totalNamed);
  return (
    totals.includes('sure') ||
    (totals.includes('likely') && cells.every((cell) => findSeasons(cell).length === 0))
  );
}

/** Reads records in order, since a title or a header changes what the following ones mean. */
class LineReader {
  private section: Section = {};
  private table?: Table;
  private readonly clubs = new Set<string>();

  constructor(private readonly owner: PasteOwner) {}

  read(record: PasteRecord): Line {
    const says = this.statementsOf(record.text);
    if (typeof says !== 'string' && this.section.kind !== 'trophy')
      for (const { pieces } of says) this.clubs.add(nameKey(pieces[0] ?? ''));
    return { ...record, section: this.section, says };
  }

  private statementsOf(text: string): Line['says'] {
    const delimiter = delimiterOf(text, this.table?.delimiter);
    const rawCells = cellsOf(text, delimiter);
    if (rawCells.some((cell, index) => cell.length > CELL_MAX || (index >= CELLS_MAX && cell)))
      return [{ seasons: [], fields: {}, pieces: [], doubt: DOUBTS.tooLong }];
    const cells = rawCells.map(plain);
    const filled = cells.filter(hasContent);

    const header = delimiter && readHeader(cells, delimiter, this.section);
    if (header) {
      this.table = header;
      this.section = header.section;
      return 'header';
    }
    if (filled.length === 0) return 'title';
    if (!this.table?.isExport && isTotal(filled)) return 'total';
    if (filled.length === 1 && this.opensSection(withoutBullet(filled[0] ?? ''))) return 'title';
    if (this.table && delimiter === this.table.delimiter)
      return readTableRow(this.table, rawCells, this.owner);

    // A comma with a space after it is punctuation, not a delimiter.
    const isProse = !delimiter || (delimiter === ',' && !/,\S|",/.test(text));
    const statements =
      isProse || filled.length === 1
        ? this.readProse(isProse ? cells.join(', ') : (filled[0] ?? ''))
        : readLooseCells(
            cells.map((cell) => (cell.startsWith('→') ? cell : withoutBullet(cell))),
            this.owner.today,
          );
    return withMedal(statements, text);
  }

  private opensSection(title: string): boolean {
    // "Palmarés: Copa 2019" is a title and an entry.
    if (/:.*\d/.test(title)) return false;
    const namesClub = this.section.kind === 'trophy' && this.clubs.has(nameKey(title));
    const section = namesClub
      ? { kind: 'trophy' as const, wonWith: title.replace(/:$/, '') }
      : sectionNamed(title, this.section);
    if (!section) return false;
    if (section.kind !== this.section.kind) this.table = undefined;
    this.section = section;
    return true;
  }

  private readProse(line: string): Statement[] {
    const text = withoutBullet(line);
    const [, title = '', rest = ''] = /^([^:\d]+):(.*)$/.exec(text) ?? [];
    const section = sectionNamed(title, this.section);
    if (section?.kind) this.section = section;
    return readFreeLine(section?.kind ? rest.trim() : text);
  }
}

const MEDALS = { '🏆': undefined, '🥇': 'champion', '🥈': 'runner_up', '🥉': 'third' } as const;

/** In a message, a line that starts with a cup or a medal is a trophy. */
function withMedal(statements: Statement[], text: string): Statement[] {
  const medal = Object.entries(MEDALS).find(([emoji]) => withoutBullet(text.trim()).startsWith(emoji));
  if (!medal) return statements;
  return statements.map((statement) => ({
    ...statement,
    fields: { ...statement.fields, kind: 'trophy', result: medal[1] },
  }));
}

function halfOf({ says }: Line): { half: 'name' | 'season'; statement: Statement } | undefined {
  const [statement, ...others] = typeof says === 'string' ? [] : says;
  if (!statement || others.length > 0 || statement.doubt || Object.keys(statement.fields).length > 0)
    return undefined;
  const hasName = statement.pieces.length > 0;
  return hasName === statement.seasons.length > 0
    ? undefined
    : { half: hasName ? 'name' : 'season', statement };
}

/** A CV may give each name and its seasons on two lines. They are joined only where every line has its partner. */
function joinHalves(lines: Line[]): void {
  const halves = lines.map(halfOf);
  for (let start = 0, end = 0; start < lines.length; start = end = end + 1) {
    while (halves[end]) end++;
    const run = halves.slice(start, end);
    if (run.length % 2 === 1 || run.some((each, index) => each?.half === run[index - 1]?.half)) continue;
    for (let index = start; index < end; index += 2) {
      const [upper, lower] = [lines[index], lines[index + 1]];
      const pair = [halves[index], halves[index + 1]].flatMap((each) => each?.statement ?? []);
      if (!upper || !lower) continue;
      upper.says = 'title';
      lower.says = [
        { fields: {}, seasons: pair.flatMap((s) => s.seasons), pieces: pair.flatMap((s) => s.pieces) },
      ];
    }
  }
}

function rowOf({ line, text }: Line, raw: object, doubt: Doubt | undefined, owner: PasteOwner): PasteRow {
  const { input, faults: fieldFaults } = checkInput(ImportedEntry, raw);
  // Checking turns blank text into null.
  const [name, season] = [(input.name as string | null) ?? '', (input.season as string | null) ?? ''];
  const { facts, faults } = readEntry({ ...input, name, season }, owner);
  const entry: PastedEntry = {
    ...facts,
    ...(facts.kind === 'trophy' && input.wonWith && { wonWith: input.wonWith }),
  };
  if (input.endSeason && /[?¿]/.test(input.endSeason)) faults.endSeason = SEASON_FAULTS.unknownEnd;
  const [field, cause] = Object.entries(faults).concat(Object.entries(fieldFaults))[0] ?? [];
  const problem = doubt ?? (name ? cause && { field: field as keyof EntryFacts, cause } : DOUBTS.noName);
  return problem
    ? { line, text, problem: problem.cause, field: problem.field, draft: entry }
    : { line, text, entry };
}

function rowsOf(line: Line, owner: PasteOwner): PasteRow[] {
  if (typeof line.says === 'string') return [{ line: line.line, text: line.text, skipped: line.says }];
  return line.says.flatMap((statement) => {
    const pieces = statement.pieces.slice(0, PIECES_MAX);
    const doubt = pieces.length < statement.pieces.length ? DOUBTS.tooLong : statement.doubt;
    const fields = fieldsOf({ ...statement, pieces }, line.section, owner);
    const seasons = statement.seasons.length > 0 ? statement.seasons : [''];
    return seasons.map((season) => rowOf(line, { ...fields, season }, doubt, owner));
  });
}

/** What stands above a table's header and is no entry is its title, whatever it says. */
function withTableTitle(rows: PasteRow[]): PasteRow[] {
  const header = rows.findIndex((row) => 'skipped' in row && row.skipped === 'header');
  if (header > TITLE_LINES_MAX || rows.slice(0, Math.max(header, 0)).some((row) => 'entry' in row))
    return rows;
  return rows.map((row, index) =>
    index < header ? { line: row.line, text: row.text, skipped: 'title' } : row,
  );
}

const entryCount = ({ says }: Line): number =>
  typeof says === 'string' ? 0 : says.reduce((sum, { seasons }) => sum + seasons.length, 0);

/** Reads a pasted career. Every line with content gives at least one row, unless there are too many to save. */
export function readPaste(text: string, owner: PasteOwner): PasteRow[] | 'too_many' {
  const records = recordsOf(text);
  if (records.length > PASTE_LINES_MAX) return 'too_many';
  const reader = new LineReader(owner);
  const lines: Line[] = [];
  let entries = 0;
  for (const record of records) {
    const line = reader.read(record);
    lines.push(line);
    entries += entryCount(line);
    if (entries > ENTRIES_MAX) return 'too_many';
  }
  joinHalves(lines);
  return withTableTitle(lines.flatMap((line) => rowsOf(line, owner)));
}
