import type { Page } from '@cantera/domain/common/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { api } from './api';

export const searchAccounts = (filters: SearchFilters, cursor?: string): Promise<Page<Card>> =>
  api.get('/search', { ...filters, cursor });
