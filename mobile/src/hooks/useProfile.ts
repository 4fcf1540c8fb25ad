import type { OpenedProfile } from '@cantera/domain/profiles/replies';
import { type UseQueryResult } from '@tanstack/react-query';
import { openProfile } from '../services/profiles';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { meQuery, useMe } from './useMe';
import { useShownQuery } from './useShownQuery';

/** Fetching records a view and may spend an open, so it happens only while the screen is in front. */
export function useProfile(username: string): UseQueryResult<OpenedProfile> {
  const { accountType, usage } = useMe();
  const metered = accountType === 'club' && usage.openLimit !== null;
  return useShownQuery({
    ...KEPT_OFFLINE,
    queryKey: queryKeys.profile(username),
    queryFn: async ({ client }) => {
      const profile = await openProfile(username);
      if (metered) void client.invalidateQueries(meQuery);
      return profile;
    },
  });
}
