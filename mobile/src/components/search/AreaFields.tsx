import { homeRegion } from '@cantera/domain/catalog/regions';
import { pointOf, roughPoint } from '@cantera/domain/geography/distance';
import { removing } from '@cantera/domain/search/editing';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useMe } from '../../hooks/useMe';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { findDevice } from '../../services/location';
import { ChoiceField } from '../form/ChoiceField';
import { RadiusSlider } from '../form/RadiusSlider';
import { SelectField } from '../form/SelectField';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import type { FilterProps } from './filter-props';

const MODES = ['anywhere', 'byRegion', 'byRadius'] as const;
const FIRST_RADIUS_KM = 50;

export function AreaFields({ filters, onChange }: FilterProps): ReactElement {
  const t = useSearchTexts();
  const sportText = useSportTexts();
  const options = useCatalogOptions();
  const me = useMe();
  const { region, radiusKm } = filters;
  const ownPlace = pointOf(me);
  // Someone with a place on their profile is not asked for permission.
  const locating = useMutation({
    mutationFn: async () => (await findDevice(ownPlace ? 'ifGranted' : 'ask')) ?? ownPlace,
  });

  const byRegion = (code: string | null): void => onChange({ ...removing('radius'), region: code });
  const choose = (mode: (typeof MODES)[number] | null): void => {
    locating.reset();
    const ownRegion = region ?? homeRegion(me).code;
    if (mode !== 'byRadius') return byRegion(mode === 'byRegion' ? ownRegion : null);
    if (radiusKm) return;
    locating.mutate(undefined, {
      onSuccess: (centre) =>
        centre
          ? onChange({ ...roughPoint(centre), radiusKm: FIRST_RADIUS_KM, region: null })
          : byRegion(ownRegion),
    });
  };
  const regions = [...options.regions(me.country), ...options.regions(me.country === 'ES' ? 'MX' : 'ES')];

  return (
    <Column gap="sm">
      <ChoiceField
        label={t('area')}
        hint={locating.isPending ? t('locating') : undefined}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={radiusKm || locating.isPending ? 'byRadius' : region ? 'byRegion' : 'anywhere'}
        onChange={choose}
      />
      <Notice tone="warning" message={locating.data === null ? t('noPosition') : undefined} />
      {radiusKm !== undefined && (
        <RadiusSlider value={radiusKm} onChange={(km) => onChange({ radiusKm: km })} />
      )}
      {region && (
        <SelectField label={sportText('region')} options={regions} value={region} onChange={byRegion} />
      )}
    </Column>
  );
}
