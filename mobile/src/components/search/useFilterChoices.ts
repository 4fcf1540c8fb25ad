import { ROLES, TARGET_ROLES, type Role } from '@cantera/domain/catalog/enums';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useMe } from '../../hooks/useMe';
import { useSportTexts } from '../../i18n/sport';
import type { OptionFieldProps } from '../form/ChoiceField';
import type { FilterProps } from './filter-props';

export type ChoiceName = 'role' | 'position' | 'category';

/** The lists that both the quick chips and the sheet offer. With no sport chosen, they use the account's own. */
export function useFilterChoices({
  target,
  filters,
  onChange,
}: FilterProps): Record<ChoiceName, OptionFieldProps<string>> {
  const t = useSportTexts();
  const options = useCatalogOptions();
  const me = useMe();
  const { sport = me.sport } = filters;
  const ownCategories = options.categories(sport, me.country);
  // A few codes are used in both countries, and are listed once.
  const otherCategories = options
    .categories(sport)
    .filter(({ value }) => !ownCategories.some((own) => own.value === value));
  return {
    role: {
      label: t('role'),
      options: options.roles<Role>(target === 'people' ? ROLES : TARGET_ROLES),
      value: filters.role,
      onChange: (role) => onChange({ role: role as Role | null }),
    },
    position: {
      label: t('position'),
      options: options.positions(sport, filters.branch),
      value: filters.position,
      onChange: (position) => onChange({ sport, position }),
    },
    category: {
      label: t('category'),
      options: [...ownCategories, ...otherCategories],
      value: filters.category,
      onChange: (category) => onChange({ sport, category }),
    },
  };
}
