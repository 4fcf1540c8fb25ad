import { DOUBTS, type Doubt } from '../doubts';
import { seasonsFilling } from '../prose/season-finder';
import type { PasteOwner } from '../statement';
import { categoryNamed } from '../words/catalog-words';
import { clueOf, isTeamClue } from '../words/clues';
import { nationNamed } from '../words/places';
import { CLUB_COLUMNS, PRIZE_COLUMNS, SEASON_COLUMNS, type Column } from './header';

export const isFigureCell = (cell: string): boolean => /^(?:[-–—?+(]*[\d.,:]*[%'*)]*|n\/?[ad])$/i.test(cell);

export const isSeasonCell = (cell: string): boolean =>
  /^\d{3}[\d?]?[-–/?]|^\?[-–]\d/.test(cell) || seasonsFilling(cell) !== undefined;

type Holding = 'season' | 'figure' | 'country' | 'club' | 'competition' | 'text';

function holdingOf(column: Column | undefined): Holding | undefined {
  if (!column) return undefined;
  if (SEASON_COLUMNS.includes(column) || column === 'to') return 'season';
  if (CLUB_COLUMNS.includes(column)) return 'club';
  if (PRIZE_COLUMNS.includes(column) || column === 'category') return 'competition';
  return column === 'figure' || column === 'country' ? column : undefined;
}

export interface Surroundings {
  owner: PasteOwner;
  /** The row above, with every column. */
  above: string[];
  /** The cells are only those before a row's figures. */
  figuresFollow: boolean;
  labels: string[];
  /** The last column whose figures are kept. */
  lastFigure: number;
  isKnownClub: (name: string) => boolean;
}

function holds(cell: string, seasonIsDue: boolean, { owner, isKnownClub }: Surroundings): Holding {
  if (seasonIsDue && isSeasonCell(cell)) return 'season';
  if (isFigureCell(cell)) return 'figure';
  if (isKnownClub(cell)) return 'club';
  if (nationNamed(cell)) return 'country';
  const clue = clueOf(cell);
  if (isTeamClue(clue)) return 'club';
  return (clue && clue !== 'school') || categoryNamed(cell, owner) ? 'competition' : 'text';
}

/**
 * A web table leaves out the cells that span from a row above. Puts each cell of a short row under the column that
 * suits it, and fills the rest from above.
 */
export function withMergedCells(
  cells: string[],
  columns: (Column | undefined)[],
  around: Surroundings,
): { row: string[]; doubt?: Doubt; seasonFromAbove: boolean } {
  const wanted = columns.map(holdingOf);
  let [at, spare, seasonFromAbove] = [0, columns.length - cells.length, false];
  let doubt: Doubt | undefined;

  function fits(index: number): boolean {
    const [cell = '', column] = [cells[at], wanted[index]];
    if (spare <= 0 || cell === '') return true;
    // A column with no label is a rule that runs down the table.
    if (around.labels[index] === '' && index > 0) return false;
    const later = wanted.slice(index + 1);
    const held = holds(cell, column === 'season' || later.includes('season'), around);
    if (held === column) return true;
    if (column === 'season' || column === 'country') return false;
    if (held === 'season') return false;
    if (held === 'figure') {
      if (column === undefined && index < around.lastFigure) doubt ??= DOUBTS.figures;
      return column === undefined;
    }
    if (held !== 'text') return !later.includes(held);
    // A name that says nothing of itself takes the first free column, which is a guess if a later one stays free.
    const rival = column === 'club' ? 'competition' : 'club';
    const next = cells[at + 1];
    const seasonAt = next !== undefined && isSeasonCell(next) ? later.indexOf('season') : -1;
    const isAlone = next === undefined ? around.figuresFollow : isFigureCell(next) || seasonAt >= 0;
    if (!isAlone || !(seasonAt < 0 ? later : later.slice(0, seasonAt)).includes(rival)) return true;
    doubt = DOUBTS.whichName;
    return column === 'club' || columns[index] !== 'category';
  }

  const row = columns.map((_column, index) => {
    if (at < cells.length && fits(index)) return cells[at++] ?? '';
    spare--;
    const column = wanted[index];
    seasonFromAbove ||= column === 'season' && columns[index] !== 'to';
    const spans =
      at < cells.length || around.figuresFollow
        ? column !== 'figure'
        : column === 'season' || columns.slice(index).includes('season');
    return spans && column && columns[index] !== 'to' ? (around.above[index] ?? '') : '';
  });
  return { row, doubt, seasonFromAbove };
}
