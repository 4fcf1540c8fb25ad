import type { Notification } from '@cantera/domain/notifications/replies';
import { useNotificationTexts } from '../i18n/notifications';
import { dotted } from '../utils/text';

type Texts = ReturnType<typeof useNotificationTexts>;

export function whatHappened({ type, detail }: Notification, t: Texts): string {
  switch (type) {
    case 'status':
      if (detail.news === 'offerClosed' && detail.status === 'rejected') return t('status-closedAndRejected');
      return t(`status-${detail.news ?? detail.status}`);
    case 'confirmation':
      return t(`confirmation-${detail.confirmation}`);
    case 'match':
      if (detail.of === 'people') return t('match-people', { count: detail.count });
      return t('match-offer');
    case 'moderation': {
      const action = t(`moderation-${detail.action}`);
      return detail.reason ? t('withReason', { action, reason: detail.reason }) : action;
    }
    default:
      return t(type);
  }
}

/** The title of a notice that comes from no other account. */
export function sourceOf(
  { type, detail }: Notification,
  t: Texts = useNotificationTexts.outsideScreens,
): string | undefined {
  if (type === 'moderation') return t('moderators');
  return type === 'match' && detail.of === 'people' ? (detail.name ?? t('savedSearch')) : undefined;
}

/** For the system's notifications. The background check words it with no screen open. */
export function notificationText(
  notification: Notification,
  t: Texts = useNotificationTexts.outsideScreens,
): string {
  return dotted(whatHappened(notification, t), notification.offer?.title);
}
