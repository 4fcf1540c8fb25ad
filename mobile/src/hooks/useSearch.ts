import type { SearchTarget } from '@cantera/domain/matching/inputs';
import type { Card } from '@cantera/domain/profiles/replies';
import {
  changeFilters,
  startingSearch,
  type FilterChanges,
  type FilterName,
  type Filters,
} from '@cantera/domain/search/editing';
import type { SearchPage, Widening } from '@cantera/domain/search/replies';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../services/query-keys';
import { fetchWidening, searchAccounts } from '../services/search';
import { useDebounced } from './useDebounced';
import { useFilters } from './useFilters';
import { useMe } from './useMe';
import { usePages, type Pages } from './usePages';
import { useShownQuery } from './useShownQuery';

export interface PeopleSearch {
  results: Pages<Card, SearchPage>;
  /** Those that are searched, whose name trails the typing. */
  filters: Filters;
  /** False for the moment that the last filters take to be read from the device. */
  hasFilters: boolean;
  typedName: string;
  onChange: (changes: FilterChanges) => void;
}

export function usePeopleSearch(): PeopleSearch {
  const { filters: typed, setFilters } = useFilters('people', startingSearch(useMe()));
  const filters = changeFilters(typed ?? {}, { q: useDebounced(typed?.q?.trim()) });
  const results = usePages(queryKeys.searchResults(filters), (cursor) => searchAccounts(filters, cursor), {
    enabled: typed !== undefined,
    // The last results stay in view until the next arrive, so that typing does not flash a skeleton.
    placeholderData: keepPreviousData,
  });
  return {
    results,
    filters,
    hasFilters: typed !== undefined,
    typedName: typed?.q ?? '',
    onChange: (changes) => typed && setFilters(changeFilters(typed, changes)),
  };
}

export const useWidening = (target: SearchTarget, filters: Filters): UseQueryResult<Widening<FilterName>> =>
  useShownQuery({
    queryKey: queryKeys.widening(target, filters),
    queryFn: () => fetchWidening(target, filters),
  });
