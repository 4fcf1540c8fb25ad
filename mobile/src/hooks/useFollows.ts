import type { Card, OpenedProfile } from '@cantera/domain/profiles/replies';
import { useQueryClient } from '@tanstack/react-query';
import { fetchFollows, setFollowing, type FollowList } from '../services/network';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { useInstantToggle, type Toggle } from './useInstantToggle';
import { useMe } from './useMe';
import { usePages, type Pages } from './usePages';

export const useFollowList = (userId: string, list: FollowList): Pages<Card> =>
  usePages(queryKeys.follows(list, userId), (cursor) => fetchFollows(userId, list, cursor));

function withFollowing(page: OpenedProfile, following: boolean): OpenedProfile {
  if (page.restricted) return { ...page, following };
  const followerCount = page.followerCount + Number(following) - Number(page.following);
  return { ...page, following, followerCount };
}

export function useToggleFollow({ id, username, following }: OpenedProfile): Toggle {
  const queries = useQueryClient();
  const me = useMe();
  return useInstantToggle(following, {
    name: `follow ${id}`,
    save: (next) => setFollowing(id, next),
    remember: (next) =>
      void queries.setQueryData<OpenedProfile>(
        queryKeys.profile(username),
        (page) => page && withFollowing(page, next),
      ),
    onSaved: () => refreshQueries(queries, queryKeys.posts, queryKeys.profile(me.username)),
  });
}
