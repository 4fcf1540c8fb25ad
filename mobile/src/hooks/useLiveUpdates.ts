import type { Notification } from '@cantera/domain/notifications/replies';
import type { NotificationType } from '@cantera/domain/notifications/types';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { keepSocketOpen } from '../services/live-socket';
import { takeNewNotifications } from '../services/new-notifications';
import { outboxOf } from '../services/outbox';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { storeMessage, storeReceipt } from './thread-cache';
import { settleReads } from './useMarkSeen';
import { useOnline } from './useOnline';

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
  moderation: [queryKeys.me, queryKeys.verification, queryKeys.profiles, queryKeys.posts],
};

/** Gives a function that reports new notifications. What came before its first call is left to the bell. */
function watchNotifications(userId: string, report: (notification: Notification) => void): () => void {
  let hasChecked = false;
  let lastCheck = Promise.resolve();
  let isDue = false;
  async function check(): Promise<void> {
    isDue = false;
    const arrived = await takeNewNotifications(userId);
    // iOS starts the whole app for a background task, and then no one sees the bell.
    if (hasChecked || AppState.currentState === 'background') arrived.forEach(report);
    hasChecked = true;
  }
  return () => {
    if (isDue) return;
    isDue = true;
    lastCheck = lastCheck.then(check).catch(() => undefined);
  };
}

/** Runs the account's socket and outbox, and keeps its cached data in step with the server. */
export function useLiveUpdates(userId: string, onNotification: (notification: Notification) => void): void {
  const queries = useQueryClient();
  const notify = useEffectEvent(onNotification);

  useEffect(() => outboxOf(userId).run((message) => storeMessage(queries, message)), [userId, queries]);

  const online = useOnline();
  useEffect(() => {
    if (online) void settleReads(queries, userId);
  }, [online, userId, queries]);

  useEffect(() => {
    const checkNotifications = watchNotifications(userId, (notification) => {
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
