import type { Notification } from '@cantera/domain/notifications/replies';
import type { NotificationType } from '@cantera/domain/notifications/types';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { keepSocketOpen } from '../services/live-socket';
import { fetchNotifications } from '../services/notifications';
import { outboxOf } from '../services/outbox';
import { refreshQueries } from './refresh-queries';
import { storeMessage, storeReceipt, THREADS_KEY } from './thread-cache';
import { CONVERSATIONS_KEY } from './useConversations';
import { PROFILES_KEY } from './useMe';
import { NOTIFICATIONS_KEY } from './useNotifications';
import { UNREAD_KEY } from './useUnread';

const MADE_STALE_BY: Partial<Record<NotificationType, QueryKey[]>> = {
  application: [['applications'], ['offers'], CONVERSATIONS_KEY],
  status: [['applications'], ['offers']],
  confirmation: [['history'], PROFILES_KEY],
  follow: [PROFILES_KEY],
  mention: [['posts']],
  comment: [['posts']],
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
      refreshQueries(queries, ...(MADE_STALE_BY[notification.type] ?? []));
      notify(notification);
    });
    return keepSocketOpen(
      userId,
      {
        'message.new': (message) => {
          storeMessage(queries, message);
          if (message.senderId !== userId) refreshQueries(queries, UNREAD_KEY);
        },
        'message.edited': (message) => storeMessage(queries, message),
        'message.read': (receipt) => storeReceipt(queries, receipt),
        'notification.new': ({ type }) => {
          refreshQueries(queries, UNREAD_KEY, NOTIFICATIONS_KEY, ...(MADE_STALE_BY[type] ?? []));
          checkNotifications();
        },
      },
      function catchUp() {
        refreshQueries(queries, CONVERSATIONS_KEY, THREADS_KEY, UNREAD_KEY, NOTIFICATIONS_KEY);
        checkNotifications();
      },
    );
  }, [userId, queries]);
}
