import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useStartConversation } from '../../hooks/useConversations';
import { useChatTexts } from '../../i18n/chat';
import { Button } from '../ui/Button';

type Props = { userId: string; wordsOnly?: boolean } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'compact' | 'grow'
>;

/** Opens the conversation with an account, starting it if need be. */
export function MessageButton({ userId, wordsOnly, ...look }: Props): ReactElement {
  const t = useChatTexts();
  const navigation = useNavigation();
  const start = useStartConversation();
  const open = (): void =>
    start.mutate(userId, { onSuccess: ({ id }) => navigation.navigate('Thread', { conversationId: id }) });
  return (
    <Button
      grow
      compact
      {...look}
      icon={wordsOnly ? undefined : 'chatbubble-outline'}
      label={t('message')}
      busy={start.isPending}
      onPress={open}
    />
  );
}
