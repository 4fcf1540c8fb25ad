import { DatabaseSync } from '@photostructure/sqlite';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createTestDatabase, POSTGRES_URL } from './postgres';
import { runCantera, spawnServer, type ServerProcess } from './server-process';
import { PASSWORD } from './test-server';
import { picture } from './uploads';

const scratch = mkdtempSync(join(tmpdir(), 'cantera-operations-'));
const newFolder = () => mkdtempSync(join(scratch, 'data-'));
const running: ServerProcess[] = [];

async function start(env: NodeJS.ProcessEnv) {
  const server = await spawnServer(env);
  running.push(server);
  return server;
}

afterEach(() => Promise.all(running.splice(0).map((server) => server.stop('SIGKILL'))));
afterAll(() => rmSync(scratch, { recursive: true }));

const ANA = { email: 'ana@example.com', password: PASSWORD };

async function signUp({ url }: ServerProcess) {
  const { body } = await supertest(url)
    .post('/api/auth/signup')
    .send({ ...ANA, username: 'ana', accountType: 'player', country: 'ES', sport: 'football' })
    .expect(201);
  return { token: body.accessToken, ana: supertest.agent(url).auth(body.accessToken, { type: 'bearer' }) };
}

function runOn(file: string, statement: string) {
  const sqlite = new DatabaseSync(file);
  sqlite.exec(statement);
  sqlite.close();
}

