import { activeFilters, removing } from '@cantera/domain/search/editing';
import type { ReactElement } from 'react';
import { useFilterToRelax } from '../../hooks/useSearch';
import { useSearchTexts } from '../../i18n/search';
import { NothingHere } from '../ui/NothingHere';
import type { FilterProps } from './filter-props';
import { RegionLink } from './RegionLink';
import { useFilterLabel } from './useFilterLabel';

/** Names the one filter that stands in the way, which the server is asked about, and takes it off in a tap. */
export function NoResults({ filters, onChange }: FilterProps): ReactElement {
  const t = useSearchTexts();
  const labelOf = useFilterLabel(filters);
  const { data: obstacle, isLoading } = useFilterToRelax(filters);
  const active = activeFilters(filters);

  const advice = (): { hint?: string; action?: { label: string; onPress: () => void } } => {
    if (isLoading) return {};
    if (obstacle) {
      const filter = labelOf(obstacle);
      const action = { label: t('remove', { filter }), onPress: () => onChange(removing(obstacle)) };
      return { hint: t('relaxHint', { filter }), action };
    }
    if (filters.q && active.length <= 1)
      return { hint: t('nameHint'), action: { label: t('clearName'), onPress: () => onChange({ q: null }) } };
    const removeAll = (): void => onChange(Object.assign({}, ...active.map(removing)));
    return { hint: t('tooNarrowHint'), action: { label: t('removeAll'), onPress: removeAll } };
  };

  return (
    <NothingHere icon="search-outline" title={t('emptyTitle')} {...advice()}>
      <RegionLink filters={filters} onChange={onChange} />
    </NothingHere>
  );
}
