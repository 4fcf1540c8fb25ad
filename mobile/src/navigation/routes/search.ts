import type { Filters } from '@cantera/domain/search/editing';
import { onDemand, type RouteTable } from '../route-table';

export type SearchParams = {
  Search: Filters | undefined;
  OfferSearch: Filters;
  SavedSearches: undefined;
};

export const SEARCH_ROUTES: RouteTable<SearchParams> = {
  Search: onDemand('find', () => import('../../screens/Search/SearchScreen')),
  OfferSearch: onDemand('find-offers', () => import('../../screens/Offers/OffersScreen')),
  SavedSearches: onDemand('saved-searches', () => import('../../screens/Search/SavedSearchesScreen')),
};
