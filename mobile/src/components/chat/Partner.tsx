import type { Conversation } from '@cantera/domain/chat/replies';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../theme';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';

// The other side of a conversation, which may be a deleted account.

export function PartnerAvatar({
  conversation,
  size = 48,
}: {
  conversation: Conversation;
  size?: number;
}): ReactElement {
  if (conversation.other) return <Avatar account={conversation.other} size={size} />;
  return (
    <View style={[styles.nobody, { width: size, height: size }]}>
      <Icon name="person-outline" size={size / 2} ink="muted" />
    </View>
  );
}

export function PartnerName({
  conversation: { other, title },
}: {
  conversation: Conversation;
}): ReactElement {
  return <AccountName account={other ?? { displayName: title, verified: false }} />;
}

const styles = StyleSheet.create({
  nobody: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.tile,
  },
});
