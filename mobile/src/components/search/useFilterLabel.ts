import type { FilterName } from '@cantera/domain/search/editing';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { useCatalog } from '../../hooks/useCatalog';
import { useMe } from '../../hooks/useMe';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';

/** An active filter in the reader's words, such as "18–22 años". */
export function useFilterLabel(filters: SearchFilters): (name: FilterName) => string {
  const t = useSearchTexts();
  const sportText = useSportTexts();
  const labels = useCatalog();
  const me = useMe();
  const { sport = me.sport, radiusKm = 0, playedAt = '' } = filters;

  return (name) => {
    switch (name) {
      case 'sport':
        return labels.sport(sport);
      case 'role':
      case 'level':
      case 'branch':
        return sportText(filters[name] ?? name);
      case 'position':
      case 'category':
        return labels[name](sport, filters[name]) ?? sportText(name);
      case 'specialty':
      case 'region':
        return labels[name](filters[name]) ?? sportText(name);
      case 'age':
        return labels.ages(filters.ageMin, filters.ageMax) ?? sportText(name);
      case 'radius':
        return t('within', { count: radiusKm });
      case 'playedAt':
        return t('playedAtClub', { club: playedAt });
      default:
        return t(name);
    }
  };
}
