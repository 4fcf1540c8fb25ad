import sql from 'sql-template-tag';
import { useServer, type TestServer } from '../../test/harness';
import { POSTGRES_URL } from '../../test/postgres';
import { chatBetween, connect, next } from '../../test/sockets';
import { launch } from '../../test/test-server';
import * as backend from '../testing';

(POSTGRES_URL ? describe : describe.skip)('two servers on one PostgreSQL', () => {
  let second: TestServer;
  // Declared first, so that it stops before the first server drops their database.
  afterAll(() => second.stop());
  const first = useServer();
  beforeAll(async () => {
    second = await launch(backend, {
      DATABASE_URL: first.config.databaseUrl,
      JWT_SECRET: first.config.jwtSecret,
    });
  });

  async function pair() {
    const [ana, club] = [await first.player(), await first.club()];
    return { ana, club, chat: await chatBetween(ana, club), socket: await connect(second.url, club.token()) };
  }

  test.each([
    ['short', 'Hola'],
    ['too large for NOTIFY', '⚽'.repeat(4000)],
  ])('a message sent to one reaches a socket on the other: %s', async (_size, body) => {
    const { ana, chat, socket } = await pair();
    const [heard, sent] = await Promise.all([next(socket, 'message.new'), chat.say(ana, body)]);
    expect(heard).toEqual(sent);
  });

  test('signing out on one closes the socket on the other', async () => {
    const { club, socket } = await pair();
    await Promise.all([
      next(socket, 'disconnect'),
      first.visitor.post('/auth/logout', { refreshToken: club.refreshToken }),
    ]);
  });

  test('after the database drops the link, sockets are made to catch up and events flow again', async () => {
    const { ana, club, chat, socket } = await pair();
    const dropped = next(socket, 'disconnect');
    await first.db.run(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND (query LIKE 'LISTEN%' OR query = 'SELECT ''listening''' OR query LIKE 'SELECT pg_notify%')`);
    await dropped;
    const again = await connect(second.url, club.token());
    const [heard] = await Promise.all([next(again, 'message.new'), chat.say(ana, 'Sigo aquí')]);
    expect(heard.body).toBe('Sigo aquí');
  });
});
