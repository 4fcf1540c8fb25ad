import type { Card, ProfilePage } from '@cantera/domain/profiles/replies';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fetchFollows, setFollowing, type FollowList } from '../services/network';
import { useErrorToast } from './useErrorMessage';
import { useInstantToggle, type Toggle } from './useInstantToggle';
import { PROFILES_KEY, useMe } from './useMe';
import { usePages, type Pages } from './usePages';
import { POSTS_KEY } from './usePosts';

export const useFollowList = (userId: string, list: FollowList): Pages<Card> =>
  usePages([...POSTS_KEY, list, userId], (cursor) => fetchFollows(userId, list, cursor), { staleTime: 0 });

export function useToggleFollow({ id, username, following }: ProfilePage): Toggle {
  const queries = useQueryClient();
  const me = useMe();
  const toastError = useErrorToast();
  const show = (following: boolean): void =>
    void queries.setQueryData<ProfilePage>(
      [...PROFILES_KEY, username],
      (page) =>
        page && {
          ...page,
          following,
          followerCount: page.followerCount + Number(following) - Number(page.following),
        },
    );
  const { mutate } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `follow ${id}` },
    mutationFn: (next: boolean) => setFollowing(id, next),
    onMutate: show,
    onSuccess: () => {
      void queries.invalidateQueries({ queryKey: POSTS_KEY });
      void queries.invalidateQueries({ queryKey: [...PROFILES_KEY, me.username] });
    },
    onError: (error, next) => {
      show(!next);
      toastError(error);
    },
  });
  return useInstantToggle(following, mutate);
}
