import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnread } from '../../hooks/useUnread';
import { useNotificationTexts } from '../../i18n/notifications';
import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactElement {
  const t = useNotificationTexts();
  const navigation = useNavigation();
  const { notifications } = useUnread();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      count={notifications}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
