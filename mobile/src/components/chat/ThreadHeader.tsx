import type { ChatPartner, Conversation } from '@cantera/domain/chat/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBlockAccount } from '../../hooks/useBlockAccount';
import { useChatTexts } from '../../i18n/chat';
import { space } from '../../theme';
import { MenuButton } from '../ui/MenuButton';
import { Touchable } from '../ui/Touchable';
import { Row } from '../ui/Layout';
import { PartnerAvatar, PartnerName } from './Partner';

export function ThreadTitle({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const { other, canWrite, shielded } = conversation;
  const title = (
    <Row>
      <PartnerAvatar conversation={conversation} size={40} />
      <PartnerName conversation={conversation} />
    </Row>
  );
  if (!other || !(canWrite || shielded)) return title;
  return (
    <Touchable
      role="link"
      style={styles.title}
      onPress={() => navigation.navigate('Profile', { username: other.username })}
    >
      {title}
    </Touchable>
  );
}

export function ThreadMenu({
  conversationId,
  other,
}: {
  conversationId: string;
  other: ChatPartner;
}): ReactElement {
  const t = useChatTexts();
  const navigation = useNavigation();
  const blockAccount = useBlockAccount();
  const report = (): void =>
    navigation.navigate('Report', { targetType: 'user', targetId: other.id, conversationId });
  return (
    <MenuButton
      title={other.displayName}
      actions={[
        { label: t('report'), icon: 'flag-outline', onPress: report },
        { label: t('block'), icon: 'ban-outline', destructive: true, onPress: () => blockAccount(other) },
      ]}
    />
  );
}

const styles = StyleSheet.create({ title: { justifyContent: 'center', paddingRight: space.sm } });
