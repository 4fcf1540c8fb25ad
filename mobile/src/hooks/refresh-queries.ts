import type { QueryClient, QueryKey } from '@tanstack/react-query';

const JOINING = { cancelRefetch: false };

/** A request in flight may predate the change, so another follows it. A burst of calls shares that one. */
export function refreshQueries(queries: QueryClient, ...keys: QueryKey[]): void {
  keys.forEach(async (queryKey) => {
    await queries.refetchQueries({ queryKey, fetchStatus: 'fetching' }, JOINING);
    await queries.invalidateQueries({ queryKey }, JOINING);
  });
}
