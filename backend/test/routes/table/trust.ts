import { MEMBERS, on, STAFF, type Entry } from './entry';

export const TRUST_ROUTES: Record<string, Entry> = {
  'GET /me/verification': ['player', MEMBERS, 'unrelated'],
  'POST /me/verification': [
    'stranger',
    MEMBERS,
    'unrelated',
    async (scene, caller) => ({
      input: {
        docKey: caller && caller !== scene.moderator ? await scene.documentOf(caller) : 'none',
        licenceNumber: '1',
      },
    }),
  ],
  'POST /reports': [
    'club',
    MEMBERS,
    'keeps',
    ({ player }) => ({ input: { targetType: 'user', targetId: player.id, reason: 'Spam' } }),
  ],
  'GET /staff/verifications': ['moderator', STAFF, 'keeps'],
  'PATCH /staff/verifications/{id}': [
    'moderator',
    STAFF,
    'keeps',
    on('verification', { status: 'approved' }),
  ],
  'POST /staff/badges/{userId}/revoke': ['moderator', STAFF, 'keeps', on('club', { reason: 'Falsa' })],
  'GET /staff/history-alerts': ['moderator', STAFF, 'keeps'],
  'POST /staff/history-alerts/{id}/close': ['moderator', STAFF, 'keeps', on('alert')],
  'GET /staff/reports': ['moderator', STAFF, 'keeps'],
  'PATCH /staff/reports/{id}': ['moderator', STAFF, 'keeps', on('report', { outcome: 'dismissed' })],
  'GET /staff/suspensions': ['moderator', STAFF, 'keeps'],
  'DELETE /staff/suspensions/{userId}': ['moderator', STAFF, 'keeps', on('suspended')],
};
