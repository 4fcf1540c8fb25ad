import type { TrophyResult } from '../enums';
import {
  continuesTotal,
  isDated,
  isFootnote,
  isLabelledFigure,
  isRemark,
  isTableAid,
  isTotal,
} from './asides';
import { splitLine } from './cells';
import { DOUBTS } from './doubts';
import { withoutFlag } from './flags';
import { readLooseCells } from './prose/loose-cells';
import { readProse } from './prose/read-prose';
import { findSeasons } from './prose/season-finder';
import type { PasteRecord } from './records';
import type { SkipReason } from './replies';
import { soleStatement, statementOf, statementsOf } from './statement';
import type { Line, PasteOwner, Saying, Section, Statement } from './statement';
import { readExportRow } from './tables/export-row';
import {
  areLabels,
  CLUB_COLUMNS,
  cellsAfterTotal,
  readHeader,
  readSubheader,
  spacedLabels,
  type Table,
} from './tables/header';
import { isSeasonCell } from './tables/merged-cells';
import { readSpacedRow } from './tables/spaced-row';
import { TableReader } from './tables/table-reader';
import { readTransfer } from './tables/transfers';
import { hasContent, plain, withoutBullet, withoutChatStamp, wordCount } from './text';
import { ClubNames } from './words/club-names';
import { clueOf, isTeamClue } from './words/clues';
import { sectionNamed } from './words/headings';
import { kindNamed } from './words/marks';

const LABELLED = /^(?:([^:\d]{3,40}):|(trayectoria(?: deportiva)?|palmar[eé]s|historial)\.? )(.*\d.*)$/is;
const MEDALS = { '🏆': undefined, '🥇': 'champion', '🥈': 'runner_up', '🥉': 'third' } as const;
/** How many lines of any text count as the paste's title when a header follows them. */
const TITLE_LINES_MAX = 5;

/** Tells titles, headers, totals and remarks from the rest. Reads in order, since each changes what follows. */
export class Layout {
  readonly lines: Line[] = [];
  readonly clubs = new ClubNames<true>();
  private readonly exports = new Set<number>();
  private section: Section = {};
  private reader?: TableReader;
  /** Of a row of groups, such as "League, Cup, Total", that the next header may complete. */
  private afterTotal?: number;

  constructor(private readonly owner: PasteOwner) {}

  *read({ line: number, text, afterGap }: PasteRecord): Generator<void, Line> {
    const line: Line = { line: number, text, afterGap, section: this.section, says: 'title' };
    const saying = this.sayingOf(line);
    const statements: Statement[] = [];
    for (const statement of typeof saying === 'string' ? [] : saying)
      if (statements.push(statement) > 1) yield;
    line.says = typeof saying === 'string' ? saying : statements;
    const listsClubs = (line.section.kind ?? 'club') === 'club';
    for (const { names, fields } of listsClubs ? statementsOf(line) : [])
      if (names[0] && (fields.kind ?? 'club') === 'club') this.clubs.add(names[0], true);
    this.lines.push(line);
    return line;
  }

  inExport(line: Line): boolean {
    return line.table !== undefined && this.exports.has(line.table);
  }

  private sayingOf(line: Line): Saying {
    const text = withoutChatStamp(line.text);
    const table = this.reader?.table;
    const { delimiter, cells: raw, isProse } = splitLine(text, table?.delimiter);
    if (!raw) return [statementOf({ names: [plain(text.slice(0, 100))], doubt: DOUBTS.tooLong })];
    if (table && delimiter === table.delimiter) line.table = table.line;
    if (table && this.inExport(line) && /\d/.test(text)) {
      const isSum = !kindNamed(raw[table.columns.indexOf('kind')] ?? '') && isTotal(raw.filter(hasContent));
      return isSum ? 'total' : [readExportRow(table, raw, this.owner)];
    }

    const cells = raw.map((cell) => withoutFlag(plain(cell)));
    if (this.takeHeader(line, cells, delimiter)) return 'header';
    const filled = (isProse ? [cells.join(', ')] : cells).map(withoutBullet).filter(hasContent);
    const [first = ''] = filled;
    if (filled.length === 1 && this.opensSection(first)) return 'title';
    const aside = this.asideIn(filled, line);
    if (aside === 'total') this.reader?.noteTotal();
    if (aside) return aside;
    const row = this.reader && this.tableRow(this.reader, line, line.table ? cells : filled);
    if (row) return row;
    if (isLabelledFigure(filled, this.section)) return 'total';
    if (this.section.records && !isDated(filled)) return 'remark';
    return withMedal(
      filled.length === 1 ? this.prose(first, line) : readLooseCells(cells.map(withoutBullet), this.owner),
      text,
    );
  }

  private asideIn(filled: string[], line: Line): SkipReason | undefined {
    if (filled.length === 0 || isFootnote(line.text, this.lines) || isTableAid(filled)) return 'remark';
    if (isTotal(filled) || (this.lines.at(-1)?.says === 'total' && continuesTotal(filled))) return 'total';
    const isFullRow = line.table !== undefined && filled.length > 2;
    return !isFullRow && isRemark(filled) ? 'remark' : undefined;
  }

