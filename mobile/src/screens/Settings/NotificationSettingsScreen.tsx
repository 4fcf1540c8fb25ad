import { MUTABLE_NOTIFICATION_TYPES } from '@cantera/domain/notifications/types';
import type { ReactElement } from 'react';
import { SwitchField } from '../../components/form/SwitchField';
import { Screen } from '../../components/layout/Screen';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useMe } from '../../hooks/useMe';
import { useMutedNotifications } from '../../hooks/useMutedNotifications';
import { useSettingsTexts } from '../../i18n/settings';

export default function NotificationSettingsScreen(): ReactElement {
  const t = useSettingsTexts();
  const isClub = useMe().accountType === 'club';
  const [muted, toggle] = useMutedNotifications();
  return (
    <Screen scroll title={t('notifications')}>
      <Text variant="small" ink="muted">
        {t('notificationsHint')}
      </Text>
      <Panel gap="sm">
        {MUTABLE_NOTIFICATION_TYPES.filter((type) => type !== (isClub ? 'invitation' : 'application')).map(
          (type) => (
            <SwitchField
              key={type}
              label={t(type)}
              value={!muted.includes(type)}
              onChange={(on) => toggle(type, on)}
            />
          ),
        )}
      </Panel>
    </Screen>
  );
}
