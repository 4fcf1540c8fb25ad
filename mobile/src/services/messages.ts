import type { ClientEvents } from '@cantera/domain/chat/events';
import type { EditEvent, ReadEvent, SendEvent } from '@cantera/domain/chat/inputs';
import type { Message, ReadReceipt } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import type { AxiosRequestConfig } from 'axios';
import { api } from './api';
import { askOverSocket } from './live-socket';
import { activeClient } from './session';

/**
 * Tries the socket, then the route, which renews the token and reports a refusal or a lost connection.
 * Each of these requests is safe to repeat.
 */
async function ask<Name extends keyof ClientEvents>(
  name: Name,
  event: ClientEvents[Name]['input'],
  route: AxiosRequestConfig,
): Promise<ClientEvents[Name]['reply']> {
  // Taken before any wait, so that a switch of account cannot change who is speaking.
  const { userId, http } = activeClient();
  return (await askOverSocket(userId, name, event)) ?? (await http.request(route)).data;
}

export const fetchMessages = (conversationId: string, cursor?: string): Promise<Page<Message>> =>
  api.get(`/conversations/${encodeURIComponent(conversationId)}/messages`, { cursor });

export function sendMessage(event: SendEvent): Promise<Message> {
  const { conversationId, ...data } = event;
  return ask('message.send', event, {
    method: 'post',
    url: `/conversations/${conversationId}/messages`,
    data,
  });
}

export function editMessage(event: EditEvent): Promise<Message> {
  const { messageId, ...data } = event;
  return ask('message.edit', event, { method: 'patch', url: `/messages/${messageId}`, data });
}

export function markMessagesRead(event: ReadEvent): Promise<ReadReceipt> {
  const { conversationId, ...data } = event;
  return ask('message.read', event, { method: 'post', url: `/conversations/${conversationId}/read`, data });
}
