import { trialFields } from '../../offers';
import type { Scene } from '../scene';
import { NO_ONE, on, type Entry } from './entry';

const decided =
  (decision: object, input?: object) =>
  async ({ club, application: { id } }: Scene) => {
    await club.patch(`/applications/${id}`, decision);
    return { id, input };
  };

export const APPLICATIONS_ROUTES: Record<string, Entry> = {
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
};
