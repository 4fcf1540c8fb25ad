import type { Scene } from '../scene';
import { MEMBERS, NO_ONE, on, type Entry } from './entry';

const inChat = (input?: object) => (scene: Scene) => ({ id: scene.application.conversationId, input });

export const CHAT_ROUTES: Record<string, Entry> = {
  'GET /conversations': ['club', MEMBERS, 'keeps'],
  'POST /conversations': ['club', MEMBERS, 'hides', ({ player }) => ({ input: { userId: player.id } })],
  'GET /conversations/{id}': ['club', NO_ONE, 'keeps', inChat()],
  'GET /conversations/{id}/messages': ['club', NO_ONE, 'keeps', inChat()],
  'POST /conversations/{id}/messages': ['club', NO_ONE, 'hides', inChat({ body: 'Hola', clientId: 'a' })],
  'POST /conversations/{id}/read': ['club', NO_ONE, 'keeps', inChat()],
  'PATCH /messages/{id}': ['player', NO_ONE, 'hides', on('message', { body: 'Buenas' })],
  'GET /notifications': ['club', MEMBERS, 'omits'],
  'POST /notifications/read': ['club', MEMBERS, 'unrelated'],
  'GET /me/unread': ['club', MEMBERS, 'unrelated'],
  'GET /me/profile-views': ['player', MEMBERS, 'unrelated'],
};
