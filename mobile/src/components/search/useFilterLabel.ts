import { pointOf } from '@cantera/domain/geography/distance';
import type { FilterName, Filters } from '@cantera/domain/search/editing';
import { regionsIn } from '@cantera/domain/search/filters';
import { useCatalog } from '../../hooks/useCatalog';
import { useMe } from '../../hooks/useMe';
import { usePlace } from '../../hooks/usePlace';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';

/** An active filter in the reader's words, such as "18–22 años". */
export function useFilterLabel(filters: Filters): (name: FilterName) => string {
  const t = useSearchTexts();
  const sportText = useSportTexts();
  const labels = useCatalog();
  const me = useMe();
  const centre = usePlace(pointOf(filters));
  const { sport = me.sport, radiusKm = 0, playedAt = '', heightMin = 0, dominantSide = 'both' } = filters;

  return (name) => {
    switch (name) {
      case 'sport':
        return labels.sport(sport);
      case 'role':
      case 'level':
      case 'branch':
      case 'country':
        return sportText(filters[name] ?? name);
      case 'position':
        return labels.position(sport, filters.position, filters.branch) ?? sportText(name);
      case 'category':
        return labels.category(sport, filters.category) ?? sportText(name);
      case 'specialty':
        return labels.specialty(filters.specialty) ?? sportText(name);
      case 'region':
        return regionsIn(filters.region).map(labels.region).join(', ');
      case 'age':
        return labels.ages(filters.ageMin, filters.ageMax) ?? sportText(name);
      case 'radius':
        if (!centre) return t('within', { count: radiusKm });
        return centre.city
          ? t('withinOfCity', { count: radiusKm, place: centre.city })
          : t('withinInRegion', { count: radiusKm, place: labels.region(centre.region) ?? '' });
      case 'heightMin':
        return t('heightFrom', { count: heightMin });
      case 'dominantSide':
        return t(`side-${dominantSide}`);
      case 'playedAt':
        return t('playedAtClub', { club: playedAt });
      default:
        return t(name);
    }
  };
}
