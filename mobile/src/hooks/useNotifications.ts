import type { Notification } from '@cantera/domain/notifications/replies';
import { useNavigation } from '@react-navigation/native';
import { useNotificationTexts } from '../i18n/notifications';
import { notificationText } from '../services/notification-text';
import { fetchNotifications, fetchProfileViews } from '../services/notifications';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { useMarkSeen } from './useMarkSeen';
import { usePages, type Pages } from './usePages';
import { useOpenSavedSearch } from './useSavedSearches';
import { useShownQuery } from './useShownQuery';

/** Showing the list marks it read. Its rows keep their unread look until it is next fetched. */
export function useNotifications(): Pages<Notification> {
  const query = usePages(queryKeys.notificationList, fetchNotifications, KEPT_OFFLINE);
  const newest = query.data?.pages[0]?.items[0];
  useMarkSeen(newest && { upToId: newest.id });
  return query;
}

export function useProfileViewers(): number | undefined {
  return useShownQuery({ queryKey: queryKeys.profileViewers, queryFn: fetchProfileViews }).data?.viewers;
}

/** What happened, to show under the name of whoever did it. */
export function useNotificationText(): (notification: Notification) => string {
  const t = useNotificationTexts();
  return (notification) => notificationText(notification, t);
}

export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const openSearch = useOpenSavedSearch();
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
        return detail.of === 'people'
          ? openSearch({ id: targetId, target: 'people', query: detail.query, newCount: detail.count })
          : navigation.navigate('OfferCard', { offerId: targetId });
      case 'invitation':
        return navigation.navigate('OfferCard', { offerId: targetId });
      case 'confirmation':
        return navigation.navigate(detail.confirmation === 'pending' ? 'ConfirmationQueue' : 'HistoryEditor');
      case 'moderation':
        return detail.action.endsWith('_removed')
          ? navigation.navigate('Legal', { page: 'terms' })
          : navigation.navigate('Verification');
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
