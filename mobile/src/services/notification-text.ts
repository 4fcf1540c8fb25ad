import type { Notification } from '@cantera/domain/notifications/replies';
import { useNotificationTexts } from '../i18n/notifications';

type Texts = ReturnType<typeof useNotificationTexts>;

/** What happened, to show under the notification's title. The background check words it with no screen open. */
export function notificationText(
  { type, detail }: Notification,
  t: Texts = useNotificationTexts.outsideScreens,
): string {
  switch (type) {
    case 'status':
      return t(`status-${detail.status}`);
    case 'confirmation':
      return t(`confirmation-${detail.confirmation}`);
    case 'match':
      if (detail.of === 'people') return t('match-people', { count: detail.count });
      return detail.title ? t('match-titled', { title: detail.title }) : t('match-offer');
    default:
      return t(type);
  }
}
