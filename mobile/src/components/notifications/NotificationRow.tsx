import type { Notification } from '@cantera/domain/notifications/replies';
import type { NotificationType } from '@cantera/domain/notifications/types';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useOpenNotification } from '../../hooks/useNotifications';
import { useOfferWording } from '../../hooks/useOfferWording';
import { useNotificationTexts } from '../../i18n/notifications';
import { sourceOf, whatHappened } from '../../services/notification-text';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const ICONS: Record<NotificationType, IconName> = {
  view: 'eye-outline',
  follow: 'person-add-outline',
  mention: 'at',
  comment: 'chatbox-outline',
  application: 'document-text-outline',
  status: 'clipboard-outline',
  message: 'chatbubbles-outline',
  confirmation: 'ribbon-outline',
  match: 'flash-outline',
  invitation: 'megaphone-outline',
  moderation: 'shield-checkmark-outline',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const t = useNotificationTexts();
  const { ago } = useDates();
  const wording = useOfferWording();
  const open = useOpenNotification();
  const { actor, type, offer, read, createdAt } = notification;
  const source = sourceOf(notification, t);
  return (
    <ListRow
      unread={!read}
      leading={<Avatar account={source ? { displayName: 'Cantera', accountType: 'club' } : actor} />}
      title={source ?? <AccountName account={actor} />}
      trailing={
        <Icon name={ICONS[type]} ink={read ? 'muted' : 'accentText'} label={read ? undefined : t('unread')} />
      }
      onPress={() => open(notification)}
    >
      <Text variant="small">{whatHappened(notification, t)}</Text>
      {offer && (
        <Text variant="label" numberOfLines={1}>
          {wording.title(offer)}
        </Text>
      )}
      <Text variant="caption" ink="muted">
        {ago(createdAt)}
      </Text>
    </ListRow>
  );
}
