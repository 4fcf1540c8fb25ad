import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWatchTexts } from '../../i18n/watchlist';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The start of a club's note, on that person's cards. */
export function PrivateNote({ card: { note } }: { card: Card }): ReactElement | null {
  const t = useWatchTexts();
  if (!note) return null;
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name="lock-closed" size={14} ink="warning" label={t('note')} />
      <Text variant="caption" ink="warning" numberOfLines={2} style={styles.text}>
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flex: 1 } });
