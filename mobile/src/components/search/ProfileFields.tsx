import { hasPosition, proRoleOf } from '@cantera/domain/search/editing';
import type { ReactElement } from 'react';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useSportTexts } from '../../i18n/sport';
import { ChoiceField } from '../form/ChoiceField';
import { SelectField } from '../form/SelectField';
import { SpecialtyField } from '../form/SpecialtyField';
import type { FilterProps } from './filter-props';
import { useFilterChoices } from './useFilterChoices';

/** Who is wanted: sport, role, and position or specialty. */
export function RoleFields(editing: FilterProps): ReactElement {
  const { filters, onChange } = editing;
  const t = useSportTexts();
  const options = useCatalogOptions();
  const choices = useFilterChoices(editing);
  const proRole = editing.target === 'people' && proRoleOf(filters.role);
  return (
    <>
      <SelectField
        clearable
        label={t('sport')}
        options={options.sports}
        value={filters.sport}
        onChange={(sport) => onChange({ sport })}
      />
      <SelectField clearable {...choices.role} />
      {hasPosition(filters.role) && <SelectField clearable {...choices.position} />}
      {proRole && (
        <SpecialtyField
          label={t('specialty')}
          role={proRole}
          value={filters.specialty}
          onChange={(specialty) => onChange({ specialty })}
        />
      )}
    </>
  );
}

/** Where they play. */
export function StandingFields(editing: FilterProps): ReactElement {
  const { filters, onChange } = editing;
  const sportText = useSportTexts();
  const options = useCatalogOptions();
  const choices = useFilterChoices(editing);
  return (
    <>
      <SelectField clearable {...choices.category} />
      <ChoiceField
        clearable
        label={sportText('level')}
        options={options.levels}
        value={filters.level}
        onChange={(level) => onChange({ level })}
      />
      <ChoiceField
        clearable
        label={sportText('branch')}
        options={options.branches}
        value={filters.branch}
        onChange={(branch) => onChange({ branch })}
      />
    </>
  );
}
