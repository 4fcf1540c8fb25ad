import sql from 'sql-template-tag';
import { everyPage, PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { chatBetween, connect, next } from '../../test/sockets';
import { AccountLifecycle } from '../common/account-lifecycle';
import { READ_AT_ONCE } from './read-receipts.service';

const server = useServer();

async function pair() {
  const [ana, club] = [await server.player(), await server.club({ displayName: 'CD Inventado' })];
  return { ana, club, chat: await chatBetween(ana, club) };
}
const unreadOf = async (actor: Actor) => (await actor.get('/me/unread').expect(200)).body;
const chatsOf = async (actor: Actor) => (await actor.get('/conversations').expect(200)).body.items;

describe('conversations', () => {
  test('a pair has one, whoever starts it and however many times', async () => {
    const [ana, club] = [await server.player(), await server.club()];
    const chats = await times(6, (index) => (index % 2 ? chatBetween(ana, club) : chatBetween(club, ana)));
    expect(new Set(chats.map(({ id }) => id)).size).toBe(1);
    await ana.post('/conversations', { userId: ana.id }).expect(400);
  });

  test('the list pages from the latest message back', async () => {
    const [older, club, newer] = [
      await times(12, () => server.player()),
      await server.club(),
      await times(12, () => server.player()),
    ];
    const chats = await Promise.all([...older, ...newer].map((player) => chatBetween(club, player)));
    for (const chat of chats) {
      await chat.say(club, 'Buenas');
      server.clock.advance(1000);
    }
    await chats[3].say(older[3], 'Hola');
    const listed = await everyPage(club, '/conversations');
    const latestFirst = [chats[3], ...chats.toSpliced(3, 1).reverse()];
    expect(listed.map(({ id }) => id)).toEqual(latestFirst.map(({ id }) => id));
    expect(listed[0]).toMatchObject({
      id: chats[3].id,
      unreadCount: 1,
      lastMessage: { body: 'Hola' },
      other: { id: older[3].id },
    });
  });

  test('only some accounts can start one with a minor', async () => {
    const minor = await server.player({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
    const [stranger, followed, club] = [
      await server.player({ verified: true }),
      await server.player(),
      await server.club(),
    ];
    for (const adult of [stranger, club]) {
      const { body } = await adult.post('/conversations', { userId: minor.id }).expect(403);
      expect(body.code).toBe('minor_protected');
    }
    await minor.put(`/follows/${followed.id}`);
    await chatBetween(followed, minor);
    await chatBetween(await server.club({ verified: true }), minor);
    await (await chatBetween(minor, stranger)).say(minor, 'Buenas');
    await (await chatBetween(stranger, minor)).say(stranger, 'Hola');
  });

  test("applying opens a minor's chat to the club, and it names the offer even once that is deleted", async () => {
    const minor = await server.player({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
    const club = await server.club();
    const id = await publishOffer(club, { title: 'Portera' });
    await applyTo(minor, id);
    await chatBetween(club, minor);
    expect(await chatsOf(minor)).toMatchObject([
      { offerId: id, offer: { title: 'Portera', deleted: false } },
    ]);
    await club.delete(`/offers/${id}`).expect(204);
    expect(await chatsOf(minor)).toMatchObject([{ offerId: id, offer: { title: 'Portera', deleted: true } }]);
  });
});

describe('messages', () => {
  test('those sent at once get one sequence each, and page back with none missed', async () => {
    const { ana, club, chat } = await pair();
    await times(45, (index) => chat.say(index % 3 ? ana : club, `Mensaje ${index}`));
    const sequences = (await everyPage(ana, `${chat.path}/messages`)).map(({ sequence }) => sequence);
    expect(sequences).toEqual(Array.from({ length: 45 }, (_, index) => 45 - index));
    expect([(await unreadOf(ana)).messages, (await unreadOf(club)).messages]).toEqual([15, 30]);
  });

  test('a repeated clientId gives the same message, to its own sender only', async () => {
    const { ana, club, chat } = await pair();
    const sent = await times(8, () => chat.say(ana, 'Hola', 'first'));
    expect(sent).toEqual(Array(8).fill(sent[0]));
    expect(await chat.say(club, 'Buenas', 'first')).toMatchObject({ body: 'Buenas', sequence: 2 });
    expect((await unreadOf(club)).messages).toBe(1);
  });

  test('only the sender edits one, and only while it is unread', async () => {
    const { ana, club, chat } = await pair();
    const { id } = await chat.say(ana, 'A las 5');
    await club.patch(`/messages/${id}`, { body: 'A las 9' }).expect(403);
    await ana.post(`${chat.path}/read`).expect(200);
    await ana.patch(`/messages/${id}`, { body: 'A las 6' }).expect(200);
    await club.post(`${chat.path}/read`).expect(200);
    await ana.patch(`/messages/${id}`, { body: 'A las 7' }).expect(409);
    expect(await chat.seenBy(club)).toMatchObject([
      { body: 'A las 6', editedAt: expect.any(String), readAt: expect.any(String) },
    ]);
  });

  test('a long backlog is read in batches, and the sender hears how far each got', async () => {
    const { ana, club, chat } = await pair();
    const bodies = Array.from({ length: READ_AT_ONCE + 3 }, (_, index) => `Mensaje ${index}`);
    for (const body of bodies) await chat.say(ana, body);
    const socket = await connect(server.url, ana.token());
    const upToSequence = bodies.length - 1;
    const { body } = await club.post(`${chat.path}/read`, { upToSequence }).expect(200);
    expect(body.upToSequence).toBe(upToSequence);
    expect((await unreadOf(club)).messages).toBe(1);
    while (socket.heard.length < 2) await next(socket, 'message.read');
    expect(socket.heard).toEqual([
      ['message.read', { ...body, upToSequence: READ_AT_ONCE }],
      ['message.read', body],
    ]);
  });

  test('reading stops at what was shown, and the one notification is read with the last message', async () => {
    const { ana, club, chat } = await pair();
    await times(3, () => chat.say(ana, 'Hola'));
    await club.post(`${chat.path}/read`, { upToSequence: 2 }).expect(200);
    expect(await unreadOf(club)).toEqual({ messages: 1, notifications: 1 });
    await club.post(`${chat.path}/read`, { upToSequence: 99 }).expect(200);
    expect(await unreadOf(club)).toEqual({ messages: 0, notifications: 0 });
    await chat.say(ana, 'Otra cosa');
    expect(await everyPage(club, '/notifications')).toMatchObject([
      { type: 'message', targetId: chat.id, read: false },
    ]);
  });

  test('the limit is 4,000 characters, and blank text and bad cursors are refused', async () => {
    const { ana, chat } = await pair();
    await chat.say(ana, 'a'.repeat(4000));
    for (const body of ['a'.repeat(4001), '  '])
      await ana.post(`${chat.path}/messages`, { body }).expect(400);
    for (const path of [`${chat.path}/messages`, '/conversations'])
      await ana.get(path, { cursor: '1e99' }).expect(400);
  });
});

test('a block stops new text both ways, and leaves the old thread to read', async () => {
  const { ana, club, chat } = await pair();
  const sent = await chat.say(club, 'Hola', 'lost-reply');
  await ana.put(`/blocks/${club.id}`);
  for (const [actor, other] of [
    [ana, club],
    [club, ana],
  ]) {
    await actor.post(`${chat.path}/messages`, { body: 'Hola', clientId: 'new' }).expect(404);
    await actor.post('/conversations', { userId: other.id }).expect(404);
    expect(await chat.seenBy(actor)).toHaveLength(1);
    expect(await chatsOf(actor)).toMatchObject([
      { canWrite: false, unreadCount: 0, other: { id: other.id } },
    ]);
  }
  await club.patch(`/messages/${sent.id}`, { body: 'Otra cosa' }).expect(404);
  expect(await chat.say(club, 'Hola', 'lost-reply')).toEqual(sent);
  expect(await unreadOf(ana)).toEqual({ messages: 0, notifications: 0 });
});

test('a deleted account is "Deleted user", before and after its rows are erased', async () => {
  const { ana, club, chat } = await pair();
  await chat.say(ana, 'Hola');
  await chat.say(club, 'Buenas');
  const erase = ({ id }: Actor) =>
    server.db.transaction(async () => {
      await server.app.get(AccountLifecycle).enter('erasing', id);
      await server.db.run(sql`DELETE FROM users WHERE id = ${id}`);
    });
  async function expectAnonymous(bodies: string[]) {
    const [chats, thread] = [await chatsOf(ana), await chat.seenBy(ana)];
    expect(chats).toMatchObject([
      { title: 'Deleted user', other: null, canWrite: false, lastMessage: { body: bodies[0] } },
    ]);
    expect(thread.map(({ body }) => body)).toEqual(bodies);
    expect(JSON.stringify([chats, thread])).not.toMatch(new RegExp(`${club.id}|${club.username}|Inventado`));
    await ana.post(`${chat.path}/messages`, { body: 'Hola' }).expect(404);
  }
  await club.delete('/me', { password: PASSWORD }).expect(204);
  await expectAnonymous(['Buenas', 'Hola']);
  await erase(club);
  await expectAnonymous(['Hola']);
  await erase(ana);
  expect(await server.db.all(sql`SELECT 1 FROM conversations WHERE id = ${chat.id}`)).toEqual([]);
});
