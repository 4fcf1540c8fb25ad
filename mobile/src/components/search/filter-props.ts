import type { FilterChanges } from '@cantera/domain/search/editing';
import type { SearchFilters } from '@cantera/domain/search/filters';

export interface FilterProps {
  filters: SearchFilters;
  onChange: (changes: FilterChanges) => void;
}
