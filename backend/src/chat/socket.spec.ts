import fc from 'fast-check';
import { PASSWORD, times, useServer } from '../../test/harness';
import { chatBetween, connect, next } from '../../test/sockets';
import { EVENTS_PER_MINUTE } from './socket-access';
import { Session } from '../auth/entities/session.entity';
import { SocketRooms } from './socket-rooms';

const server = useServer();

async function pair() {
  const [ana, club] = [await server.player(), await server.club()];
  const [anaSocket, clubSocket] = [
    await connect(server.url, ana.token(), 'es'),
    await connect(server.url, club.token()),
  ];
  return { ana, club, anaSocket, clubSocket, chat: await chatBetween(ana, club) };
}

test('a message, its edit and its reading reach the other side', async () => {
  const { anaSocket, clubSocket, chat } = await pair();
  const sent = await anaSocket.emitWithAck('message.send', { conversationId: chat.id, body: 'A las 5' });
  const edited = await anaSocket.emitWithAck('message.edit', { messageId: sent.id, body: 'A las 6' });
  const told = next(anaSocket, 'message.read');
  const receipt = await clubSocket.emitWithAck('message.read', { conversationId: chat.id });
  expect(await told).toEqual(receipt);
  expect(clubSocket.heard).toEqual([
    ['message.new', sent],
    ['notification.new', expect.objectContaining({ type: 'message', targetId: chat.id })],
    ['message.edited', edited],
    ['message.read', receipt],
  ]);
  expect(await anaSocket.emitWithAck('message.edit', { messageId: sent.id, body: 'A las 7' })).toEqual({
    statusCode: 409,
    code: 'already_read',
    message: 'El mensaje ya se ha leído y no se puede editar.',
  });
});

test('a burst keeps its order, and a resend over REST is not announced again', async () => {
  const { ana, anaSocket, clubSocket, chat } = await pair();
  const sent = await times(10, (index) =>
    anaSocket.emitWithAck('message.send', {
      conversationId: chat.id,
      body: 'Hola',
      clientId: `burst-${index}`,
    }),
  );
  expect(sent.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(await chat.say(ana, 'Hola', 'burst-0')).toEqual(sent[0]);
  await clubSocket.emitWithAck('message.read', { conversationId: chat.id });
  expect(clubSocket.heard.filter(([name]) => name === 'message.new')).toHaveLength(10);
});

test('an edit racing a read ends with both people seeing the same text', async () => {
  const { ana, club, anaSocket, clubSocket, chat } = await pair();
  for (let round = 0; round < 20; round++) {
    const { id } = await chat.say(ana, 'Antes');
    const edit = () => anaSocket.emitWithAck('message.edit', { messageId: id, body: 'Después' });
    const read = () => clubSocket.emitWithAck('message.read', { conversationId: chat.id });
    const [edited] =
      round % 2 ? await Promise.all([edit(), read()]) : (await Promise.all([read(), edit()])).reverse();
    const body = edited.code === 'already_read' ? 'Antes' : 'Después';
    for (const actor of [ana, club])
      expect((await chat.seenBy(actor))[0]).toMatchObject({ body, readAt: expect.any(String) });
    await read();
    const texts = clubSocket.heard.filter(([name]) => /message\.(new|edited)/.test(name));
    expect(texts.at(-1)[1]).toMatchObject({ id, body });
  }
});

test('a third account can neither hear nor read a conversation', async () => {
  const { ana, club, chat } = await pair();
  const third = await server.player();
  const socket = await connect(server.url, third.token());
  const { id } = await chat.say(ana, 'Hola', 'first');
  const replies = [
    await socket.emitWithAck('message.send', { conversationId: chat.id, body: 'Hola', clientId: 'first' }),
    await socket.emitWithAck('message.edit', { messageId: id, body: 'Hola' }),
    await socket.emitWithAck('message.read', { conversationId: chat.id }),
    (await third.get(chat.path)).body,
    (await third.get(`${chat.path}/messages`)).body,
  ];
  expect(replies.map(({ statusCode }) => statusCode)).toEqual(Array(5).fill(404));
  expect(socket.heard).toEqual([]);
  expect((await third.get('/conversations')).body.items).toEqual([]);
  expect(await chat.seenBy(club)).toMatchObject([{ readAt: null }]);
});

test("a handshake needs a member's token", async () => {
  for (const token of [undefined, 'nonsense', { an: 'object' }])
    await expect(connect(server.url, token)).rejects.toMatchObject({ code: 'signed_out' });
  await expect(connect(server.url, (await server.moderator()).token())).rejects.toMatchObject({
    statusCode: 403,
  });
});

test("signing out closes that session's socket only, and deleting the account closes the rest", async () => {
  const { ana, anaSocket } = await pair();
  const elsewhere = await server.signIn(ana.email);
  const otherSocket = await connect(server.url, elsewhere.token());
  await Promise.all([
    next(anaSocket, 'disconnect'),
    server.visitor.post('/auth/logout', { refreshToken: ana.refreshToken }),
  ]);
  expect(await otherSocket.emitWithAck('message.read', {})).toMatchObject({ statusCode: 400 });
  await Promise.all([
    next(otherSocket, 'disconnect'),
    elsewhere.delete('/me', { password: PASSWORD }).expect(204),
  ]);
});

test("a session that another process has ended loses its socket, and others' stay", async () => {
  const { ana, anaSocket } = await pair();
  const bystander = await connect(server.url, (await server.player()).token());
  const closed = next(anaSocket, 'disconnect');
  await server.db.orm.delete(Session, { userId: ana.id });
  await server.app.get(SocketRooms).closeEndedSessions();
  expect(await closed).toBe('io server disconnect');
  expect(await bystander.emitWithAck('message.read', {})).toMatchObject({ statusCode: 400 });
});

test('a socket closes when its token expires, whether it speaks or only listens', async () => {
  const { ana, anaSocket, chat } = await pair();
  const token = ana.token();
  server.clock.advance((15 * 60 - 3) * 1000);
  await next(await connect(server.url, token), 'disconnect');
  server.clock.advance(5000);
  const closed = next(anaSocket, 'disconnect');
  expect(await anaSocket.emitWithAck('message.read', { conversationId: chat.id })).toMatchObject({
    statusCode: 401,
  });
  await closed;
});

test('no payload gives a server fault', async () => {
  const { ana, anaSocket, chat } = await pair();
  const { id } = await chat.say(ana, 'Hola');
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(chat.id, id, '\0', '\ud800', 2 ** 31, 1),
  );
  const shapes = [
    ['conversationId', 'body', 'clientId'],
    ['messageId', 'body'],
    ['conversationId', 'upToSequence'],
  ];
  const payload = fc.oneof(value, ...shapes.map((keys) => fc.dictionary(fc.constantFrom(...keys), value)));
  const name = fc.constantFrom('message.send', 'message.edit', 'message.read', 'constructor');
  await fc.assert(
    fc.asyncProperty(name, payload, async (event, input) => {
      expect((await anaSocket.emitWithAck(event, input)).statusCode ?? 200).toBeLessThan(500);
    }),
    { seed: 4, numRuns: 400 },
  );
});

describe('with rate limits on', () => {
  const limited = useServer({ RATE_LIMITS: 'on' });

  test("an account's sockets share one allowance", async () => {
    const ana = await limited.player();
    const sockets = await times(2, () => connect(limited.url, ana.token()));
    const replies = await times(EVENTS_PER_MINUTE, (index) => sockets[index % 2].emitWithAck('unknown'));
    expect(replies.filter(({ code }) => code === 'too_fast')).toHaveLength(sockets.length);
  });
});
