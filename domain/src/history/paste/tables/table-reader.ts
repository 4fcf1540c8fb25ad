import { readSeasons } from '../../season-reader';
import { DOUBTS, type Doubt } from '../doubts';
import { lasts } from '../meaning/kind';
import { readLooseCells } from '../prose/loose-cells';
import { readCells } from '../prose/pieces';
import { readProse } from '../prose/read-prose';
import { seasonsFilling } from '../prose/season-finder';
import { statementOf, type PasteOwner, type Saying, type Statement } from '../statement';
import { hasContent } from '../text';
import { clueOf, isPrizeClue, isTeamClue } from '../words/clues';
import { totalNamed } from '../words/headings';
import { spellTypeNamed } from '../words/marks';
import { nationNamed } from '../words/places';
import { takeColumns, type CellOf } from './columns';
import { CLUB_COLUMNS, PRIZE_COLUMNS, SEASON_COLUMNS, type Column, type Table } from './header';
import { isFigureCell, isSeasonCell, withMergedCells } from './merged-cells';
import { TableFigures } from './table-figures';

/** Reads the rows under one header in order, since a row may take cells from the one above. */
export class TableReader {
  readonly figures: TableFigures;
  /** The club of a table that has no column for it, from the line above. */
  subject?: string;
  private above: string[] = [];
  private afterTotal = false;
  private hasRead = false;
  /** A text that was only guessed to be a club. It stays a guess in the rows that take it from above. */
  private guessedClub?: string;
  /** The name on the line right above, and the country that its cell may go on with. */
  private group: { name?: string; country?: string } = {};

  constructor(
    readonly table: Table,
    private readonly owner: PasteOwner,
    private readonly isKnownClub: (name: string) => boolean,
  ) {
    this.figures = new TableFigures(table, owner.sport);
  }

  get hasRows(): boolean {
    return this.hasRead;
  }

  /** The name on the line right above, which a new header shows to be the caption of its own table. */
  get caption(): string | undefined {
    return this.group.name;
  }

  has(...columns: Column[]): boolean {
    return columns.some((column) => this.table.columns.includes(column));
  }

  noteTotal(): void {
    this.afterTotal = true;
  }

  /** No total and no merged season reaches past a title. */
  noteTitle(): void {
    this.afterTotal = false;
    this.above = this.above.map((cell) => (isSeasonCell(cell) ? '' : cell));
  }

  /** A name on a line of its own stands for the club of the short rows below it. */
  groupUnder(name: string): void {
    const at = this.table.columns.findIndex((column) => column && CLUB_COLUMNS.includes(column));
    if (at >= 0) this.above[at] = name;
    else this.subject = name;
    this.group = { name };
    const isSure = !this.hasRead || this.afterTotal || this.isKnownClub(name) || isTeamClue(clueOf(name));
    this.guessedClub = isSure ? undefined : name;
  }

  read(cells: string[]): Saying {
    const { columns, groups, delimiter } = this.table;
    const hasSeason = cells.some(isSeasonCell);
    if (!hasSeason && this.isTotal(cells)) {
      this.noteTotal();
      return 'total';
    }
    this.afterTotal = false;
    const lead = groups ? cells.slice(0, this.leadOf(cells)) : cells;
    if (lead.slice(columns.length).some(hasContent)) return this.misfit(cells);
    const merged =
      delimiter === '\t' && lead.length < columns.length
        ? withMergedCells(lead, columns, {
            owner: this.owner,
            above: this.above,
            labels: this.table.labels,
            lastFigure: groups ? -1 : this.figures.lastColumn,
            figuresFollow: Boolean(groups),
            isKnownClub: this.isKnownClub,
          })
        : { row: [...lead], seasonFromAbove: false };
    const { row } = merged;
    this.takeGroupCountry(row);
    const cell: CellOf = (...names) => {
      for (const name of names) {
        const text = columns.includes(name) && row[columns.indexOf(name)];
        if (text) return text;
      }
      return names[0] === 'country' ? (this.group.country ?? '') : '';
    };
    const seasonCell =
      cell(...SEASON_COLUMNS) || (seasonsFilling(cell('competition')) ? cell('competition') : '');
    if (hasSeason && !/\d/.test(seasonCell) && !seasonsFilling(cell('to'))) return this.misfit(cells);
    if (merged.doubt === DOUBTS.whichName) this.guessedClub = cell(...CLUB_COLUMNS);

    const { figures, doubt: figureDoubt } = this.figures.in(groups ? cells.slice(lead.length) : row);
    const doubts = [merged.doubt, this.fillBlankClub(row, seasonCell, figures.length > 0), figureDoubt];
    this.above = row;
    this.hasRead = true;
    const statements = this.statementsIn(cell, row, cells);
    for (const statement of statements) {
      if (statement.seasons.length === 0) this.takeSeasons(statement, seasonCell, cell('to'));
      if (statement.fields.kind !== 'trophy') statement.figures = figures;
      const isSure =
        statement.fields.kind === 'trophy'
          ? isPrizeClue(clueOf(statement.names[0]))
          : figures.length > 0 && !lasts(statement);
      if (merged.seasonFromAbove && !isSure) statement.doubt ??= DOUBTS.seasonFromAbove;
      statement.doubt ??= doubts.find(Boolean);
      if (this.guessedClub && statement.names[0] === this.guessedClub && !cells.includes(this.guessedClub))
        statement.doubt ??= DOUBTS.nameFromAbove;
    }
    return statements;
  }

