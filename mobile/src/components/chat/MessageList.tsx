import type { Message } from '@cantera/domain/chat/replies';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/useMe';
import { useThread } from '../../hooks/useThread';
import { useChatTexts } from '../../i18n/chat';
import { useCommonTexts } from '../../i18n/common';
import type { QueuedMessage } from '../../services/outbox';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { NothingHere } from '../ui/NothingHere';
import { Loaded } from '../ui/Loaded';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MessageBubble, QueuedBubble } from './Bubble';

/** Less than the height of the shortest bubble. */
const NEWEST_IN_VIEW_WITHIN = 40;

type Line = Message | QueuedMessage;

interface Props {
  conversationId: string;
  canWrite: boolean;
  /** Called with an own unread message. */
  onHold: (message: Message) => void;
}

export function MessageList({ conversationId, canWrite, onHold }: Props): ReactElement {
  const t = useChatTexts();
  const common = useCommonTexts();
  const me = useMe();
  const { day } = useDates();
  const [isAtNewest, setAtNewest] = useState(true);
  const { query, messages, queued } = useThread(conversationId, isAtNewest);
  const lines: Line[] = [...queued, ...messages];

  const list = useRef<FlatList<Line>>(null);
  const justWritten = queued[0]?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  if (lines.length === 0) {
    return (
      <Loaded query={query}>
        {() => (
          <NothingHere
            icon="chatbubbles-outline"
            title={t('noMessages')}
            hint={canWrite ? t('noMessagesHint') : undefined}
          />
        )}
      </Loaded>
    );
  }

  function renderLine({ item, index }: { item: Line; index: number }): ReactElement {
    if (!('sequence' in item)) return <QueuedBubble message={item} />;
    const earlier = messages[index - queued.length + 1];
    const editable = canWrite && item.senderId === me.id && !item.readAt;
    return (
      <View>
        {(!earlier || day(earlier.createdAt) !== day(item.createdAt)) && (
          <Text variant="tag" ink="muted" centered style={styles.day}>
            {day(item.createdAt)}
          </Text>
        )}
        <MessageBubble message={item} onHold={editable ? () => onHold(item) : undefined} />
      </View>
    );
  }

  const fetchOlder = (): void => void (query.hasNextPage && query.fetchNextPage());
  return (
    <FlatList
      inverted
      ref={list}
      tabIndex={0}
      data={lines}
      keyExtractor={(line) => ('sequence' in line ? line.id : line.clientId)}
      renderItem={renderLine}
      // Asking for a page would cancel a refetch, which may be bringing new messages.
      onEndReached={query.isFetching || query.isFetchNextPageError ? undefined : fetchOlder}
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Button variant="ghost" label={common('retry')} onPress={fetchOlder} />
        ) : query.isFetchingNextPage ? (
          <Skeleton rows={1} />
        ) : null
      }
      onScroll={({ nativeEvent }) => setAtNewest(nativeEvent.contentOffset.y < NEWEST_IN_VIEW_WITHIN)}
      scrollEventThrottle={50}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: 12 },
  day: { paddingTop: space.md, paddingBottom: space.xs },
});