(POSTGRES_URL ? describe.skip : describe)('an install on SQLite', () => {
  test.each([
    ['PORT', { PORT: 'eighty' }],
    ['JWT_SECRET', { DATABASE_URL: 'postgres://127.0.0.1/cantera' }],
    ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/cantera' }],
    ['DATA_DIR', { DATA_DIR: join(__filename, 'data') }],
  ])('a bad %s stops the start with a message that names it', async (setting, env) => {
    const { code, output } = await runCantera(['serve'], { DATA_DIR: newFolder(), ...env });
    expect(code).toBe(1);
    expect(output).toContain(setting);
    expect(output).not.toMatch(/\bat .*\.js:\d+/);
  });

  test('a second server on the folder is refused, until the first has died', async () => {
    const env = { DATA_DIR: newFolder() };
    const first = await start(env);
    const { token } = await signUp(first);
    expect(await runCantera(['serve'], env)).toEqual({
      code: 1,
      output: expect.stringContaining('Another server'),
    });
    await first.stop('SIGKILL');
    await supertest((await start(env)).url)
      .get('/api/me')
      .auth(token, { type: 'bearer' })
      .expect(200);
  });

  test('a secret that was left empty is made again', async () => {
    const env = { DATA_DIR: newFolder() };
    const file = join(env.DATA_DIR, 'jwt-secret');
    writeFileSync(file, '');
    await signUp(await start(env));
    expect(readFileSync(file).length).toBeGreaterThanOrEqual(32);
  });

  test('SIGTERM lets a request in flight finish', async () => {
    const server = await start({ DATA_DIR: newFolder() });
    const { token } = await signUp(server);
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const slow = request(`${server.url}/api/me`, { method: 'PATCH', headers });
    await once(slow, 'continue');
    const exit = server.stop();
    while (await fetch(`${server.url}/api/health`).catch(() => false));
    const [reply] = await once(slow.end(JSON.stringify({ bio: 'A tiempo' })), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect(await exit).toBe(0);
  });

  test('a backup of a running install restores with its accounts, sessions and media', async () => {
    const env = { DATA_DIR: newFolder() };
    const { ana, token } = await signUp(await start(env));
    const photo = await picture().toBuffer();
    const { body: target } = await ana
      .post('/api/media/uploads')
      .send({ kind: 'photo', contentType: 'image/jpeg', size: photo.length });
    await ana.put(target.uploadUrl).type('image/jpeg').send(photo);
    const { body: stored } = await ana.post(`/api/media/${target.id}/complete`);
    await ana.patch('/api/me').send({ photoUrl: stored.url, bio: 'Antes' }).expect(200);

    const backup = join(scratch, 'backup');
    expect((await runCantera(['backup', backup], env)).code).toBe(0);
    await ana.patch('/api/me').send({ photoUrl: null, bio: 'Después' }).expect(200);
    expect(await runCantera(['backup', backup], env)).toEqual({
      code: 1,
      output: expect.stringContaining('not empty'),
    });

    const restored = supertest((await start({ DATA_DIR: backup })).url);
    const { body: me } = await restored.get('/api/me').auth(token, { type: 'bearer' }).expect(200);
    expect(me.bio).toBe('Antes');
    await restored.get(me.thumbnailUrl).expect(200);
    await restored.post('/api/auth/login').send(ANA).expect(200);
  });

  test('data from a newer release is refused untouched', async () => {
    const env = { DATA_DIR: newFolder() };
    await (await start(env)).stop();
    const file = join(env.DATA_DIR, 'cantera.sqlite');
    runOn(file, "INSERT INTO migrations (timestamp, name) VALUES (1900000000000, 'Later1900000000000')");
    const before = readFileSync(file);
    expect(await runCantera(['serve'], env)).toEqual({
      code: 1,
      output: expect.stringContaining('newer release'),
    });
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('a fault is logged as JSON, without the token or the text of the request', async () => {
    const env = { DATA_DIR: newFolder() };
    const server = await start(env);
    const { ana, token } = await signUp(server);
    runOn(
      join(env.DATA_DIR, 'cantera.sqlite'),
      "CREATE TRIGGER broken BEFORE UPDATE ON profiles BEGIN SELECT RAISE(ABORT, 'broken'); END",
    );
    const { body } = await ana.patch('/api/me').send({ bio: 'Vivo en la calle Mayor' }).expect(500);
    expect(Object.keys(body).sort()).toEqual(['code', 'message', 'statusCode']);
    await server.stop();
    const [, fault] = server.log.text.split('\n');
    expect(JSON.parse(fault)).toMatchObject({
      level: 'error',
      message: { code: 'SQLITE_1811' },
    });
    for (const secret of ['calle Mayor', token, ANA.email]) expect(server.log.text).not.toContain(secret);
  });
});

(POSTGRES_URL ? describe : describe.skip)('two servers on one PostgreSQL', () => {
  test('start together on an empty database, and share their limits', async () => {
    const postgres = await createTestDatabase();
    const env = { ...postgres.env, DATA_DIR: newFolder() };
    const servers = await Promise.all([start(env), start(env)]);
    const on = (index: number) => supertest(servers[index % 2].url);
    const inParallel = (call: (index: number) => supertest.Test) =>
      Promise.all(Array.from({ length: 14 }, (_, index) => call(index)));
    const count = (replies: supertest.Response[], status: number) =>
      replies.filter((reply) => reply.status === status).length;
    const join = (index: number, username: string, accountType: string) =>
      on(index)
        .post('/api/auth/signup')
        .send({
          email: `${username}@example.com`,
          password: PASSWORD,
          username,
          accountType,
          country: 'ES',
          sport: 'football',
        });

    await inParallel((index) => join(index, `physio_${index}`, 'professional').expect(201));
    const { body: club } = await join(0, 'club', 'club');
    const opens = await inParallel((index) =>
      on(index).get(`/api/profiles/physio_${index}`).auth(club.accessToken, { type: 'bearer' }),
    );
    expect([count(opens, 200), count(opens, 402)]).toEqual([10, 4]);

    const guesses = await inParallel((index) => on(index).post('/api/auth/login').send(ANA));
    expect([count(guesses, 401), count(guesses, 429)]).toEqual([10, 4]);

    await Promise.all(servers.map((server) => server.stop()));
    await postgres.drop();
  });
});
