export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
export const RADIUS_KM = { min: 5, max: 200 } as const;
export const GRID_CELLS_PER_DEGREE = 50;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function kmBetween(from: Point, to: Point): number {
  const halfChordSquared =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** Rounds to a 0.02° grid, about 2 km, so that no series of searches finds a home. */
export function roughPoint({ lat, lng }: Point): Point {
  const round = (degrees: number): number =>
    Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  return { lat: round(lat), lng: round(lng) };
}

export function pointOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export interface Area {
  centre: Point;
  radiusKm: number;
}

/** A point with no radius reaches as far as any search does. */
export function areaOf(filters: { lat?: number; lng?: number; radiusKm?: number }): Area | null {
  const centre = pointOf(filters);
  return centre && { centre, radiusKm: filters.radiusKm ?? RADIUS_KM.max };
}