  /** A row that does not fit its header is read by its cells alone, which leaves its figures out. */
  private misfit(cells: string[]): Statement[] {
    const statements = [...readLooseCells(cells, this.owner)];
    const hasFigures = this.figures.exist && cells.some((cell) => /^\d{1,3}$/.test(cell));
    for (const statement of hasFigures ? statements : []) statement.doubt ??= DOUBTS.figures;
    return statements;
  }

  /** A row of figures with no season sums up others, unless it names a club that shares the season above. */
  private isTotal(cells: string[]): boolean {
    const texts = cells.filter((cell) => !isFigureCell(cell));
    if (texts.length === cells.filter(Boolean).length || !this.figures.exist) return false;
    const listsLeagues = Boolean(this.table.groups) || this.has('category');
    const isShort = cells.length < this.table.columns.length || Boolean(this.table.groups);
    return (
      texts.length === 0 ||
      this.afterTotal ||
      texts.some(totalNamed) ||
      (listsLeagues && isShort && texts.some(nationNamed) && !this.has('country', 'selection'))
    );
  }

  private leadOf(cells: string[]): number {
    const seasonAt = cells.findIndex(isSeasonCell);
    const firstFigure = cells.findIndex(
      (cell, index) => index > seasonAt && cell !== '' && isFigureCell(cell),
    );
    return Math.min(firstFigure < 0 ? cells.length : firstFigure, this.table.columns.length);
  }

  /** A cell with a club above its country is copied as two lines, and the second seems to name a national side. */
  private takeGroupCountry(row: string[]): void {
    const at = this.table.columns.indexOf('club');
    const { name } = this.group;
    const club = row[at] ?? '';
    if (name && nationNamed(club)) [this.group, row[at]] = [{ country: club }, name];
    else if (name || club !== this.above[at]) this.group = {};
  }

  /** A spreadsheet pastes a merged cell as an empty one. In a table of figures it can mean nothing else. */
  private fillBlankClub(row: string[], seasonCell: string, hasFigures: boolean): Doubt | undefined {
    const at = this.table.columns.indexOf('club');
    if (at < 0 || row[at] || !this.above[at] || !seasonCell || this.table.lists === 'trophies')
      return undefined;
    row[at] = this.above[at];
    return hasFigures ? undefined : DOUBTS.nameFromAbove;
  }

  private statementsIn(cell: CellOf, row: string[], cells: string[]): Statement[] {
    const { lists, columns } = this.table;
    const prize = cell(...PRIZE_COLUMNS, 'qualification');
    if (lists === 'qualifications') return [this.entry('qualification', prize || cell('name'), cell)];
    if (lists === 'trophies' && (prize || cell('name') || !cell('club'))) {
      const trophy = this.entry('trophy', prize || cell('name'), cell);
      trophy.fields.wonWith = cell('wonWith', 'club', 'selection') || undefined;
      if (cell('award')) trophy.fields.result ??= 'individual';
      return [trophy];
    }
    if (!this.has(...CLUB_COLUMNS) && !this.subject) {
      const named = row.some((text, index) => !columns[index] && !isFigureCell(text));
      if (named || !this.figures.exist) return [...readLooseCells(cells, this.owner)];
      return [statementOf({ fields: { kind: 'stats' }, doubt: DOUBTS.whoseFigures })];
    }
    const competition = cell('competition');
    const spell = this.entry(
      lists === 'anything' ? undefined : 'club',
      cell(...CLUB_COLUMNS) || (this.subject ?? ''),
      (...names) =>
        names[0] === 'category' && !seasonsFilling(competition)
          ? cell('category') || competition
          : cell(...names),
    );
    if (cell('selection')) spell.fields.spellType = 'selection';
    if (
      row.some(
        (text, index) =>
          (!columns[index] || columns[index] === 'fee') && text.length > 3 && spellTypeNamed(text) === 'loan',
      )
    )
      spell.fields.spellType = 'loan';
    return lists === 'both' ? [spell, ...this.trophiesBeside(spell, cell('trophy', 'award'))] : [spell];
  }

  private entry(kind: Statement['fields']['kind'], name: string, cell: CellOf): Statement {
    const statement = readCells([name], this.owner, { startsWithName: true });
    statement.fields.kind = kind;
    takeColumns(statement, cell, this.owner);
    if (cell('note')) statement.notes.unshift(cell('note'));
    return statement;
  }

  private trophiesBeside(spell: Statement, listed: string): Statement[] {
    if (isFigureCell(listed) || /^(?:no|ninguno|none)$/i.test(listed)) return [];
    const parts = /\d{4}/.test(listed)
      ? [listed]
      : listed.split(/[,;]| [/+] | (?:y|and) (?=Copa|Liga|Super|Trofeo)/, 12);
    return parts
      .filter(hasContent)
      .flatMap((part) => [...readProse(part.trim(), this.owner)])
      .map((trophy) => ({
        ...trophy,
        fields: { ...trophy.fields, kind: 'trophy', wonWith: spell.names[0] },
      }));
  }

  private takeSeasons(statement: Statement, start: string, end: string): void {
    const listed =
      /[,;&]| (?:y|and) /.test(start) && readSeasons(start, this.owner.today).fault && seasonsFilling(start);
    statement.seasons = listed || (start ? [start] : []);
    if (hasContent(end) || /[?¿]/.test(end)) statement.fields.endSeason = end;
    else if (this.has('from') && !statement.fields.current && start) {
      // Beside "Desde", an empty "Hasta" may mean still there, one season or forgotten.
      statement.fields.current = true;
      statement.doubt ??= DOUBTS.stillThere;
    }
  }
}
