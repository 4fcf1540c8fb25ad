import type { Conversation } from '@cantera/domain/chat/replies';
import type { ReactElement } from 'react';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';

// The other side of a conversation, which may be a deleted account.

export function PartnerAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size?: number;
}): ReactElement {
  return <Avatar account={conversation.other ?? { displayName: '' }} size={size} />;
}

export function PartnerName({
  conversation: { other, title },
}: {
  conversation: Conversation;
}): ReactElement {
  return <AccountName account={other ?? { displayName: title, verified: false }} />;
}
