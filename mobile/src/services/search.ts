import type { Page } from '@cantera/domain/common/replies';
import type { SavedSearchInput, SearchTarget } from '@cantera/domain/matching/inputs';
import type { SavedSearch } from '@cantera/domain/matching/replies';
import type { FilterName, Filters } from '@cantera/domain/search/editing';
import type { SearchPage, Widening } from '@cantera/domain/search/replies';
import { api } from './api';

export const searchAccounts = (filters: Filters, cursor?: string): Promise<SearchPage> =>
  api.get('/search', { ...filters, cursor });

export const fetchWidening = (target: SearchTarget, filters: Filters): Promise<Widening<FilterName>> =>
  api.get(target === 'people' ? '/search/widening' : '/offers/widening', filters);

const savedPath = (id: string): string => `/me/searches/${encodeURIComponent(id)}`;

export const fetchSavedSearches = (): Promise<Page<SavedSearch>> => api.get('/me/searches');

export const saveSearch = (input: SavedSearchInput): Promise<SavedSearch> =>
  api.create('/me/searches', input);

export const markSearchSeen = (id: string): Promise<SavedSearch> => api.post(`${savedPath(id)}/seen`);

export const deleteSearch = (id: string): Promise<void> => api.delete(savedPath(id));
