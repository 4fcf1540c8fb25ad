import type { Unread } from '@cantera/domain/notifications/replies';
import { useQuery } from '@tanstack/react-query';
import { fetchUnread } from '../services/notifications';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';

const NOTHING: Unread = { messages: 0, notifications: 0 };

/** `LiveConnection` keeps it current. */
export function useUnread(): Unread {
  return (
    useQuery({
      queryKey: queryKeys.unread,
      queryFn: fetchUnread,
      refetchOnWindowFocus: 'always',
      ...KEPT_OFFLINE,
    }).data ?? NOTHING
  );
}
