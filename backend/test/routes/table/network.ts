import { ACCOUNTS, MEMBERS, NO_ONE, on, type Entry } from './entry';

export const NETWORK_ROUTES: Record<string, Entry> = {
  'PUT /follows/{userId}': ['club', MEMBERS, 'hides', on('player')],
  'DELETE /follows/{userId}': ['club', MEMBERS, 'hides', on('player')],
  'GET /accounts/{userId}/followers': ['player', ACCOUNTS, 'omits', on('stranger')],
  'GET /accounts/{userId}/following': ['player', ACCOUNTS, 'omits', on('stranger')],
  'GET /blocks': ['player', MEMBERS, 'keeps'],
  'PUT /blocks/{userId}': ['club', MEMBERS, 'keeps', on('player')],
  'DELETE /blocks/{userId}': ['club', MEMBERS, 'keeps', on('player')],
  'GET /feed': ['club', MEMBERS, 'omits'],
  'GET /accounts/{userId}/posts': ['club', ACCOUNTS, 'hides', on('player')],
  'GET /accounts/{userId}/highlights': ['club', ACCOUNTS, 'hides', on('player')],
  'POST /posts': [
    'club',
    MEMBERS,
    'omits',
    ({ player }) => ({ input: { text: `Hola, @${player.username}` } }),
  ],
  'GET /posts/{id}': ['club', ACCOUNTS, 'hides', on('post')],
  'PATCH /posts/{id}': ['player', NO_ONE, 'unrelated', on('post', { text: 'Corregido' })],
  'DELETE /posts/{id}': ['player', NO_ONE, 'unrelated', on('post')],
  'PUT /posts/{id}/like': ['club', MEMBERS, 'hides', on('post')],
  'DELETE /posts/{id}/like': ['club', MEMBERS, 'hides', on('post')],
  'GET /posts/{id}/comments': ['club', ACCOUNTS, 'omits', on('publicPost')],
  'POST /posts/{id}/comments': ['club', MEMBERS, 'hides', on('post', { text: 'Bien' })],
  'DELETE /comments/{id}': ['player', NO_ONE, 'unrelated', on('comment')],
};
