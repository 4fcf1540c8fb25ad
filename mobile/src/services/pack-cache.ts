import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read a stored value over 2 MB, and a browser gives a site about 5 MB in all. */
export const MAX_PACKED_LENGTH = 600_000;
const PAGES_KEPT = 3;

type StoredQuery = DehydratedState['queries'][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

function slim({ state, ...query }: StoredQuery): StoredQuery {
  const data = isPaged(state.data)
    ? { pages: state.data.pages.slice(0, PAGES_KEPT), pageParams: state.data.pageParams.slice(0, PAGES_KEPT) }
    : state.data;
  // A failed request's error holds its access token.
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** The account and its main lists have the shortest keys. Single profiles and threads follow, newest first. */
const byWorth = (a: StoredQuery, b: StoredQuery): number =>
  a.queryKey.length - b.queryKey.length || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Writes out as much of the cache as a device can be trusted to read back. */
export function packCache(cache: PersistedClient): string {
  let room = MAX_PACKED_LENGTH;
  const queries: StoredQuery[] = [];
  for (const query of cache.clientState.queries.map(slim).sort(byWorth)) {
    const { length } = JSON.stringify(query);
    if (length > room) continue;
    room -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}
