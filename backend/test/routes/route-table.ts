import { randomUUID } from 'node:crypto';
import { trialFields } from '../offers';
import { saveSearch } from '../matches';
import { PASSWORD, type Actor, type TestServer } from '../test-server';
import { offerFields, type Scene } from './scene';

export const OUTSIDERS = ['visitor', 'stranger', 'otherClub', 'moderator'] as const;
type Outsider = (typeof OUTSIDERS)[number];

const ANYONE: Outsider[] = [...OUTSIDERS];
const ACCOUNTS: Outsider[] = ['stranger', 'otherClub', 'moderator'];
const MEMBERS: Outsider[] = ['stranger', 'otherClub'];
const STAFF: Outsider[] = ['moderator'];
const NO_ONE: Outsider[] = [];

/**
 * What a block between the scene's player and club does to the route:
 * `hides` answers 404, `omits` leaves the other out of the reply, and `unrelated` never shows the other.
 * `refuses` answers 400, as for a field that names no account. `keeps` is for old chats, staff, and the means of blocking and reporting.
 */
type BlockEffect = 'hides' | 'refuses' | 'omits' | 'unrelated' | 'keeps';

interface Call {
  /** The value of the route's one path parameter. */
  id?: string;
  input?: object;
}

type Entry = [
  by: 'player' | 'club' | 'stranger' | 'moderator',
  outsidersLetIn: Outsider[],
  block: BlockEffect,
  call?: (scene: Scene, caller: Actor) => Call | Promise<Call>,
];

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
const SPELL = { kind: 'club', name: 'CD Este', season: '2015/16' };

const given = (input: object) => () => ({ input });
const on =
  (
    thing:
      | 'offer'
      | 'freshOffer'
      | 'draft'
      | 'application'
      | 'message'
      | 'post'
      | 'publicPost'
      | 'comment'
      | 'entry'
      | 'asked'
      | 'alert'
      | 'verification'
      | 'report'
      | 'player'
      | 'club'
      | 'stranger'
      | 'suspended',
    input?: object,
  ) =>
  (scene: Scene) => ({ id: scene[thing].id, input });
const decided =
  (decision: object, input?: object) =>
  async ({ club, application: { id } }: Scene) => {
    await club.patch(`/applications/${id}`, decision);
    return { id, input };
  };
const aSavedSearch = async ({ player }: Scene) => ({
  id: await saveSearch(player, 'people', { sport: 'futsal' }),
});
const inChat = (input?: object) => (scene: Scene) => ({ id: scene.application.conversationId, input });

