import type { Conversation } from '@cantera/domain/chat/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/useMe';
import { useChatTexts } from '../../i18n/chat';
import { outboxOf } from '../../services/outbox';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { PartnerAvatar, PartnerName } from './Partner';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const t = useChatTexts();
  const me = useMe();
  const { ago } = useDates();
  const navigation = useNavigation();
  const { id, offer, lastMessage, lastMessageAt, unreadCount } = conversation;
  const unread = unreadCount > 0;
  const hasUnsent = useStore(outboxOf(me.id).queue, (queue) =>
    queue.some(({ conversationId, refusal }) => conversationId === id && refusal),
  );

  function preview(): string {
    if (!lastMessage) return offer ? (offer.title ?? t('fromOffer')) : t('noMessages');
    return lastMessage.senderId === me.id ? t('yours', { body: lastMessage.body }) : lastMessage.body;
  }

  return (
    <ListRow
      unread={unread}
      leading={<PartnerAvatar conversation={conversation} />}
      title={<PartnerName conversation={conversation} />}
      trailing={
        <Column gap="xs" style={styles.trailing}>
          <Text variant="caption" ink={unread ? 'accentText' : 'muted'}>
            {ago(lastMessageAt)}
          </Text>
          <CountBadge count={unreadCount} />
        </Column>
      }
      onPress={() => navigation.navigate('Thread', { conversationId: id })}
    >
      {hasUnsent ? (
        <Row gap="xs">
          <Icon name="alert-circle" size={16} ink="error" />
          <Text variant="small" ink="error">
            {t('hasUnsent')}
          </Text>
        </Row>
      ) : (
        <Text variant="small" ink={unread ? 'text' : 'muted'} numberOfLines={1}>
          {preview()}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', alignSelf: 'flex-start', paddingTop: 4 },
});
