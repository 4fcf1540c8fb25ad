import { ANYONE, given, MEMBERS, NO_ONE, type Entry } from './entry';

export const MEDIA_ROUTES: Record<string, Entry> = {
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
};
