import type { Page } from '@cantera/domain/common/replies';
import { EARTH_RADIUS_KM, toRadians, type Point } from '@cantera/domain/geography/distance';
import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { MAX, NIL } from 'uuid';
import { fillPage, type Candidate, type LoadItems, type NextCandidates } from './candidates';
import { CELL_REACH_KM, cellOf, cellsInRing } from './cells';
import { CursorSeal } from './cursor-seal';
import { Database } from './database/database';
import { scanSpans } from './database/lists';

/** A point's grid cell (`integer`) and unit vector (`double precision`). */
export interface PlaceColumns {
  cell: number;
  x: number;
  y: number;
  z: number;
}

export function placeColumnsOf(point: Point): PlaceColumns {
  const [lat, lng] = [toRadians(point.lat), toRadians(point.lng)];
  const [x, y, z] = [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  return { cell: cellOf(point), x, y, z };
}

/**
 * The table stores `placeColumnsOf(point)` and has an index on `(cell, x, y, z, <idColumn>, …)`, ending with
 * every column that `where` reads, so that the search never leaves it. The index must not be partial:
 * to keep a row out of every radius search, give it a null `cell`.
 */
export interface NearbySearch<Item> {
  table: string;
  alias: string;
  /** A uuid column, which breaks ties. */
  idColumn: string;
  /** Whether every point is a `roughPoint`. Fewer cells need reading then. */
  onGrid?: boolean;
  centre: Point;
  radiusKm: number;
  cursor?: string | null;
  /** Cheap tests, run on every row in reach. Joins and subqueries, such as `visibleTo`, belong in `load`. */
  where: Sql;
  load: LoadItems<Item>;
}

interface Neighbour extends Candidate {
  /** The squared chord between two unit vectors, which orders points as haversine does. */
  gap: number;
}

type Place = [gap: number, id: string, firstRingKm: number];

const FIRST_RING_KM = 1.5;
const THINNEST_RING_KM = 0.01;
const ROUNDING_KM = 0.001;
const MOST_GROWTH = 4;

const gapAt = (km: number): number => (2 * Math.sin(km / EARTH_RADIUS_KM / 2)) ** 2;
const kmAt = (gap: number): number => 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(gap) / 2);

/**
 * Nearest first, within a radius. It reads ring after ring of grid cells until the page is full, and the next
 * page starts at the ring where this one stopped: so the cost follows neither the table's size nor the page's number.
 */
@Injectable()
export class Nearby {
  constructor(
    private readonly db: Database,
    private readonly cursors: CursorSeal,
  ) {}

  /** Distances are in whole km. The exact one is in the cursor, which is sealed: three of them would give a position. */
  async page<Item>(search: NearbySearch<Item>): Promise<Page<Item & { distanceKm: number }>> {
    const scope = `${search.table} near ${search.centre.lat},${search.centre.lng}`;
    const start: Place = search.cursor ? this.cursors.open(scope, search.cursor) : [0, NIL, FIRST_RING_KM];
    const { items, nextCursor } = await fillPage(
      this.neighbours(search, start),
      search.load,
      ({ gap, id }) => {
        // The next page probably needs about as wide a ring as this one took.
        const ringKm = Math.max(THINNEST_RING_KM, 1.5 * (kmAt(gap) - kmAt(start[0])));
        return this.cursors.seal(scope, [gap, id, ringKm] satisfies Place);
      },
    );
    return {
      items: items.map(({ item, candidate }) => ({ ...item, distanceKm: Math.round(kmAt(candidate.gap)) })),
      nextCursor,
    };
  }

  private neighbours(
    search: NearbySearch<unknown>,
    [gap, id, firstRingKm]: Place,
  ): NextCandidates<Neighbour> {
    let after: Neighbour = { gap, id };
    let ringKm = firstRingKm;
    let isDone = kmAt(gap) > search.radiusKm + ROUNDING_KM;
    return async (count) => {
      const found: Neighbour[] = [];
      while (!isDone && found.length < count) {
        const outerKm = Math.min(search.radiusKm, kmAt(after.gap) + ringKm);
        const ring = await this.readRing(search, after, outerKm, count - found.length);
        found.push(...ring);
        if (found.length === count) {
          after = ring.at(-1) ?? after;
        } else {
          after = { gap: gapAt(outerKm), id: MAX };
          isDone = outerKm === search.radiusKm;
          const growth = Math.min(MOST_GROWTH, count / found.length);
          ringKm = Math.max(ringKm * growth, Math.min(FIRST_RING_KM, FIRST_RING_KM ** 2 / outerKm));
        }
      }
      return found;
    };
  }

  private async readRing(
    { table, alias, idColumn, onGrid, centre, where }: NearbySearch<unknown>,
    after: Neighbour,
    outerKm: number,
    limit: number,
  ): Promise<Neighbour[]> {
    const slackKm = ROUNDING_KM + (onGrid ? 0 : CELL_REACH_KM);
    const spans = cellsInRing(centre, kmAt(after.gap) - slackKm, outerKm + slackKm);
    if (spans.length === 0) return [];
    const origin = placeColumnsOf(centre);
    const squared = (axis: 'x' | 'y' | 'z'): Sql => {
      const difference = sql`(${raw(`${alias}.${axis}`)} - ${origin[axis]})`;
      return sql`${difference} * ${difference}`;
    };
    const select = sql`${raw(`${alias}."${idColumn}"`)} AS id, ${squared('x')} + ${squared('y')} + ${squared('z')} AS gap`;
    return this.db.all<Neighbour>(sql`
      SELECT id, gap FROM (${scanSpans(this.db, { table, alias, column: 'cell', spans, select, where })}) ring
      WHERE (gap, id) > (${after.gap}, ${after.id}) AND gap <= ${gapAt(outerKm)}
      ORDER BY gap, id LIMIT CAST(${limit} AS integer)`);
  }
}
