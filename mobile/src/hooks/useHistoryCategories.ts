import { otherNamesOf } from '@cantera/domain/catalog/category-names';
import type { Sport } from '@cantera/domain/catalog/enums';
import { historyCategoriesOf } from '@cantera/domain/catalog/history-categories';
import { useSportTexts } from '../i18n/sport';
import type { Option } from '../utils/option';
import { useCatalog } from './useCatalog';
import { useMe } from './useMe';

/** An entry's possible categories, the owner's country first, each found by the names that people use too. */
export function useHistoryCategories(sport: Sport): Option[] {
  const t = useSportTexts();
  const labels = useCatalog();
  const home = useMe().country;
  const categories = historyCategoriesOf(sport);
  return [
    ...categories.filter(({ country }) => country === home),
    ...categories.filter(({ country }) => country !== home),
  ].map((category) => ({
    value: category.code,
    label: labels.term(category),
    hint: category.country === home ? undefined : t(category.country),
    aliases: otherNamesOf(sport, category.code),
  }));
}