  private takeHeader(line: Line, cells: string[], delimiter: string | undefined): boolean {
    const labels = delimiter ? cells : spacedLabels(cells[0] ?? '');
    const { afterTotal, section, reader } = this;
    this.afterTotal = undefined;
    if (!labels) return false;
    const follows = this.lines.at(-1)?.says === 'header' && reader && !reader.hasRows;
    const table =
      readHeader(labels, { line: line.line, delimiter: delimiter ?? ' ', section, afterTotal }) ??
      (follows ? readSubheader(labels, reader.table) : undefined);
    if (table) this.open(table);
    this.afterTotal = cellsAfterTotal(labels);
    return Boolean(table) || this.afterTotal !== undefined || (!line.table && areLabels(labels));
  }

  private open(table: Table): void {
    const subject = this.reader?.table.line === table.line ? this.reader.subject : undefined;
    const caption = this.reader?.caption;
    const reader = new TableReader(table, this.owner, (name) => this.clubs.find(name).length > 0);
    reader.subject = subject;
    this.reader = reader;
    if (table.lists === 'export') this.exports.add(table.line);
    const above = this.lines.at(-1);
    const name = above?.says === 'joined' ? caption : undated(above)?.names[0];
    if (above && name && table.lists === 'spells' && !reader.has(...CLUB_COLUMNS)) {
      reader.groupUnder(name);
      above.says = 'joined';
    }
    // Undated text at the top of a sheet is its title, whatever it says.
    const tops = this.lines.length <= TITLE_LINES_MAX ? this.lines : [];
    const lastTitle = tops.findLastIndex(({ says }) => says === 'title');
    tops.forEach((top, index) => {
      const hasOwnSection = top.section.kind && index < lastTitle;
      if (undated(top) && !hasOwnSection && !isTeamClue(clueOf(undated(top)?.names[0]))) top.says = 'title';
    });
  }

  private opensSection(title: string): boolean {
    // "Palmarés: Copa 2019" is a label and an entry.
    const section = /:.*[\p{L}\d]/u.test(title) ? undefined : sectionNamed(title, this.section);
    // A club may be called Internacional or Nacional.
    if (!section || (this.section.kind === 'trophy' && this.clubs.find(title).length > 0)) return false;
    const listsTrophies = this.reader?.table.lists === 'trophies';
    if (section.kind !== this.section.kind && section.kind !== (listsTrophies ? 'trophy' : 'club'))
      this.reader = undefined;
    this.reader?.noteTitle();
    this.section = section;
    return true;
  }

  /** Undefined for a line that is no row of the open table. */
  private tableRow(reader: TableReader, line: Line, cells: string[]): Saying | undefined {
    const { table } = reader;
    const inTable = line.table !== undefined;
    if (table.lists === 'matches') return inTable ? 'remark' : undefined;
    if (table.lists === 'transfers') {
      const transfer = inTable ? readTransfer(cells) : undefined;
      return transfer && [transfer];
    }
    if (inTable) return reader.read(cells);
    const [text = ''] = cells;
    if (cells.length > 1 || (line.afterGap && reader.hasRows && table.delimiter !== ' ')) return undefined;
    if (table.delimiter === ' ') return readSpacedRow(reader, line, this.owner);
    if (table.delimiter !== '\t') return undefined;
    // All that is left of a row whose other cells span from above.
    const isUndated = findSeasons(text).length === 0;
    if (table.lists === 'trophies' && reader.hasRows && (isUndated || isSeasonCell(text)))
      return reader.read(cells);
    if (isSeasonCell(text) && reader.hasRows) return reader.read(cells);
    if (!isUndated || !reader.figures.exist || wordCount(text) > 5) return undefined;
    // Where rows start with their season, a name alone is a spell that has none.
    if (table.columns[0] === 'season' && reader.has('club') && !table.groups) return undefined;
    reader.groupUnder(text);
    return 'joined';
  }

  /** A label, as in "Logros: Copa del Valle 2019", speaks for its own line only. */
  private prose(text: string, line: Line): Iterable<Statement> {
    const [, label, opening, rest = ''] = LABELLED.exec(text) ?? [];
    const labelled = (label ?? opening) ? sectionNamed(label ?? opening ?? '', this.section) : undefined;
    if (!labelled?.kind || (opening && /^(?:de|del|y|en) /.test(rest))) return readProse(text, this.owner);
    line.section = labelled;
    line.labelled = true;
    return readProse(rest.trim(), this.owner);
  }
}

function undated(line: Line | undefined): Statement | undefined {
  const statement = soleStatement(line);
  return statement?.seasons.length === 0 ? statement : undefined;
}

/** In a message, a line that starts with a cup or a medal is a trophy. */
function withMedal(statements: Iterable<Statement>, text: string): Iterable<Statement> {
  const opening = text.slice(0, 20);
  const start = /[🏆🥇🥈🥉]/u.test(opening) && withoutBullet(opening.trim());
  const medal = start && Object.entries(MEDALS).find(([emoji]) => start.startsWith(emoji));
  return medal ? asTrophies(statements, medal[1]) : statements;
}

function* asTrophies(statements: Iterable<Statement>, result?: TrophyResult): Generator<Statement> {
  for (const statement of statements) {
    Object.assign(statement.fields, { kind: 'trophy', result: result ?? statement.fields.result });
    yield statement;
  }
}
