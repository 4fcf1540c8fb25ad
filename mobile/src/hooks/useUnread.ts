import type { Unread } from '@cantera/domain/notifications/replies';
import { useQuery } from '@tanstack/react-query';
import { fetchUnread } from '../services/notifications';
import { KEPT_OFFLINE } from '../services/query-cache';

export const UNREAD_KEY = ['unread'];

const NOTHING: Unread = { messages: 0, notifications: 0 };

/** `LiveConnection` keeps it current. */
export function useUnread(): Unread {
  return useQuery({ queryKey: UNREAD_KEY, queryFn: fetchUnread, ...KEPT_OFFLINE }).data ?? NOTHING;
}
