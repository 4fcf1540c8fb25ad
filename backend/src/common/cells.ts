import {
  EARTH_RADIUS_KM,
  GRID_CELLS_PER_DEGREE,
  toRadians,
  type Point,
} from '@cantera/domain/geography/distance';
import type { Span } from './database/lists';

// Cells are centred on the points of the privacy grid, and numbered west to east, then south to north.
export const COLUMNS = 360 * GRID_CELLS_PER_DEGREE;
const POLE_ROW = 90 * GRID_CELLS_PER_DEGREE;
const CELL_RADIANS = toRadians(1 / GRID_CELLS_PER_DEGREE);

/** No point is further than this from the centre of its cell. */
export const CELL_REACH_KM = CELL_RADIANS * EARTH_RADIUS_KM * Math.SQRT1_2;

const cellAt = (row: number, column: number): number =>
  (row + POLE_ROW) * COLUMNS + ((column + 2 * COLUMNS) % COLUMNS);

export const cellOf = ({ lat, lng }: Point): number =>
  cellAt(Math.round(lat * GRID_CELLS_PER_DEGREE), Math.round(lng * GRID_CELLS_PER_DEGREE));

/** The cells whose centres are more than `innerKm` and at most `outerKm` from `centre`, each once. */
export function cellsInRing(centre: Point, innerKm: number, outerKm: number): Span[] {
  const middleRow = centre.lat * GRID_CELLS_PER_DEGREE;
  const rowsEachWay = outerKm / EARTH_RADIUS_KM / CELL_RADIANS;
  const lastRow = Math.min(POLE_ROW, middleRow + rowsEachWay);
  const spans: Span[] = [];
  for (let row = Math.max(-POLE_ROW, Math.ceil(middleRow - rowsEachWay)); row <= lastRow; row++) {
    const disc = columnsWithin(centre, row, outerKm);
    if (!disc) continue;
    const hole = columnsWithin(centre, row, innerKm);
    if (hole) spans.push(...cellsOf(row, disc[0], hole[0] - 1), ...cellsOf(row, hole[1] + 1, disc[1]));
    else spans.push(...cellsOf(row, ...disc));
  }
  return spans;
}

/** The haversine formula, solved for longitude. */
function columnsWithin(centre: Point, row: number, km: number): Span | null {
  const haversine = (angle: number): number => Math.sin(angle / 2) ** 2;
  const [centreLat, rowLat] = [toRadians(centre.lat), row * CELL_RADIANS];
  const spare = haversine(km / EARTH_RADIUS_KM) - haversine(rowLat - centreLat);
  if (km < 0 || spare < 0) return null;
  const share = Math.min(1, spare / Math.abs(Math.cos(centreLat) * Math.cos(rowLat)));
  const eachWay = (2 * Math.asin(Math.sqrt(share))) / CELL_RADIANS;
  const middle = centre.lng * GRID_CELLS_PER_DEGREE;
  const west = Math.ceil(middle - eachWay);
  return [west, Math.min(Math.floor(middle + eachWay), west + COLUMNS - 1)];
}

/** Two spans where the columns cross the meridian at which the numbering starts again. */
function cellsOf(row: number, west: number, east: number): Span[] {
  if (west > east) return [];
  const [first, last] = [cellAt(row, west), cellAt(row, east)];
  if (first <= last) return [[first, last]];
  return [
    [first, cellAt(row, -1)],
    [cellAt(row, 0), last],
  ];
}
