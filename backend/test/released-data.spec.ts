import 'reflect-metadata';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as backend from '../src/testing';
import { POSTGRES_URL } from './postgres';
import { releasedOnPostgres } from './released-on-postgres';
import { launch, type TestServer } from './test-server';

// Each folder was written by a release, and never changes. Its replies.json holds what that release answered.
const RELEASES = join(__dirname, 'fixtures/releases');

async function withRelease(release: string, check: (server: TestServer) => Promise<void>) {
  const dataDir = mkdtempSync(join(tmpdir(), 'cantera-release-'));
  cpSync(join(RELEASES, release), dataDir, { recursive: true });
  const postgres = POSTGRES_URL ? await releasedOnPostgres(dataDir) : undefined;
  const server = await launch(backend, { DATA_DIR: dataDir, ...postgres?.env });
  try {
    await check(server);
  } finally {
    await server.stop();
    await postgres?.drop();
    rmSync(dataDir, { recursive: true });
  }
}

test.each(readdirSync(RELEASES))('the data folder of release %s opens whole', (release) =>
  withRelease(release, async (server) => {
    const { at, replies, media } = JSON.parse(readFileSync(join(RELEASES, release, 'replies.json'), 'utf8'));
    server.clock.set(at);
    const withPass = new Map<string, string>();
    // A video's address has since gained a pass.
    const notePass = (url: string, bare: string) => (withPass.set(bare, url), bare);
    for (const { email, path, body } of replies) {
      const reply = await (await server.signIn(email)).get(path).expect(200);
      const answer = JSON.parse(reply.text.replace(/(\/api\/media\/[\w-]+)\?pass=[\w-]+/g, notePass));
      expect({ path, body: answer }).toMatchObject({ path, body });
    }
    for (const url of media) await server.visitor.get(withPass.get(url) ?? url).expect(200);
  }),
);

test('the minors of 0.1.0 are shielded, and its blocks keep their names, with no step by the operator', () =>
  withRelease('0.1.0', async (server) => {
    // The folder's player is 16 on this day.
    server.clock.set('2018-01-01T12:00:00Z');
    const signIn = (username: string) => server.signIn(`${username}@example.com`);
    const [verifiedClub, outsider] = [await signIn('club_ca27bb88'), await signIn('club_82f118c1')];
    expect((await verifiedClub.get('/profiles/player_05534224')).body.age).toBe(16);
    expect((await outsider.get('/profiles/player_05534224')).body.restricted).toBe(true);
    expect((await verifiedClub.get('/search', { q: 'ana' })).body.items).toHaveLength(1);
    expect((await outsider.get('/search', { q: 'ana' })).body.items).toEqual([]);

    const blocker = await signIn('player_df0183e2');
    await blocker.patch('/me', { displayName: 'Otro nombre' }).expect(200);
    await outsider.put(`/blocks/${blocker.id}`).expect(204);
    expect((await outsider.get('/blocks')).body.items).toMatchObject([{ displayName: 'player_df0183e2' }]);
  }));
