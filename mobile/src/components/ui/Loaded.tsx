import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isRefusal } from '../../services/refusal';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';
import { StaleNotice } from './StaleNotice';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isPlaceholderData'> & {
  refetch: () => unknown;
};

/**
 * Cached data outlives a network failure, but not a refusal: the thing may since have been hidden.
 * The last filters' results stand in only while the next are on their way.
 */
export const showableData = <Data,>({
  data,
  error,
  isPaused,
  isPlaceholderData,
}: Query<Data>): Data | undefined => (isRefusal(error) || (isPlaceholderData && isPaused) ? undefined : data);

/** Draws a query's loading, offline, error and stale states, and its data through `children`. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data> & Pick<UseQueryResult, 'isRefetchError'>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const data = showableData(query);
  if (data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}

export function NotLoaded({ query, rows }: { query: Query<unknown>; rows?: number }): ReactNode {
  if (query.error || query.isPaused)
    return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
  return <Skeleton rows={rows} />;
}
