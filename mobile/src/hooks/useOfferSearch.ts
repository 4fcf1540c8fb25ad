import { homeRegion } from '@cantera/domain/catalog/regions';
import type { OffersQuery } from '@cantera/domain/offers/inputs';
import type { OfferCard } from '@cantera/domain/offers/replies';
import type { Point } from '@cantera/domain/geography/distance';
import { useState } from 'react';
import { useDebounced } from './useDebounced';
import { useDevicePosition } from './useDevicePosition';
import { useMe } from './useMe';
import { useOffers } from './useOffers';
import type { Pages } from './usePages';

const FIRST_RADIUS_KM = 50;

export type OfferFilters = Omit<OffersQuery, 'lat' | 'lng' | 'radiusKm' | 'cursor'>;

export interface OfferSearch {
  offers: Pages<OfferCard>;
  /** Undefined while the device's position is looked for. */
  area: { region: string } | { centre: Point; radiusKm: number } | undefined;
  hasPosition: boolean;
  radiusKm: number;
  setRadiusKm: (radiusKm: number) => void;
  filters: OfferFilters;
  setFilters: (filters: OfferFilters) => void;
}

/** Searches around the device; without its position, in the profile's region. A chosen region comes before both. */
export function useOfferSearch(): OfferSearch {
  const me = useMe();
  const centre = useDevicePosition();
  // Most offers are for players, and would bury a professional's few.
  const [filters, setFilters] = useState<OfferFilters>({ sport: me.sport, role: me.proRole ?? undefined });
  const [radiusKm, setRadiusKm] = useState(FIRST_RADIUS_KM);
  const settledKm = useDebounced(radiusKm);

  const region = filters.region ?? (centre === null ? homeRegion(me).code : undefined);
  const area = region ? { region } : centre ? { centre, radiusKm: settledKm } : undefined;
  const offers = useOffers(
    area && { ...filters, ...(region ? { region } : { ...centre, radiusKm: settledKm }) },
  );
  return { offers, area, hasPosition: Boolean(centre), radiusKm, setRadiusKm, filters, setFilters };
}
