import { EARTH_RADIUS_KM, toRadians, type Point } from '@cantera/domain/geography/distance';
import { REGION_OUTLINES } from '@cantera/domain/geography/outlines';
import { regionsIn } from '@cantera/domain/search/filters';
import type { MapArea } from './map-props';

const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

function edgeOf(area: MapArea): Point[] {
  if ('region' in area) {
    return REGION_OUTLINES.features
      .filter(({ properties }) => regionsIn(area.region).includes(properties.code))
      .flatMap(({ geometry }) =>
        geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      )
      .flat(2)
      .map(([lng = 0, lat = 0]) => ({ lat, lng }));
  }
  const { lat, lng } = area.centre;
  const degrees = area.radiusKm / KM_PER_DEGREE;
  return [-degrees, degrees].map((step) => ({ lat: lat + step, lng: lng + step / Math.cos(toRadians(lat)) }));
}

/** The box around an area and its pins, which may lie a little outside a region. */
export function boundsOf(area: MapArea, pins: Point[]): Bounds {
  const points = [...edgeOf(area), ...pins];
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

/** Changes only when the area does, however often its object is rebuilt. */
export const keyOf = (area: MapArea): string => JSON.stringify(area);
