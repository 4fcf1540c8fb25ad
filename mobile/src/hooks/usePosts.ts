import { useMutation, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  deletePost,
  fetchAccountPosts,
  fetchFeed,
  fetchPost,
  setLiked,
  type ShownPost,
} from '../services/posts';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { useErrorToast } from './useErrorMessage';
import { useInstantToggle, type Toggle } from './useInstantToggle';
import { changeListed, pagesQuery, usePages, type Pages } from './usePages';
import { useShownQuery } from './useShownQuery';

export const feedQuery = pagesQuery(queryKeys.feed, fetchFeed, KEPT_OFFLINE);

/** The launch has asked for the feed just before its screen opens. */
const JUST_READ_MS = 2000;

export const useFeed = (): Pages<ShownPost> =>
  usePages(queryKeys.feed, fetchFeed, {
    ...KEPT_OFFLINE,
    refetchOnMount: ({ state }) => state.isInvalidated || Date.now() - state.dataUpdatedAt > JUST_READ_MS,
  });

export const useAccountPosts = (userId: string, list: 'posts' | 'highlights'): Pages<ShownPost> =>
  usePages(
    queryKeys.accountPosts(list, userId),
    (cursor) => fetchAccountPosts(userId, list, cursor),
    KEPT_OFFLINE,
  );

export const usePost = (id: string): UseQueryResult<ShownPost> =>
  useShownQuery({ queryKey: queryKeys.post(id), queryFn: () => fetchPost(id) });

/** Lets a post's own screen open at once from a list, and offline too. */
export const rememberPost = (queries: QueryClient, post: ShownPost): void =>
  void queries.setQueryData(queryKeys.post(post.id), post);

export function changeCachedPost(
  queries: QueryClient,
  id: string,
  change: (post: ShownPost) => ShownPost,
): void {
  changeListed<ShownPost>(queries, queryKeys.postLists, (posts) =>
    posts.map((post) => (post.id === id ? change(post) : post)),
  );
  queries.setQueryData<ShownPost>(queryKeys.post(id), (post) => post && change(post));
}

export function useToggleLike({ id, liked }: ShownPost): Toggle {
  const queries = useQueryClient();
  return useInstantToggle(liked, {
    name: `like ${id}`,
    save: (next) => setLiked(id, next),
    remember: (next) =>
      changeCachedPost(queries, id, (post) => ({
        ...post,
        liked: next,
        likeCount: post.likeCount + Number(next) - Number(post.liked),
      })),
  });
}

export function useDeletePost(id: string, onDeleted?: () => void): () => void {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => deletePost(id),
    onSuccess: () => {
      changeListed<ShownPost>(queries, queryKeys.postLists, (posts) =>
        posts.filter((post) => post.id !== id),
      );
      onDeleted?.();
    },
    onError: useErrorToast(),
  }).mutate;
}

/** Turns false when the window ends, even on an open screen. */
export function useEditable({ editableUntil }: ShownPost): boolean {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (editableUntil <= now) return;
    const timer = setTimeout(() => setNow(Date.now()), editableUntil - Date.now());
    return () => clearTimeout(timer);
  }, [editableUntil, now]);
  return now < editableUntil;
}
