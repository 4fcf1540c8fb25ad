import { homeRegion } from '@cantera/domain/catalog/regions';
import { pointOf, roughPoint } from '@cantera/domain/geography/distance';
import { FIRST_RADIUS_KM, removing, type Filters } from '@cantera/domain/search/editing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useMe } from '../../hooks/useMe';
import { usePlace } from '../../hooks/usePlace';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { findDevice } from '../../services/location';
import { ChoiceField } from '../form/ChoiceField';
import { RadiusSlider } from '../form/RadiusSlider';
import { Fact } from '../offers/Fact';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import type { FilterProps } from './filter-props';
import { RegionsField } from './RegionsField';

const MODES = ['anywhere', 'byCountry', 'byRegion', 'byRadius'] as const;
type Mode = (typeof MODES)[number];

const NOWHERE = { ...removing('radius'), region: null, country: null };

function modeOf({ radiusKm, region, country }: Filters): Mode | undefined {
  if (radiusKm) return 'byRadius';
  if (region) return 'byRegion';
  return country && 'byCountry';
}

export function AreaFields(editing: FilterProps): ReactElement {
  const t = useSearchTexts();
  const sportText = useSportTexts();
  const labels = useCatalog();
  const options = useCatalogOptions();
  const me = useMe();
  const { filters, onChange } = editing;
  const centre = usePlace(pointOf(filters));
  // Taking the last region away, to put another in its place, stays in the same mode.
  const [picked, setPicked] = useState(modeOf(filters));
  const ownPlace = pointOf(me);
  // Someone with a place on their profile is not asked for permission.
  const locating = useMutation({
    mutationFn: async () => (await findDevice(ownPlace ? 'ifGranted' : 'ask')) ?? ownPlace,
  });
  const mode = locating.isPending
    ? 'byRadius'
    : (modeOf(filters) ?? (picked === 'byRegion' ? picked : 'anywhere'));

  const choose = (next: Mode | null): void => {
    if (next === mode) return;
    locating.reset();
    setPicked(next ?? undefined);
    const byRegion = { ...NOWHERE, region: filters.region ?? homeRegion(me).code };
    if (next === 'byRegion') return onChange(byRegion);
    if (next !== 'byRadius')
      return onChange({ ...NOWHERE, ...(next === 'byCountry' && { country: me.country }) });
    locating.mutate(undefined, {
      onSuccess: (point) =>
        onChange(point ? { ...NOWHERE, ...roughPoint(point), radiusKm: FIRST_RADIUS_KM } : byRegion),
    });
  };

  return (
    <Column gap="sm">
      <ChoiceField
        label={t('area')}
        hint={locating.isPending ? t('locating') : undefined}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={choose}
      />
      <Notice tone="warning" message={locating.data === null ? t('noPosition') : undefined} />
      {mode === 'byCountry' && (
        <ChoiceField
          label={sportText('country')}
          options={options.countries}
          value={filters.country}
          onChange={(country) => onChange({ country })}
        />
      )}
      {mode === 'byRegion' && <RegionsField {...editing} />}
      {filters.radiusKm !== undefined && (
        <RadiusSlider value={filters.radiusKm} onChange={(radiusKm) => onChange({ radiusKm })} />
      )}
      {centre && (
        <Fact
          icon="location-outline"
          text={t('centredOn', {
            place: [...new Set([centre.city, labels.region(centre.region)])].filter(Boolean).join(', '),
          })}
        />
      )}
    </Column>
  );
}
