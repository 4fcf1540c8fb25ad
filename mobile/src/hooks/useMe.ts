import type { ProfileChanges } from '@cantera/domain/profiles/inputs';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { changeProfile, fetchMe } from '../services/profiles';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';

export const meQuery = queryOptions({ queryKey: queryKeys.me, queryFn: fetchMe, ...KEPT_OFFLINE });

export const MeContext = createContext<OwnProfile | undefined>(undefined);

/** The signed-in account, which has loaded before any of its screens is shown. */
export function useMe(): OwnProfile {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in account');
  return me;
}

export function useChangeProfile(): (changes: ProfileChanges) => Promise<OwnProfile> {
  const queries = useQueryClient();
  return async (changes) => {
    const me = await changeProfile(changes);
    await queries.cancelQueries(meQuery);
    queries.setQueryData(meQuery.queryKey, me);
    void queries.invalidateQueries({ queryKey: queryKeys.profile(me.username) });
    return me;
  };
}