/** Every route, with a call that succeeds for `by`. The access, block, privacy and bad-input tests all walk it. */
export const ROUTES: Record<string, Entry> = {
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
  'GET /search/widening': ['club', MEMBERS, 'unrelated', given({ region: 'ES-M', sport: 'futsal' })],
  'GET /offers/widening': ['player', MEMBERS, 'unrelated', given({ region: 'ES-M', forMe: true })],
  'GET /search': [
    'club',
    MEMBERS,
    'omits',
    ({ surname }) => ({ input: { q: surname, lat: 40.4, lng: -3.7, radiusKm: 50 } }),
  ],
  'POST /me/recovery-code': ['player', ACCOUNTS, 'unrelated', given({ password: PASSWORD })],
  'GET /me/share': ['player', MEMBERS, 'unrelated'],
  'POST /me/share': ['player', MEMBERS, 'unrelated'],
  'DELETE /me/share': ['player', MEMBERS, 'unrelated'],
  'GET /me/first-steps': ['player', MEMBERS, 'unrelated'],
  'GET /me/club-matches': ['player', ['stranger'], 'unrelated'],
  'GET /me/stats': ['player', MEMBERS, 'unrelated'],
  'PUT /me/stats': [
    'player',
    MEMBERS,
    'unrelated',
    given({ season: '2021/22', values: [{ metricCode: 'starts', value: 3 }] }),
  ],

  'GET /offers': ['player', MEMBERS, 'omits', given({ region: 'ES-M' })],
  'POST /offers': ['club', ['otherClub'], 'unrelated', () => ({ input: offerFields() })],
  'GET /me/offers': ['club', ['otherClub'], 'unrelated'],
  'GET /offers/{id}': ['player', MEMBERS, 'hides', on('offer')],
  'GET /offers/{id}/card': ['player', MEMBERS, 'hides', on('offer')],
  'GET /me/searches': ['player', MEMBERS, 'unrelated'],
  'POST /me/searches': [
    'player',
    MEMBERS,
    'unrelated',
    given({ target: 'offers', query: { sport: 'football' }, name: 'Fútbol' }),
  ],
  'POST /me/searches/{id}/seen': ['player', NO_ONE, 'unrelated', aSavedSearch],
  'DELETE /me/searches/{id}': ['player', NO_ONE, 'unrelated', aSavedSearch],
  'GET /place': ['player', MEMBERS, 'unrelated', given({ lat: 21.16, lng: -86.84 })],
  'PATCH /offers/{id}': ['club', NO_ONE, 'unrelated', on('offer', { title: 'Portera' })],
  'DELETE /offers/{id}': ['club', NO_ONE, 'unrelated', on('offer')],
  'POST /offers/{id}/publish': ['club', NO_ONE, 'unrelated', on('draft')],
  'POST /offers/{id}/close': ['club', NO_ONE, 'unrelated', on('offer')],
  'POST /offers/{id}/applications': ['player', ['stranger'], 'hides', on('freshOffer', { note: 'Hola' })],
  'GET /offers/{id}/applications': ['club', NO_ONE, 'omits', on('offer')],
  'GET /me/applications': ['player', ['stranger'], 'omits'],
  'PATCH /applications/{id}': ['club', NO_ONE, 'hides', on('application', { status: 'shortlisted' })],
  'POST /offers/{id}/decisions': [
    'club',
    NO_ONE,
    'hides',
    ({ offer, application }) => ({
      id: offer.id,
      input: {
        applicationIds: [application.id],
        status: 'trial',
        trial: trialFields(),
        message: 'Te esperamos',
      },
    }),
  ],
  'GET /offers/{id}/applications/export': ['club', NO_ONE, 'unrelated', on('offer')],
  'POST /applications/{id}/trial': [
    'player',
    NO_ONE,
    'hides',
    decided({ status: 'trial', trial: trialFields() }, { answer: 'accepted' }),
  ],
  'GET /applications/{id}/trial.ics': [
    'player',
    NO_ONE,
    'hides',
    decided({ status: 'trial', trial: trialFields() }),
  ],
  'POST /applications/{id}/spell': ['player', NO_ONE, 'hides', decided({ status: 'signed' })],
  'GET /me/watchlist': [
    'club',
    ['otherClub'],
    'omits',
    async ({ club, player }) => {
      await club.put(`/me/watchlist/${player.id}`, { note: 'Zurda' });
      return {};
    },
  ],
  'PUT /me/watchlist/{userId}': [
    'club',
    ['otherClub'],
    'hides',
    ({ player }) => ({ id: player.id, input: { note: 'Zurda' } }),
  ],
  'DELETE /me/watchlist/{userId}': ['club', ['otherClub'], 'unrelated', ({ player }) => ({ id: player.id })],
  'POST /offers/{id}/invitations': [
    'club',
    NO_ONE,
    'hides',
    ({ freshOffer, player }) => ({ id: freshOffer.id, input: { userId: player.id } }),
  ],

  'GET /me/history': ['player', MEMBERS, 'omits'],
  'GET /me/history/deleted': ['player', MEMBERS, 'unrelated'],
  'POST /me/history': [
    'player',
    MEMBERS,
    'refuses',
    ({ club, player }, caller) => ({
      input: caller === player ? { ...SPELL, clubId: club.id } : { ...SPELL, kind: 'trophy' },
    }),
  ],
  'PUT /me/history/order': [
    'player',
    NO_ONE,
    'omits',
    ({ entry }) => ({ input: { entries: [{ id: entry.id }] } }),
  ],
  'POST /me/history/import/preview': ['player', MEMBERS, 'unrelated', given({ text: '2015/16\tCD Este' })],
  'POST /me/history/import': [
    'player',
    MEMBERS,
    'unrelated',
    given({ entries: [{ ...SPELL, kind: 'trophy' }] }),
  ],
  'GET /me/history/export': ['player', MEMBERS, 'unrelated'],
  'PATCH /me/history/{id}': ['player', NO_ONE, 'omits', on('entry', { note: 'Capitana', version: 2 })],
  'DELETE /me/history/{id}': ['player', NO_ONE, 'unrelated', on('entry')],
  'POST /me/history/{id}/restore': ['player', NO_ONE, 'omits', on('entry', { version: 1 })],
  'GET /me/history/{id}/versions': ['player', NO_ONE, 'unrelated', on('entry')],
  'POST /me/history/{id}/confirmation': ['player', NO_ONE, 'hides', on('entry')],
  'GET /me/confirmations': ['club', ['otherClub'], 'omits'],
  'PATCH /confirmations/{entryId}': ['club', NO_ONE, 'hides', on('asked', { confirmation: 'confirmed' })],
  'GET /clubs/{id}/members': ['club', ACCOUNTS, 'omits', on('club')],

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

  'POST /media/uploads': [
    'player',
    MEMBERS,
    'unrelated',
    given({ kind: 'photo', contentType: 'image/png', size: 10 }),
  ],
  'PUT /media/{id}/content': [
    'player',
    NO_ONE,
    'unrelated',
    ({ awaited, bytes }) => ({ id: awaited.id, input: bytes }),
  ],
  'PUT /media/{id}/poster': [
    'player',
    NO_ONE,
    'unrelated',
    async ({ player, bytes }) => ({
      id: (await player.post('/media/uploads', { kind: 'video', contentType: 'video/mp4', size: 1 })).body.id,
      input: bytes,
    }),
  ],
  'POST /media/{id}/complete': ['player', NO_ONE, 'unrelated', ({ photo }) => ({ id: photo.key })],
  'GET /media/{id}': ['moderator', NO_ONE, 'keeps', ({ docKey }) => ({ id: docKey })],
  'GET /media/{id}/thumbnail': ['player', ANYONE, 'unrelated', ({ photo }) => ({ id: photo.key })],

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

export const routeCases = Object.entries(ROUTES).map(([route, [by, outsidersLetIn, block]]) => ({
  route,
  by,
  outsidersLetIn,
  block,
}));

export const callOf = async (route: string, scene: Scene, caller?: Actor): Promise<Call> =>
  (await ROUTES[route][3]?.(scene, caller)) ?? {};

export function send(client: TestServer['visitor'], route: string, { id, input }: Call) {
  const [method, path] = route.split(' ');
  const request = client[method.toLowerCase() as keyof typeof client](
    path.replace(/\{\w+\}/, () => encodeURIComponent(id)),
    Buffer.isBuffer(input) ? undefined : input,
  );
  return Buffer.isBuffer(input) ? request.type('image/jpeg').send(input) : request;
}

export async function openApiOf(server: TestServer) {
  const { body } = await server.visitor.get('/docs-json').expect(200);
  const operations = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.slice('/api'.length)}`,
      operation,
    ]),
  );
  return { operations: Object.fromEntries(operations), schemas: body.components.schemas };
}
