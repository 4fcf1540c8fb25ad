import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../test-server';
import { ACCOUNTS, ANYONE, given, MEMBERS, type Entry } from './entry';

const account = () => {
  const username = `new_${randomUUID().slice(0, 8)}`;
  return {
    email: `${username}@example.com`,
    password: PASSWORD,
    username,
    accountType: 'player',
    country: 'ES',
    sport: 'football',
  };
};

export const ACCOUNTS_ROUTES: Record<string, Entry> = {
  'GET /health': ['player', ANYONE, 'unrelated'],
  'GET /catalog': ['player', ANYONE, 'unrelated'],
  'GET /about': ['player', ANYONE, 'unrelated'],
  'POST /auth/signup': ['player', ANYONE, 'unrelated', () => ({ input: account() })],
  'POST /auth/login': [
    'player',
    ANYONE,
    'unrelated',
    ({ stranger }) => ({ input: { email: stranger.email, password: PASSWORD } }),
  ],
  'POST /auth/recover': [
    'player',
    ANYONE,
    'unrelated',
    async ({ recoverable }) => ({ input: await recoverable() }),
  ],
  'POST /auth/refresh': [
    'player',
    ANYONE,
    'unrelated',
    ({ stranger }) => ({ input: { refreshToken: stranger.refreshToken } }),
  ],
  'POST /auth/delete': [
    'player',
    ANYONE,
    'unrelated',
    async ({ suspendOne }) => ({ input: { email: (await suspendOne()).email, password: PASSWORD } }),
  ],
  'POST /auth/logout': [
    'player',
    ANYONE,
    'unrelated',
    ({ suspended }) => ({ input: { refreshToken: suspended.refreshToken } }),
  ],
  'GET /me': ['player', ACCOUNTS, 'unrelated'],
  'PATCH /me': ['player', MEMBERS, 'unrelated', given({ bio: 'Hola' })],
  'DELETE /me': ['player', ACCOUNTS, 'unrelated', given({ password: PASSWORD })],
  'PUT /me/password': [
    'player',
    ACCOUNTS,
    'unrelated',
    given({ currentPassword: PASSWORD, newPassword: 'otra clave larga' }),
  ],
  'GET /profiles/{username}': ['club', ACCOUNTS, 'hides', ({ player }) => ({ id: player.username })],
  'POST /me/recovery-code': ['player', ACCOUNTS, 'unrelated', given({ password: PASSWORD })],
  'GET /me/share': ['player', MEMBERS, 'unrelated'],
  'POST /me/share': ['player', MEMBERS, 'unrelated'],
  'DELETE /me/share': ['player', MEMBERS, 'unrelated'],
  'GET /me/first-steps': ['player', MEMBERS, 'unrelated'],
  'GET /me/club-matches': ['player', ['stranger'], 'unrelated'],
  'GET /billing/plan': ['player', MEMBERS, 'unrelated'],
  'POST /billing/cancel': ['player', MEMBERS, 'unrelated'],
  'GET /billing/checkout': ['player', MEMBERS, 'unrelated'],
  'POST /billing/receipts': [
    'player',
    MEMBERS,
    'unrelated',
    ({ otherClub }, caller) => ({
      input: { planId: caller === otherClub ? 'gold' : 'pro', receipt: randomUUID() },
    }),
  ],
};
