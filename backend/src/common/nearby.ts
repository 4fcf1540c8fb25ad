import type { Page } from '@cantera/domain/common/replies';
import { EARTH_RADIUS_KM, toRadians, type Area, type Point } from '@cantera/domain/geography/distance';
import { Injectable } from '@nestjs/common';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { MAX, NIL } from 'uuid';
import { fillPage, type Candidate, type LoadItems, type NextCandidates } from './candidates';
import { CELL_REACH_KM, cellOf, cellsInRing } from './cells';
import { CursorSeal } from './cursor-seal';
import type { Span } from './database/lists';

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

export interface Neighbour extends Candidate {
  /** The squared chord between two unit vectors, which orders points as haversine does. */
  gap: number;
}

export interface Ring {
  after: Neighbour;
  innerKm: number;
  outerKm: number;
}

/** Gives `nearestOf` a ring, or asks for a thinner one. */
export type ReadRing = (ring: Ring, limit: number) => Promise<Neighbour[] | 'crowded'>;

export interface NearbySearch<Item> {
  /** A cursor serves one list only. */
  list: string;
  area: Area;
  cursor?: string | null;
  readRing: ReadRing;
  /** A guess at the share of all rows that the search keeps. The fewer, the wider its first ring. */
  share?: number;
  load: LoadItems<Item>;
}

type Place = [gap: number, id: string, firstRingKm: number];

const FIRST_RING_KM = 1.5;
/** A half would keep the first ring's matches the same. It is more, since each ring of a rare search is dear. */
const WIDENING = 0.7;
const THINNEST_RING_KM = 0.01;
const ROUNDING_KM = 0.001;
const MOST_GROWTH = 4;
const GROWTH_WHEN_EMPTY = 6;

const gapAt = (km: number): number => (2 * Math.sin(km / EARTH_RADIUS_KM / 2)) ** 2;
const kmAt = (gap: number): number => 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(gap) / 2);

/** The gap between `centre` and a row that has the columns x, y and z. */
export function gapSql(alias: string, centre: Point): Sql {
  const origin = placeColumnsOf(centre);
  const squares = (['x', 'y', 'z'] as const).map((axis) => {
    const difference = sql`(${raw(`${alias}.${axis}`)} - ${origin[axis]})`;
    return sql`${difference} * ${difference}`;
  });
  return join(squares, ' + ');
}

export const isWithin = (alias: string, { centre, radiusKm }: Area): Sql =>
  sql`${gapSql(alias, centre)} <= ${gapAt(radiusKm)}`;

/** The cells that can hold a point of a ring. Fewer can, if every point is a `roughPoint`. */
export function cellsAround(
  centre: Point,
  innerKm: number,
  outerKm: number,
  points: 'on the grid' | 'anywhere',
): Span[] {
  const slackKm = ROUNDING_KM + (points === 'anywhere' ? CELL_REACH_KM : 0);
  return cellsInRing(centre, innerKm - slackKm, outerKm + slackKm);
}

/** `rows` selects an `id` and a `gap`. */
export const nearestOf = (rows: Sql, { after, outerKm }: Ring, limit: number): Sql => sql`
  SELECT id, gap FROM (${rows}) ring
  WHERE (gap, id) > (${after.gap}, ${after.id}) AND gap <= ${gapAt(outerKm)}
  ORDER BY gap, id LIMIT CAST(${limit} AS integer)`;

/**
 * Nearest first, within a radius. It reads ring after ring until the page is full, and the next page starts at
 * the ring where this one stopped: so the cost follows neither the table's size nor the page's number.
 */
@Injectable()
export class Nearby {
  constructor(private readonly cursors: CursorSeal) {}

  /** Distances are in whole km. The exact one is in the cursor, which is sealed: three of them would give a position. */
  async page<Item>(search: NearbySearch<Item>): Promise<Page<Item & { distanceKm: number }>> {
    const { lat, lng } = search.area.centre;
    const scope = `${search.list} near ${lat},${lng}`;
    const start: Place = search.cursor
      ? this.cursors.open(scope, search.cursor)
      : [0, NIL, FIRST_RING_KM / (search.share ?? 1) ** WIDENING];
    const { items, nextCursor } = await fillPage(neighbours(search, start), search.load, ({ gap, id }) => {
      // The next page probably needs about as wide a ring as this one took.
      const ringKm = Math.max(THINNEST_RING_KM, 1.5 * (kmAt(gap) - kmAt(start[0])));
      return this.cursors.seal(scope, [gap, id, ringKm] satisfies Place);
    });
    return {
      items: items.map(({ item, candidate }) => ({ ...item, distanceKm: Math.round(kmAt(candidate.gap)) })),
      nextCursor,
    };
  }
}

function neighbours(
  { area: { radiusKm }, readRing }: NearbySearch<unknown>,
  [gap, id, firstRingKm]: Place,
): NextCandidates<Neighbour> {
  let after: Neighbour = { gap, id };
  let ringKm = firstRingKm;
  let isDone = kmAt(gap) > radiusKm + ROUNDING_KM;
  return async (count) => {
    const found: Neighbour[] = [];
    while (!isDone && found.length < count) {
      const innerKm = kmAt(after.gap);
      const outerKm = Math.min(radiusKm, innerKm + ringKm);
      const ring = await readRing({ after, innerKm, outerKm }, count - found.length);
      if (ring === 'crowded') {
        ringKm = (outerKm - innerKm) / 2;
        continue;
      }
      found.push(...ring);
      if (found.length === count) {
        after = ring.at(-1) ?? after;
      } else {
        after = { gap: gapAt(outerKm), id: MAX };
        isDone = outerKm === radiusKm;
        const growth = found.length === 0 ? GROWTH_WHEN_EMPTY : Math.min(MOST_GROWTH, count / found.length);
        ringKm = Math.max(ringKm * growth, Math.min(FIRST_RING_KM, FIRST_RING_KM ** 2 / outerKm));
      }
    }
    return found;
  };
}
