import type { Page } from '@cantera/domain/common/replies';
import {
  hashKey,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useWhileShown } from './useShownQuery';

export type Cursor = string | undefined;
export type Pages<Item, Reply extends Page<Item> = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<Reply>
> & {
  /** Changes with the list's filters. */
  listKey: string;
};

type Options<Reply> = UseInfiniteQueryOptions<Reply, Error, InfiniteData<Reply>, QueryKey, Cursor>;

export function pagesQuery<Reply extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Reply>,
  options?: Partial<Options<Reply>>,
): Options<Reply> {
  return {
    queryKey,
    // A first page restored from the device has null for its cursor.
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: undefined,
    getNextPageParam: (last) => last.nextCursor,
    ...options,
  };
}

/** A list that the API gives as `{items, nextCursor}`, read whenever its screen comes to the front. Show it with `PagedList`. */
export function usePages<Reply extends Page<unknown>>(
  ...query: Parameters<typeof pagesQuery<Reply>>
): Pages<Reply['items'][number], Reply> {
  const options = pagesQuery(...query);
  return {
    ...useInfiniteQuery({ ...options, ...useWhileShown(options) }),
    listKey: hashKey(options.queryKey),
  };
}

/** Changes the items of every cached list under a key, so that a tap shows before the server answers. */
export function changeListed<Item>(
  queries: QueryClient,
  queryKey: QueryKey,
  change: (items: Item[]) => Item[],
): void {
  queries.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) },
  );
}
