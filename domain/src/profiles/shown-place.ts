import type { AccountType } from '../catalog/enums';
import type { PlainDate } from '../common/replies';
import { kmBetween, pointOf, type Point } from '../geography/distance';
import { isShieldedPlayer } from './age';

const MINORS_CELLS_PER_DEGREE = 10;

interface Placed {
  accountType: AccountType;
  birthDate: PlainDate | null;
  lat: number | null;
  lng: number | null;
}

/** The point that distances to a person are measured from: a minor's is on a 0.1° grid, about 10 km. */
export function shownPlace(person: Placed, today: PlainDate): Point | null {
  const point = pointOf(person);
  if (!point || !isShieldedPlayer(today, person)) return point;
  const round = (degrees: number): number =>
    Math.round(degrees * MINORS_CELLS_PER_DEGREE) / MINORS_CELLS_PER_DEGREE;
  return { lat: round(point.lat), lng: round(point.lng) };
}

export function shownDistanceKm(from: Point, person: Placed, today: PlainDate): number | undefined {
  const place = shownPlace(person, today);
  return place ? Math.round(kmBetween(from, place)) : undefined;
}
