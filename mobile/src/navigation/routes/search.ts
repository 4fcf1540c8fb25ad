import type { SearchFilters } from '@cantera/domain/search/filters';
import { onDemand, type RouteTable } from '../route-table';

export type SearchParams = {
  Search: SearchFilters | undefined;
};

export const SEARCH_ROUTES: RouteTable<SearchParams> = {
  Search: onDemand('find', () => import('../../screens/Search/SearchScreen')),
};
