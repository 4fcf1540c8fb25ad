import type { Actor } from './test-server';

/** The test server's accounts mute matches, which arrive in their own time. These fields turn them on. */
export const ALERTED = { mutedNotifications: [] as never };

/** The targets of an account's match notifications, oldest first. */
export const matchesOf = async (actor: Pick<Actor, 'get'>): Promise<string[]> =>
  (await actor.get('/notifications').expect(200)).body.items
    .filter(({ type }) => type === 'match')
    .map(({ targetId }) => targetId)
    .reverse();

export const saveSearch = async (
  actor: Actor,
  target: string,
  query: object,
  name?: string,
): Promise<string> => (await actor.post('/me/searches', { target, query, name }).expect(201)).body.id;
