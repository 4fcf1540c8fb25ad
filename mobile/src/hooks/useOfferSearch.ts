import { homeRegion } from '@cantera/domain/catalog/regions';
import { pointOf } from '@cantera/domain/geography/distance';
import {
  changeFilters,
  removing,
  startingOffers,
  type FilterChanges,
  type Filters,
} from '@cantera/domain/search/editing';
import { useRoute } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { fetchOfferSections, type ListedOffer } from '../services/offer-sections';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { useDebounced } from './useDebounced';
import { useDevicePosition, useLastPosition } from './useDevicePosition';
import { useFilters } from './useFilters';
import { useMe } from './useMe';
import { usePages, type Pages } from './usePages';

export interface OfferSearch {
  offers: Pages<ListedOffer>;
  /** Undefined while the device is asked for them, and for its position. */
  filters: Filters | undefined;
  onChange: (changes: FilterChanges) => void;
}

/** A radius follows the device, unless the search came with its own centre. With no position, it is the profile's region. */
export function useOfferSearch(): OfferSearch {
  const me = useMe();
  const { params } = useRoute();
  const { filters: chosen, setFilters } = useFilters('offers', startingOffers(me));
  const ownCentre = params && chosen && pointOf(chosen);
  // Until the device answers, the list last read around it shows, and nothing is asked of the server.
  const device = useLastPosition();
  const awaitsDevice = useDevicePosition() === undefined && Boolean(chosen?.radiusKm) && !ownCentre;

  function placed(): Filters | undefined {
    if (!chosen?.radiusKm) return chosen;
    const centre = ownCentre ?? device;
    if (centre === undefined) return undefined;
    return changeFilters(chosen, centre ?? { ...removing('radius'), region: homeRegion(me).code });
  }
  const filters = placed();
  const settledKm = useDebounced(filters?.radiusKm) ?? filters?.radiusKm;
  const searched = filters?.radiusKm ? { ...filters, radiusKm: settledKm } : filters;

  const offers = usePages(
    queryKeys.offerList(searched),
    (cursor) => fetchOfferSections(searched ?? {}, cursor),
    {
      ...KEPT_OFFLINE,
      enabled: searched !== undefined && !awaitsDevice,
      placeholderData: keepPreviousData,
    },
  );
  return { offers, filters, onChange: (changes) => filters && setFilters(changeFilters(filters, changes)) };
}
