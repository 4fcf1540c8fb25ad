import { activeFilters, type Filters } from '@cantera/domain/search/editing';
import { useSearchTexts } from '../../i18n/search';
import { dotted } from '../../utils/text';
import { useFilterLabel } from './useFilterLabel';

/** A whole search on one line, such as "Fútbol · Portera · Madrid". */
export function useSearchSummary(filters: Filters): string {
  const t = useSearchTexts();
  const labelOf = useFilterLabel(filters);
  const name = filters.q && t('quoted', { name: filters.q });
  return dotted(name, ...activeFilters(filters).map(labelOf)) || t('noFilters');
}
