import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { ProfileViewers } from '../../components/notifications/ProfileViewers';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useNotifications } from '../../hooks/useNotifications';
import { useNotificationTexts } from '../../i18n/notifications';

export default function NotificationsScreen(): ReactElement {
  const t = useNotificationTexts();
  const query = useNotifications();
  return (
    <Screen title={t('title')}>
      <PagedList
        query={query}
        header={<ProfileViewers />}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<NothingHere icon="notifications-outline" title={t('emptyTitle')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
