import { kmBetween, type Point } from '@cantera/domain/geography/distance';
import { CITIES, REGION_OUTLINES } from '@cantera/domain/geography/outlines';
import type { Place } from '@cantera/domain/matching/replies';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const CITY_REACH_KM = 20;

const BORDER_POINTS = REGION_OUTLINES.features.flatMap(({ geometry, properties }) =>
  (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
    .flat(2)
    .map(([lng = 0, lat = 0]) => ({ lat, lng, region: properties.code })),
);

function nearest<Spot extends Point>(spots: Spot[], to: Point): Spot | undefined {
  let best: { spot?: Spot; km: number } = { km: Infinity };
  for (const spot of spots) {
    const km = kmBetween(to, spot);
    if (km < best.km) best = { spot, km };
  }
  return best.spot;
}

/** Outlines are a few kilometres off, so a beach can lie outside them all. It takes the nearest. */
function regionAt(point: Point): string {
  const around = REGION_OUTLINES.features.find((outline) =>
    booleanPointInPolygon([point.lng, point.lat], outline),
  );
  return around?.properties.code ?? (nearest(BORDER_POINTS, point)?.region as string);
}

export function placeAt(point: Point): Place {
  const region = regionAt(point);
  const city = nearest(
    CITIES.filter((listed) => listed.region === region),
    point,
  );
  return { region, city: city && kmBetween(point, city) <= CITY_REACH_KM ? city.name : null };
}
