import type { Point } from '@cantera/domain/geography/distance';
import { cellOf, COLUMNS } from '../common/cells';
import type { Span } from '../common/database/lists';
import { any, type TermQuery } from '../common/database/term-index/term-query';
import { tileTerm } from './terms';

/** The sides of square tiles, in grid cells: from about 2 km to 180. */
const SIDES = [1, 3, 9, 27, 81];
const MOST_TILES = 32;

const tileOf = (cell: number, side: number): number =>
  Math.floor(cell / COLUMNS / side) * COLUMNS + Math.floor((cell % COLUMNS) / side);

export const tileTermsOf = (point: Point): string[] =>
  SIDES.map((side, level) => tileTerm(level, tileOf(cellOf(point), side)));

/** The smallest tiles of which a few cover the cells. */
export function inTiles(cells: Span[]): TermQuery {
  let terms: string[] = [];
  for (const [level, side] of SIDES.entries()) {
    const isLargest = level === SIDES.length - 1;
    const tiles = new Set<number>();
    for (const [first, last] of cells) {
      for (let tile = tileOf(first, side); tile <= tileOf(last, side); tile++) tiles.add(tile);
      if (tiles.size > MOST_TILES && !isLargest) break;
    }
    terms = [...tiles].map((tile) => tileTerm(level, tile));
    if (tiles.size <= MOST_TILES) break;
  }
  return any(...terms);
}
