import type { SearchTarget } from '@cantera/domain/matching/inputs';
import type { FilterChanges, Filters } from '@cantera/domain/search/editing';

export interface FilterProps {
  target: SearchTarget;
  filters: Filters;
  onChange: (changes: FilterChanges) => void;
}
