import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import sql from 'sql-template-tag';
import { createTestDatabase, POSTGRES_URL } from '../../../test/postgres';
import { launch } from '../../../test/test-server';
import * as backend from '../../testing';

/** A proxy whose connections can be made to stay open and pass nothing, as behind a failed router. */
async function proxyTo(target: URL) {
  const sockets: Socket[] = [];
  let isSilent = false;
  const proxy = createServer((inner) => {
    sockets.push(inner.on('error', () => undefined));
    if (isSilent) return;
    const outer = connect(Number(target.port), target.hostname).on('error', () => undefined);
    sockets.push(outer);
    inner.pipe(outer).pipe(inner);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const url = new URL(target);
  url.port = String((proxy.address() as AddressInfo).port);
  return {
    url: url.href,
    goSilent() {
      isSilent = true;
      sockets.forEach((socket) => socket.unpipe());
    },
    passNewConnections: () => void (isSilent = false),
    close() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

(POSTGRES_URL ? test : test.skip)(
  'a silent PostgreSQL gives a 503 and then recovers, while slow work is left alone',
  async () => {
    const postgres = await createTestDatabase();
    const proxy = await proxyTo(new URL(postgres.env.DATABASE_URL));
    const server = await launch(backend, { ...postgres.env, DATABASE_URL: proxy.url });
    const ana = await server.player();
    try {
      expect(await server.db.one(sql`SELECT 1 AS done FROM pg_sleep(6)`)).toEqual({ done: 1 });

      proxy.goSilent();
      const replies = await Promise.all(Array.from({ length: 10 }, () => ana.get('/me')));
      expect(replies.map(({ status }) => status)).toEqual(Array(10).fill(503));

      proxy.passNewConnections();
      await ana.post('/posts', { text: 'De vuelta' }).expect(201);
    } finally {
      proxy.close();
      await server.stop();
      await postgres.drop();
    }
  },
);
