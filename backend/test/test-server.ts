import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sql, { raw, type Value } from 'sql-template-tag';
import supertest from 'supertest';
import type * as Backend from '../src/testing';
import { createTestDatabase } from './postgres';

export const PASSWORD = 'una clave larga';

class MovableClock {
  private offset = 0;
  now = () => Date.now() + this.offset;
  advance = (milliseconds: number) => void (this.offset += milliseconds);
  set = (instant: string) => void (this.offset = Date.parse(instant) - Date.now());
  reset = () => void (this.offset = 0);
}

const ONBOARDED = {
  player: { region: 'ES-M', birthDate: '2000-05-10' },
  professional: { region: 'ES-M', proRole: 'physio' },
  club: { region: 'ES-M' },
};

export type TestServer = Awaited<ReturnType<typeof launch>>;
export type Actor = Awaited<ReturnType<TestServer['player']>>;

/** The real server on loopback: on a new PostgreSQL database if TEST_DATABASE_URL is set, else on SQLite in memory. */
export async function launch(backend: typeof Backend, env: NodeJS.ProcessEnv = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'cantera-test-'));
  const postgres = await createTestDatabase();
  const config = new backend.Config(
    {
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIR: dataDir,
      RATE_LIMITS: 'off',
      BILLING: 'local',
      ...postgres?.env,
      ...env,
    },
    { inMemory: !env.DATA_DIR, bcryptRounds: 4 },
  );
  const clock = new MovableClock();
  const app = await backend.startServer(config, clock);
  const db = app.get(backend.Database);
  const url = `http://127.0.0.1:${(app.getHttpServer().address() as AddressInfo).port}`;

  function client(token?: () => string) {
    const call = (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) => {
      const request = supertest(url)[method](path.startsWith('/api/') ? path : `/api${path}`);
      if (token) request.auth(token(), { type: 'bearer' });
      return method === 'get' ? request.query(body ?? {}) : request.send(body);
    };
    return {
      get: call('get'),
      post: call('post'),
      put: call('put'),
      patch: call('patch'),
      delete: call('delete'),
    };
  }
  const visitor = client();

  async function signIn(email: string) {
    const { body } = await visitor.post('/auth/login', { email, password: PASSWORD }).expect(200);
    // A new token for each request keeps the actor signed in when a test moves the clock.
    const token = () => app.get(backend.AccessTokens).issue(body.refreshToken.split('.')[0]);
    const { id, username } = body.user as { id: string; username: string };
    return { id, username, email, token, refreshToken: body.refreshToken as string, ...client(token) };
  }

  /** Sets columns that no route sets freely, such as `verified` and `plan`. */
  async function setProfile(id: string, columns: Record<string, Value>) {
    for (const [column, value] of Object.entries(columns)) {
      await db.run(sql`UPDATE profiles SET ${raw(`"${column}"`)} = ${value} WHERE "userId" = ${id}`);
    }
    await db.transaction(() => app.get(backend.ProfileEvents).announce(id));
  }

  /** Makes an onboarded account. Takes `username`, `country`, `sport`, `verified`, `plan` and any field of PATCH /me. */
  const account =
    (accountType: keyof typeof ONBOARDED | 'moderator') =>
    async (fields: Record<string, Value> = {}) => {
      const {
        username = `${accountType}_${randomUUID().slice(0, 8)}`,
        country = 'ES',
        sport = 'football',
        verified,
        plan,
        ...profile
      } = fields;
      const email = `${username}@example.com`;
      await app
        .get(backend.AccountsService)
        .create({ email, password: PASSWORD, username, accountType, country, sport } as never);
      const actor = await signIn(email);
      if (accountType === 'moderator') return actor;
      const reply = await actor.patch('/me', {
        ...ONBOARDED[accountType],
        // Matches arrive in their own time, and would race with the tests that list notifications.
        mutedNotifications: ['match'],
        ...(country === 'MX' && { region: 'MX-CMX' }),
        ...profile,
      });
      if (reply.status !== 200) throw new Error(reply.text);
      if (verified || plan) await setProfile(actor.id, { verified: Boolean(verified), plan: plan ?? 'free' });
      return actor;
    };

  return {
    app,
    db,
    url,
    config,
    clock,
    visitor,
    signIn,
    setProfile,
    player: account('player'),
    professional: account('professional'),
    club: account('club'),
    moderator: account('moderator'),
    async stop() {
      app.getHttpServer().closeAllConnections();
      await app.close();
      await postgres?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
