import { ACCOUNTS, given, MEMBERS, NO_ONE, on, type Entry } from './entry';

const SPELL = { kind: 'club', name: 'CD Este', season: '2015/16' };

export const HISTORY_ROUTES: Record<string, Entry> = {
  'GET /me/stats': ['player', MEMBERS, 'unrelated'],
  'PUT /me/stats': [
    'player',
    MEMBERS,
    'unrelated',
    given({ season: '2021/22', values: [{ metricCode: 'starts', value: 3 }] }),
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
};
