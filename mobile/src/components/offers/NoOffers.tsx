import { regionOf } from '@cantera/domain/catalog/regions';
import { RADIUS_KM } from '@cantera/domain/geography/distance';
import type { ReactElement } from 'react';
import type { OfferSearch } from '../../hooks/useOfferSearch';
import { useOfferTexts } from '../../i18n/offers';
import { Button } from '../ui/Button';
import { NothingHere } from '../ui/NothingHere';

/** Says where nothing was found, and offers the next wider search. */
export function NoOffers({
  search,
  onOpenFilters,
}: {
  search: OfferSearch;
  onOpenFilters: () => void;
}): ReactElement {
  const t = useOfferTexts();
  const { area, filters, radiusKm } = search;
  const { region, ...narrowing } = filters;
  const isFiltered = Object.values(narrowing).some(Boolean);
  const regionName = area && 'region' in area && regionOf(area.region).name;
  const action =
    !regionName && radiusKm < RADIUS_KM.max
      ? { label: t('widen', { count: RADIUS_KM.max }), onPress: () => search.setRadiusKm(RADIUS_KM.max) }
      : { label: t('changeFilters'), onPress: onOpenFilters };
  return (
    <NothingHere
      icon="megaphone-outline"
      title={regionName ? t('emptyRegion', { region: regionName }) : t('emptyNear', { count: radiusKm })}
      hint={t(isFiltered ? 'emptyFilteredHint' : 'emptyHint')}
      action={action}
    >
      {isFiltered && (
        <Button variant="ghost" label={t('clearFilters')} onPress={() => search.setFilters({ region })} />
      )}
    </NothingHere>
  );
}
