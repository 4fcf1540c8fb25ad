import type { Conversation } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import { api } from './api';

export const fetchConversations = (cursor?: string): Promise<Page<Conversation>> =>
  api.get('/conversations', { cursor });

export const fetchConversation = (id: string): Promise<Conversation> =>
  api.get(`/conversations/${encodeURIComponent(id)}`);

export const startConversation = (userId: string): Promise<Conversation> =>
  api.post('/conversations', { userId });
