import type { Notification } from '@cantera/domain/notifications/replies';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNotificationTexts } from '../i18n/notifications';
import { notificationText } from '../services/notification-text';
import { fetchNotifications, fetchProfileViews, markNotificationsRead } from '../services/notifications';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { useInFront } from './useInFront';
import { usePages, type Pages } from './usePages';

/** Showing the list marks it read. Its rows keep their unread look until it is next fetched. */
export function useNotifications(): Pages<Notification> {
  const queries = useQueryClient();
  const query = usePages(queryKeys.notificationList, fetchNotifications, { staleTime: 0 });
  const inFront = useInFront();
  const newestId = query.data?.pages[0]?.items[0]?.id;
  const { mutate } = useMutation({
    mutationFn: markNotificationsRead,
    retry: 2,
    onSuccess: () => refreshQueries(queries, queryKeys.unread),
  });
  useEffect(() => {
    if (inFront && newestId) mutate(newestId);
  }, [inFront, newestId, mutate]);
  return query;
}

export function useProfileViewers(): number | undefined {
  return useQuery({ queryKey: queryKeys.profileViewers, queryFn: fetchProfileViews, staleTime: 0 }).data
    ?.viewers;
}

/** What happened, to show under the name of whoever did it. */
export function useNotificationText(): (notification: Notification) => string {
  const t = useNotificationTexts();
  return (notification) => notificationText(notification, t);
}

export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  return ({ type, targetId, detail, actor, applicationStatus }): void => {
    switch (type) {
      case 'view':
      case 'follow':
        return navigation.navigate('Profile', { username: actor.username });
      case 'mention':
      case 'comment':
        return navigation.navigate('PostDetail', { postId: targetId });
      case 'message':
        return navigation.navigate('Thread', { conversationId: targetId });
      case 'match':
      case 'invitation':
        return navigation.navigate('OfferCard', { offerId: targetId });
      case 'confirmation':
        return navigation.navigate(detail.confirmation === 'pending' ? 'ConfirmationQueue' : 'HistoryEditor');
      case 'application':
      case 'status':
        return actor.accountType === 'club'
          ? navigation.navigate('MyApplications', { offerId: detail.offerId })
          : navigation.navigate('OfferApplications', { offerId: detail.offerId, status: applicationStatus });
      default:
        return type satisfies never;
    }
  };
}
