import { TARGET_ROLES } from '@cantera/domain/catalog/enums';
import { regionOf } from '@cantera/domain/catalog/regions';
import type { ReactElement } from 'react';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useMe } from '../../hooks/useMe';
import type { OfferFilters } from '../../hooks/useOfferSearch';
import { useOfferTexts } from '../../i18n/offers';
import { useSportTexts } from '../../i18n/sport';
import { ChoiceField } from '../form/ChoiceField';
import { SelectField } from '../form/SelectField';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

interface Props {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
  onClose: () => void;
}

export function OfferFilterSheet({ filters, onChange, onClose }: Props): ReactElement {
  const t = useOfferTexts();
  const names = useSportTexts();
  const options = useCatalogOptions();
  const me = useMe();
  const { sport, role, region } = filters;
  const country = region ? regionOf(region).country : me.country;
  const change = (changes: OfferFilters): void => onChange({ ...filters, ...changes });
  const footer = (
    <Row>
      <Button grow variant="secondary" label={t('clearFilters')} onPress={() => onChange({})} />
      <Button grow label={t('showResults')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t('filters')} onClose={onClose} footer={footer}>
      <SelectField
        clearable
        label={names('sport')}
        options={options.sports}
        value={sport}
        onChange={(next) => change({ sport: next, position: null, category: null })}
      />
      <SelectField
        clearable
        label={names('role')}
        options={options.roles(TARGET_ROLES)}
        value={role}
        onChange={(next) => change({ role: next, ...(next && next !== 'player' && { position: null }) })}
      />
      {sport && (role ?? 'player') === 'player' && (
        <SelectField
          clearable
          label={names('position')}
          options={options.positions(sport)}
          value={filters.position}
          onChange={(position) => change({ position })}
        />
      )}
      {sport && (
        <SelectField
          clearable
          label={names('category')}
          options={options.categories(sport, country)}
          value={filters.category}
          onChange={(category) => change({ category })}
        />
      )}
      <SelectField
        clearable
        label={names('region')}
        options={options.regions()}
        value={region}
        onChange={(next) => change({ region: next })}
      />
      <ChoiceField
        clearable
        label={names('level')}
        options={options.levels}
        value={filters.level}
        onChange={(level) => change({ level })}
      />
      <ChoiceField
        clearable
        label={names('branch')}
        options={options.branches}
        value={filters.branch}
        onChange={(branch) => change({ branch })}
      />
    </Sheet>
  );
}
