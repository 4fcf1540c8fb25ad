import { checkInput } from '@cantera/domain/input/check';
import type { SearchTarget } from '@cantera/domain/matching/inputs';
import { changeFilters, removing, type Filters } from '@cantera/domain/search/editing';
import { statedFilters } from '@cantera/domain/search/filters';
import { OfferFiltersInput, SearchFiltersInput } from '@cantera/domain/search/inputs';
import { searchFaults } from '@cantera/domain/search/rules';
import { useRoute } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useKeptDraft } from './useKeptDraft';

/** Params are text when they come from a URL, and what the device kept may be of an older release. */
function validFilters(target: SearchTarget, raw: object): Filters {
  const { input, faults } = checkInput<object>(
    target === 'people' ? SearchFiltersInput : OfferFiltersInput,
    raw,
  );
  const filters = statedFilters<Filters>({
    ...input,
    ...Object.fromEntries(Object.keys(faults).map((name) => [name, null])),
  });
  // A search of offers can leave its centre to the device.
  if (target === 'offers' && filters.radiusKm) return filters;
  const { lat, lng } = searchFaults(filters);
  return lat || lng || !filters.radiusKm ? changeFilters(filters, removing('radius')) : filters;
}

interface ScreenFilters {
  /** Undefined for the moment that the device takes to be read. */
  filters: Filters | undefined;
  setFilters: (filters: Filters) => void;
}

/**
 * A screen opened with params shows that one search, and remembers nothing. Otherwise it shows the account's last
 * filters, or `start`. A profile that changes `start`, such as by moving, starts afresh.
 */
export function useFilters(target: SearchTarget, start: Filters): ScreenFilters {
  const { params } = useRoute();
  const kept = useKeptDraft<{ start: string; filters: Filters }>(`filters.${target}`);
  const origin = hashKey([params ?? start]);
  const [changed, setChanged] = useState<{ origin: string; filters: Filters }>();

  function first(): Filters | undefined {
    if (params) return validFilters(target, params);
    if (!kept) return undefined;
    return kept.found?.start === origin ? validFilters(target, kept.found.filters) : start;
  }
  return {
    filters: changed?.origin === origin ? changed.filters : first(),
    setFilters: (filters) => {
      setChanged({ origin, filters });
      if (!params) kept?.keep({ start: origin, filters: { ...filters, q: undefined } });
    },
  };
}
