import type { Notification } from '@cantera/domain/notifications/replies';
import type { NotificationType } from '@cantera/domain/notifications/types';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { keepSocketOpen } from '../services/live-socket';
import { fetchNotifications } from '../services/notifications';
import { outboxOf } from '../services/outbox';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { storeMessage, storeReceipt } from './thread-cache';

const MADE_STALE_BY: Record<NotificationType, QueryKey[]> = {
  view: [],
  message: [],
  application: [queryKeys.applications, queryKeys.offers, queryKeys.conversations],
  status: [queryKeys.applications, queryKeys.offers],
  confirmation: [queryKeys.history, queryKeys.profiles],
  follow: [queryKeys.profiles],
  mention: [queryKeys.posts],
  comment: [queryKeys.posts],
  match: [queryKeys.offerLists, queryKeys.search, queryKeys.savedSearches],
  invitation: [],
};

/** Gives a function that reports the unread notifications listed since its first call, each once. */
function watchNotifications(report: (notification: Notification) => void): () => void {
  let newestId: string | undefined;
  let lastCheck = Promise.resolve();
  let isDue = false;
  async function check(): Promise<void> {
    isDue = false;
    const { items } = await fetchNotifications();
    const seenId = newestId;
    newestId = items[0]?.id ?? '';
    if (seenId !== undefined)
      items
        .filter(({ id, read }) => id > seenId && !read)
        .reverse()
        .forEach(report);
  }
  return () => {
    if (isDue) return;
    isDue = true;
    // After a failure, the next check finds the same ones.
    lastCheck = lastCheck.then(check).catch(() => undefined);
  };
}

/** Runs the account's socket and outbox, and keeps its cached data in step with the server. */
export function useLiveUpdates(userId: string, onNotification: (notification: Notification) => void): void {
  const queries = useQueryClient();
  const notify = useEffectEvent(onNotification);

  useEffect(() => outboxOf(userId).run((message) => storeMessage(queries, message)), [userId, queries]);

  useEffect(() => {
    const checkNotifications = watchNotifications((notification) => {
      refreshQueries(queries, ...MADE_STALE_BY[notification.type]);
      notify(notification);
    });
    return keepSocketOpen(
      userId,
      {
        'message.new': (message) => {
          storeMessage(queries, message);
          if (message.senderId !== userId) refreshQueries(queries, queryKeys.unread);
        },
        'message.edited': (message) => storeMessage(queries, message),
        'message.read': (receipt) => storeReceipt(queries, receipt),
        'notification.new': ({ type }) => {
          refreshQueries(queries, queryKeys.unread, queryKeys.notifications, ...MADE_STALE_BY[type]);
          checkNotifications();
        },
      },
      function catchUp() {
        refreshQueries(
          queries,
          queryKeys.conversations,
          queryKeys.threads,
          queryKeys.unread,
          queryKeys.notifications,
        );
        checkNotifications();
      },
    );
  }, [userId, queries]);
}
