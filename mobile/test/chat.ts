import type { Conversation, Message } from '@cantera/domain/chat/replies';
import type { Notification } from '@cantera/domain/notifications/replies';
import { aCard } from './render';

export const ME = aCard().id;
export const CLUB = aCard({
  id: 'club',
  username: 'cd_inventado',
  displayName: 'CD Inventado',
  accountType: 'club',
});
export const NOON = '2027-01-05T12:00:00.000Z';

export const aConversation = (fields: Partial<Conversation> = {}): Conversation => ({
  id: 'chat',
  title: CLUB.displayName,
  other: CLUB,
  canWrite: true,
  shielded: false,
  offerId: null,
  offer: null,
  unreadCount: 0,
  lastMessage: null,
  lastMessageAt: NOON,
  ...fields,
});

export const aMessage = (sequence: number, body: string, fields: Partial<Message> = {}): Message => ({
  id: `message-${sequence}`,
  conversationId: 'chat',
  senderId: ME,
  sequence,
  clientId: `client-${sequence}`,
  body,
  createdAt: NOON,
  editedAt: null,
  readAt: null,
  ...fields,
});

export const aNotification = (fields: object = {}) =>
  ({
    id: 'n1',
    type: 'view',
    targetId: 'target',
    read: false,
    createdAt: NOON,
    actor: CLUB,
    ...fields,
  }) as Notification;
