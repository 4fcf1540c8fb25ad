import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useInFront } from './useInFront';

/**
 * Options that read a query each time its screen comes to the front, and never while it is out of sight:
 * reading some things marks them as seen.
 */
export function useWhileShown({ queryKey, enabled }: { queryKey: QueryKey; enabled?: unknown }): {
  enabled: boolean;
  staleTime: 0;
} {
  const queries = useQueryClient();
  const inFront = useInFront();
  const hash = hashKey(queryKey);
  useEffect(() => {
    if (!inFront) return undefined;
    // A request that waits for a connection would go out later. Another screen may take the query over first.
    return () =>
      queueMicrotask(() => {
        const query = queries.getQueryCache().get(hash);
        if (query && !query.isActive()) void query.cancel({ revert: true });
      });
  }, [queries, inFront, hash]);
  return { enabled: inFront && enabled !== false, staleTime: 0 };
}

/** `useQuery` for what a screen shows. Lists use `usePages`, which behaves the same. */
export function useShownQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> {
  return useQuery({ ...options, ...useWhileShown(options) });
}
