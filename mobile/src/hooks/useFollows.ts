import type { Card, ProfilePage } from '@cantera/domain/profiles/replies';
import { useQueryClient } from '@tanstack/react-query';
import { fetchFollows, setFollowing, type FollowList } from '../services/network';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { useInstantToggle, type Toggle } from './useInstantToggle';
import { useMe } from './useMe';
import { usePages, type Pages } from './usePages';

export const useFollowList = (userId: string, list: FollowList): Pages<Card> =>
  usePages(queryKeys.follows(list, userId), (cursor) => fetchFollows(userId, list, cursor), { staleTime: 0 });

export function useToggleFollow({ id, username, following }: ProfilePage): Toggle {
  const queries = useQueryClient();
  const me = useMe();
  return useInstantToggle(following, {
    name: `follow ${id}`,
    save: (next) => setFollowing(id, next),
    remember: (next) =>
      void queries.setQueryData<ProfilePage>(
        queryKeys.profile(username),
        (page) =>
          page && {
            ...page,
            following: next,
            followerCount: page.followerCount + Number(next) - Number(page.following),
          },
      ),
    onSaved: () => refreshQueries(queries, queryKeys.posts, queryKeys.profile(me.username)),
  });
}
