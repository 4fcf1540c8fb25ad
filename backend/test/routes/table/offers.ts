import { saveSearch } from '../../matches';
import { offerFields, type Scene } from '../scene';
import { given, MEMBERS, NO_ONE, on, type Entry } from './entry';

const aSavedSearch = async ({ player }: Scene) => ({
  id: await saveSearch(player, 'people', { sport: 'futsal' }),
});

export const OFFERS_ROUTES: Record<string, Entry> = {
  'GET /search/widening': ['club', MEMBERS, 'unrelated', given({ region: 'ES-M', sport: 'futsal' })],
  'GET /offers/widening': ['player', MEMBERS, 'unrelated', given({ region: 'ES-M', forMe: true })],
  'GET /search': [
    'club',
    MEMBERS,
    'omits',
    ({ surname }) => ({ input: { q: surname, lat: 40.4, lng: -3.7, radiusKm: 50 } }),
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
};
