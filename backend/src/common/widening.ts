import { filtersInUse } from '@cantera/domain/search/definitions';
import { MOST_COUNTED } from '@cantera/domain/search/filters';
import type { Widening } from '@cantera/domain/search/replies';
import { setImmediate } from 'node:timers/promises';

/** Of filters that tie, the last in the list wins: it is the finer point, and the sport is given up last. */
export async function widest<Name extends string, Filters>(
  definitions: Record<Name, { fields: (keyof Filters)[] }>,
  filters: Filters,
  countOf: (wider: Filters) => Promise<number>,
): Promise<Widening<Name>> {
  let best: Widening<Name> = { filter: null, count: 0 };
  for (const filter of filtersInUse(definitions, filters).reverse()) {
    const removed = definitions[filter].fields.map((field) => [field, undefined] as const);
    const count = await countOf({ ...filters, ...Object.fromEntries(removed) });
    if (count > best.count) best = { filter, count };
    if (count >= MOST_COUNTED) break;
    await setImmediate();
  }
  return best;
}
