import type { SavedSearch } from '@cantera/domain/matching/replies';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../services/query-keys';
import { fetchSavedSearches, markSearchSeen } from '../services/search';
import { changeListed, usePages, type Pages } from './usePages';

/** They all fit on the first page. */
export const useSavedSearches = (): Pages<SavedSearch> =>
  usePages(queryKeys.savedSearches, fetchSavedSearches);

/** Opens a saved search, the newest first if it has new matches, and starts its count again. */
export function useOpenSavedSearch(): (
  search: Pick<SavedSearch, 'id' | 'target' | 'query' | 'newCount'>,
) => void {
  const navigation = useNavigation();
  const queries = useQueryClient();
  return ({ id, target, query, newCount }) => {
    navigation.navigate(target === 'people' ? 'Search' : 'OfferSearch', {
      ...query,
      ...(newCount > 0 && { sort: 'newest' }),
    });
    markSearchSeen(id).then(
      (seen) =>
        changeListed<SavedSearch>(queries, queryKeys.savedSearches, (searches) =>
          searches.map((search) => (search.id === id ? seen : search)),
        ),
      // The count stays, and the next opening clears it.
      () => undefined,
    );
  };
}
