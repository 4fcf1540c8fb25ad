import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useConversations } from '../../hooks/useConversations';
import { useMe } from '../../hooks/useMe';
import { useChatTexts } from '../../i18n/chat';
import { useCommonTexts } from '../../i18n/common';

export default function ChatsScreen(): ReactElement {
  const t = useChatTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const isClub = useMe().accountType === 'club';
  const query = useConversations();
  const action = {
    label: common(isClub ? 'search' : 'offersTab'),
    onPress: () => navigation.navigate('Tabs', { screen: isClub ? 'SearchTab' : 'Offers' }),
  };
  return (
    <Screen title={common('chatsTab')} actions={<NotificationBell />}>
      <PagedList
        query={query}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          <NothingHere
            icon="chatbubbles-outline"
            title={t('emptyTitle')}
            hint={t(isClub ? 'emptyClubHint' : 'emptyHint')}
            action={action}
          />
        }
      />
    </Screen>
  );
}
