import type { Conversation, Message } from '@cantera/domain/chat/replies';
import { useState, type ReactElement } from 'react';
import { MessageBar } from '../../components/chat/MessageBar';
import { MessageEditor } from '../../components/chat/MessageEditor';
import { MessageList } from '../../components/chat/MessageList';
import { ThreadMenu, ThreadTitle } from '../../components/chat/ThreadHeader';
import { ThreadOffers } from '../../components/chat/ThreadOffers';
import { Screen } from '../../components/layout/Screen';
import { ShieldedChatNotice } from '../../components/shield/ShieldNotices';
import { Loaded, showableData } from '../../components/ui/Loaded';
import { MenuSheet } from '../../components/ui/MenuButton';
import { Notice } from '../../components/ui/Notice';
import { useConversation } from '../../hooks/useConversations';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import { useChatTexts } from '../../i18n/chat';
import { useCommonTexts } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/types';
import { outboxOf } from '../../services/outbox';

function Thread({ conversation }: { conversation: Conversation }): ReactElement {
  const t = useChatTexts();
  const common = useCommonTexts();
  const me = useMe();
  const showError = useErrorToast();
  const [draft, setDraft] = useState('');
  const [held, setHeld] = useState<Message>();
  const [editing, setEditing] = useState<Message>();
  const { id, other, canWrite, shielded } = conversation;
  useLeaveGuard(canWrite && draft.trim() !== '');

  function send(body: string): void {
    setDraft('');
    outboxOf(me.id).add(id, body).catch(showError);
  }

  function footer(): ReactElement {
    if (shielded) return <ShieldedChatNotice />;
    if (!canWrite) return <Notice message={t('closed')} />;
    if (editing)
      return <MessageEditor key={editing.id} message={editing} onClose={() => setEditing(undefined)} />;
    return (
      <MessageBar
        text={draft}
        onChange={setDraft}
        onSubmit={send}
        action={{ icon: 'send', label: t('send') }}
      />
    );
  }

  return (
    <Screen
      title={<ThreadTitle conversation={conversation} />}
      actions={other && <ThreadMenu conversationId={conversation.id} other={other} />}
      footer={footer()}
    >
      <ThreadOffers conversation={conversation} />
      <MessageList conversationId={id} canWrite={canWrite} onHold={setHeld} />
      {held && (
        <MenuSheet
          title={t('message')}
          actions={[{ label: common('edit'), icon: 'pencil', onPress: () => setEditing(held) }]}
          onClose={() => setHeld(undefined)}
        />
      )}
    </Screen>
  );
}

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const common = useCommonTexts();
  const query = useConversation(route.params.conversationId);
  const conversation = showableData(query);
  if (conversation) return <Thread conversation={conversation} />;
  return (
    <Screen title={common('chatsTab')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
