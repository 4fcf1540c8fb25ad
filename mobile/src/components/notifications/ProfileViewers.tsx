import { PROFILE_VIEW_DAYS } from '@cantera/domain/notifications/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfileViewers } from '../../hooks/useNotifications';
import { useNotificationTexts } from '../../i18n/notifications';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function ProfileViewers(): ReactElement | null {
  const t = useNotificationTexts();
  const count = useProfileViewers();
  if (count === undefined) return null;
  return (
    <Panel style={styles.panel}>
      <Row gap="md">
        <Icon name="eye-outline" size={28} ink="accentText" />
        <Column grow gap="none">
          <Text variant="strong">{t('viewers', { count })}</Text>
          <Text variant="small" ink="muted">
            {t('lastDays', { count: PROFILE_VIEW_DAYS })}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { margin: space.md, marginTop: space.sm } });
