import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import sql from 'sql-template-tag';
import supertest from 'supertest';
import { OfferAlerts } from '../src/matching/offer-alerts';
import { times, useServer, type Actor } from './harness';
import { ALERTED, saveSearch } from './matches';
import { draftOffer } from './offers';
import { POSTGRES_URL } from './postgres';
import { spawnServer, type ServerProcess } from './server-process';

// Servers in processes of their own send the alerts. The one in this process only sets the scene and looks.

/** More than one batch. */
const AUDIENCE = 300;

const dataDir = mkdtempSync(join(tmpdir(), 'cantera-alerts-'));
const scene = useServer({ DATA_DIR: dataDir });
const running: ServerProcess[] = [];

beforeAll(async () => {
  await scene.app.get(OfferAlerts).beforeApplicationShutdown();
  for (let made = 0; made < AUDIENCE; made += 10) {
    const [first] = await times(10, () => scene.player(ALERTED));
    await saveSearch(first, 'offers', { sport: 'football' });
  }
});
afterEach(async () => {
  await Promise.all(running.splice(0).map((server) => server.stop('SIGKILL')));
  await scene.db.run(sql`DELETE FROM notifications`);
  await scene.db.run(sql`DELETE FROM sent_matches`);
});
afterAll(() => rmSync(dataDir, { recursive: true, force: true }));

async function start() {
  const { databaseUrl, jwtSecret } = scene.config;
  const server = await spawnServer({
    DATA_DIR: dataDir,
    ...(databaseUrl && { DATABASE_URL: databaseUrl, JWT_SECRET: jwtSecret }),
  });
  running.push(server);
  return server;
}

const publishOn = ({ url }: ServerProcess, club: Actor, offerId: string) =>
  supertest(url).post(`/api/offers/${offerId}/publish`).auth(club.token(), { type: 'bearer' }).expect(200);

const isPending = async () => Boolean(await scene.db.one(sql`SELECT 1 FROM pending_alerts`));

/** For each person told: how many notices they have, and of how many offers. */
const tallies = () =>
  scene.db.all<{ notices: number; offers: number }>(sql`
    SELECT COUNT(*) AS notices, COUNT(DISTINCT "targetId") AS offers FROM notifications
    WHERE type = 'match' GROUP BY "userId"`);

async function until(isSo: () => Promise<boolean>) {
  while (!(await isSo())) await setTimeout(2);
}

test('killed after the publish, and again as the notices go out, the server tells each person exactly once', async () => {
  const club = await scene.club();
  const offerId = await draftOffer(club);
  const first = await start();
  await publishOn(first, club, offerId);
  await first.stop('SIGKILL');
  expect(await isPending()).toBe(true);

  const second = await start();
  await until(async () => (await tallies()).length > 0);
  await second.stop('SIGKILL');

  await start();
  await until(async () => !(await isPending()));
  expect(await tallies()).toEqual(Array(AUDIENCE).fill({ notices: 1, offers: 1 }));
});

(POSTGRES_URL ? test.each : test.skip.each)([
  [1, 1],
  [8, 5],
])(
  'with two servers, %i offers published at once give each person %i notices, none twice',
  async (offers, notices) => {
    const servers = await Promise.all([start(), start()]);
    const clubs = await times(offers, () => scene.club());
    const drafts = await Promise.all(clubs.map((club) => draftOffer(club)));
    await times(offers, (index) => publishOn(servers[index % 2], clubs[index], drafts[index]));
    await until(async () => !(await isPending()));
    expect(await tallies()).toEqual(Array(AUDIENCE).fill({ notices, offers: notices }));
  },
);
