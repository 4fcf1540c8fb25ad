import { millisecondsInDay } from 'date-fns/constants';
import { everyPage, times, useServer, type Actor } from '../../test/harness';
import { chatBetween, connect, next } from '../../test/sockets';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { Notification } from './entities/notification.entity';
import { READ_AT_ONCE } from './notifications.service';

const server = useServer();

const view = (viewer: Actor, viewed: Actor) => viewer.get(`/profiles/${viewed.username}`).expect(200);
const unreadOf = async (actor: Actor) => (await actor.get('/me/unread').expect(200)).body.notifications;
const viewersOf = async (actor: Actor) => (await actor.get('/me/profile-views').expect(200)).body.viewers;

test('a notification is announced live, and listed with its actor', async () => {
  const [ana, club] = [await server.player(), await server.club()];
  const socket = await connect(server.url, ana.token());
  const [announced] = await Promise.all([next(socket, 'notification.new'), view(club, ana)]);
  expect(announced).toMatchObject({ type: 'view', targetId: club.id, read: false });
  expect(await everyPage(ana, '/notifications')).toEqual([
    { ...announced, actor: expect.objectContaining({ id: club.id }) },
  ]);
});

test('they page newest first, and are read up to the one that was shown', async () => {
  const ana = await server.player();
  await times(23, async () => view(await server.club(), ana));
  const ids = (await everyPage(ana, '/notifications')).map(({ id }) => id);
  expect(ids).toEqual([...new Set(ids)].sort().reverse());
  expect(await unreadOf(ana)).toBe(23);
  await ana.post('/notifications/read', { upToId: ids[2] }).expect(204);
  expect(await unreadOf(ana)).toBe(2);
  await ana.post('/notifications/read').expect(204);
  expect(await unreadOf(ana)).toBe(0);
});

test('more than a batch of them are all read at once', async () => {
  const [ana, club] = [await server.player(), await server.club()];
  const ids = Array.from({ length: READ_AT_ONCE + 2 }, () => newId());
  const notice = { userId: ana.id, actorId: club.id, type: 'view', targetId: club.id, detail: null } as const;
  const rows = ids.map((id) => ({ ...notice, id, read: false, createdAt: server.clock.now() }));
  await insertMany(server.db, Notification, rows);
  await ana.post('/notifications/read', { upToId: ids.at(-2) }).expect(204);
  expect(await unreadOf(ana)).toBe(1);
});

test('those from blocked and hidden accounts are neither listed nor counted', async () => {
  const ana = await server.player();
  const [blocked, blocker, suspended, other] = await times(4, () => server.club());
  for (const club of [blocked, blocker, suspended, other]) await view(club, ana);
  await ana.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${ana.id}`);
  await server.setProfile(suspended.id, { hidden: true });
  expect(await everyPage(ana, '/notifications')).toMatchObject([{ targetId: other.id }]);
  expect([await unreadOf(ana), await viewersOf(ana)]).toEqual([1, 1]);
});

test('a muted type is not stored, but its messages still count', async () => {
  const [ana, club] = [await server.player(), await server.club()];
  await ana.patch('/me', { mutedNotifications: ['message'] }).expect(200);
  await (await chatBetween(club, ana)).say(club, 'Hola');
  expect((await ana.get('/me/unread')).body).toEqual({ messages: 1, notifications: 0 });
});

test('each viewer of the last 30 days counts once', async () => {
  const [ana, regular, past] = await times(3, () => server.player());
  await Promise.all([view(regular, ana), view(past, ana)]);
  server.clock.advance(29 * millisecondsInDay);
  await view(regular, ana);
  expect(await viewersOf(ana)).toBe(2);
  server.clock.advance(2 * millisecondsInDay);
  expect(await viewersOf(ana)).toBe(1);
});
