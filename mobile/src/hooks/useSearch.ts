import { checkInput } from '@cantera/domain/input/check';
import type { Card } from '@cantera/domain/profiles/replies';
import {
  activeFilters,
  changeFilters,
  removing,
  withoutBlanks,
  type FilterName,
} from '@cantera/domain/search/editing';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { SearchQuery } from '@cantera/domain/search/inputs';
import { searchFaults } from '@cantera/domain/search/rules';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../services/query-keys';
import { searchAccounts } from '../services/search';
import { usePages, type Pages } from './usePages';

/** Reads a route's params, which are text when they come from a URL, and leaves out what is not valid. */
export function filtersFromParams(params: object): SearchFilters {
  const { input, faults } = checkInput(SearchQuery, params);
  const { cursor: _cursor, ...fields } = input;
  const filters = withoutBlanks({
    ...fields,
    ...Object.fromEntries(Object.keys(faults).map((name) => [name, null])),
  });
  const { lat, lng } = searchFaults(filters);
  return lat || lng || !filters.radiusKm ? changeFilters(filters, removing('radius')) : filters;
}

/** The last results stay in view until the next arrive, so that typing does not flash a skeleton. */
export const useSearch = (filters: SearchFilters): Pages<Card> =>
  usePages(queryKeys.searchResults(filters), (cursor) => searchAccounts(filters, cursor), {
    placeholderData: keepPreviousData,
  });

/** What a scout gives up last: the area, then who is wanted. The others go first, from the last one shown. */
const KEPT_LONGEST: FilterName[] = ['radius', 'region', 'specialty', 'position', 'role', 'sport'];

/** The first filter whose removal alone finds someone, or null if none does. */
export function useFilterToRelax(filters: SearchFilters): UseQueryResult<FilterName | null> {
  return useQuery({
    queryKey: queryKeys.filterToRelax(filters),
    queryFn: async ({ signal }) => {
      const names = activeFilters(filters)
        .reverse()
        .sort((a, b) => KEPT_LONGEST.indexOf(a) - KEPT_LONGEST.indexOf(b));
      for (const name of names) {
        if (signal.aborted) break;
        const { items } = await searchAccounts(changeFilters(filters, removing(name)));
        if (items.length > 0) return name;
      }
      return null;
    },
  });
}
