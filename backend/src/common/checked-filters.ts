import { statedFilters, type CommonFilters } from '@cantera/domain/search/filters';
import { searchFaults } from '@cantera/domain/search/rules';
import { refuseFaults } from './problem';

/** The filters that a parsed query states, of people or of offers. Answers 400 if they do not go together. */
export function checkedFilters<Filters extends CommonFilters>(
  fields: Parameters<typeof statedFilters<Filters>>[0],
): Filters {
  const filters = statedFilters<Filters>(fields);
  refuseFaults(searchFaults(filters));
  return filters;
}
