import { REGION_CODES } from '@cantera/domain/catalog/regions';
import { SPECIALTIES, SPORT_CATALOGS } from '@cantera/domain/catalog/sports';
import * as enums from '@cantera/domain/catalog/enums';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { everyPage, useServer, type Actor } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { storeCrowd } from '../../test/search/crowd';
import { runCantera, spawnServer } from '../../test/server-process';
import { AccountStanding } from '../account/account-standing';
import { AccessTokens } from '../auth/access-tokens';
import { insertMany } from '../common/database/insert-many';
import { Follow } from '../follows/entities/follow.entity';
import { Dice } from '../seed/dice';
import { IndexBuilder } from './index-builder';
import { PeopleSearch } from './people-search';
import { SearchIndex } from './search-index';
import { valueTerm } from './terms';

const dataDir = mkdtempSync(join(tmpdir(), 'cantera-index-'));
const server = useServer({ DATA_DIR: dataDir });
afterAll(() => rmSync(dataDir, { recursive: true, force: true }));

const idsOf = async (actor: Actor, query: object) =>
  (await everyPage(actor, '/search', query)).map(({ id }) => id);
const settings = () => {
  const { databaseUrl } = server.config;
  return { DATA_DIR: dataDir, ...(databaseUrl && { DATABASE_URL: databaseUrl, JWT_SECRET: 'x'.repeat(40) }) };
};

test('a sign-in or a new token in a new week moves an account ahead of its equals', async () => {
  const region = 'ES-SO';
  const [first, second, scout] = [
    await server.player({ region }),
    await server.player({ region }),
    await server.club(),
  ];
  expect(await idsOf(scout, { region })).toEqual([first.id, second.id]);
  server.clock.advance(7 * DAY);
  await server.signIn(second.email);
  expect(await idsOf(scout, { region })).toEqual([second.id, first.id]);
  await server.visitor.post('/auth/refresh', { refreshToken: first.refreshToken }).expect(200);
  expect(await idsOf(scout, { region })).toEqual([first.id, second.id]);
});

test('someone is new on joining and on becoming available, and not on any other edit', async () => {
  const [scout, region] = [await server.club(), 'ES-TE'];
  const countSince = async (since: number) =>
    server.app
      .get(PeopleSearch)
      .countNew(await server.app.get(AccessTokens).viewerOf(scout.token()), { region }, since);
  const beforeJoining = server.clock.now() - 1;
  const player = await server.player({ region });
  expect(await countSince(beforeJoining)).toBe(1);

  const seen = server.clock.now();
  server.clock.advance(DAY);
  await player.patch('/me', { heightCm: 170, region }).expect(200);
  expect(await countSince(seen)).toBe(0);
  await player.patch('/me', { available: true }).expect(200);
  expect(await countSince(seen)).toBe(1);
});

test('on the 18th birthday the shield ends, and distances leave the coarse grid', async () => {
  const [place, birthday] = [{ lat: 41.04, lng: -1.04 }, Date.parse('2040-06-14T22:00:00Z')];
  const [scout, verified] = [await server.club(), await server.club({ verified: true })];
  const player = await server.player(place);
  await server.setProfile(player.id, { birthDate: '2022-06-15' });
  const distances = async (club: Actor) =>
    (await everyPage(club, '/search', { ...place, radiusKm: 20 })).map(({ distanceKm }) => distanceKm);

  server.clock.set(new Date(birthday - 20_000).toISOString());
  expect([await distances(scout), await distances(verified)]).toEqual([[], [6]]);
  server.clock.set(new Date(birthday).toISOString());
  expect([await distances(scout), await distances(verified)]).toEqual([[0], [0]]);
});

test('an account that leaves a rank and comes back is found once, as it is now, before and after a compaction', async () => {
  const [scout, player] = [await server.club(), await server.player({ displayName: 'Primera' })];
  await player.patch('/me', { available: true, displayName: 'Segunda' }).expect(200);
  await player.patch('/me', { available: false, displayName: 'Tercera' }).expect(200);
  const found = () => Promise.all(['primera', 'segunda', 'tercera'].map((q) => idsOf(scout, { q })));
  expect(await found()).toEqual([[], [], [player.id]]);
  await server.app.get(IndexBuilder).tidy();
  await server.app.get(SearchIndex).terms.compact();
  expect(await found()).toEqual([[], [], [player.id]]);
});

describe('a minor is found by their circle', () => {
  const minorIn = async (region: string) => {
    const minor = await server.player({ region });
    const birthDate = new Date(server.clock.now() - 15.5 * 365 * DAY).toISOString().slice(0, 10);
    await server.setProfile(minor.id, { birthDate });
    return minor;
  };

  test('from the moment of a follow or an application, and until it is taken back', async () => {
    const region = 'ES-CU';
    const [minor, followed, sought] = [await minorIn(region), await server.club(), await server.club()];
    const seen = () => Promise.all([followed, sought].map((club) => idsOf(club, { region })));
    expect(await seen()).toEqual([[], []]);
    await minor.put(`/follows/${followed.id}`).expect(204);
    expect(await seen()).toEqual([[minor.id], []]);
    await applyTo(minor, await publishOffer(sought));
    await minor.delete(`/follows/${followed.id}`).expect(204);
    expect(await seen()).toEqual([[], [minor.id]]);
  });

  test('even if they edit their profile while the one they follow is suspended', async () => {
    const region = 'ES-ZA';
    const [minor, club, standing] = [
      await minorIn(region),
      await server.club(),
      server.app.get(AccountStanding),
    ];
    await minor.put(`/follows/${club.id}`).expect(204);
    await standing.close(club.id, 'suspended', server.clock.now());
    await minor.patch('/me', { heightCm: 170 }).expect(200);
    await standing.reinstate(club.id);
    expect(await idsOf(await server.signIn(club.email), { region })).toEqual([minor.id]);
  });

  test('and by no one else, however many they follow', async () => {
    const region = 'ES-P';
    const [minor, followed, stranger] = [await minorIn(region), await server.club(), await server.club()];
    const crowd = await storeCrowd(server, new Dice(1), 501, () => ({ hidden: false }));
    const follows = crowd.map(({ userId }) => ({ followerId: minor.id, followeeId: userId, createdAt: 0 }));
    await insertMany(server.db, Follow, follows);
    await minor.put(`/follows/${followed.id}`).expect(204);
    expect([await idsOf(followed, { region }), await idsOf(stranger, { region })]).toEqual([[minor.id], []]);
  });
});

test('a second position follows the sport, and is found', async () => {
  const [scout, region] = [await server.club(), 'ES-AV'];
  const player = await server.player({
    region,
    positionCode: 'striker',
    secondPositionCode: 'goalkeeper',
    relocates: true,
  });
  expect(await idsOf(scout, { region, position: 'goalkeeper', relocates: true })).toEqual([player.id]);
  expect(
    (await player.patch('/me', { secondPositionCode: 'setter' }).expect(400)).body.fields,
  ).toHaveProperty('secondPositionCode');
  expect((await player.patch('/me', { sport: 'futsal' }).expect(200)).body.secondPositionCode).toBeNull();
  expect(await idsOf(scout, { region, position: 'goalkeeper' })).toEqual([]);
});

test('the longest career of the longest names is indexed whole', async () => {
  const [scout, player] = [await server.club(), await server.player()];
  const entries = Array.from({ length: 500 }, (_, at) => ({
    kind: 'club',
    season: '2020/21',
    name: `c${at}x${'ñ語'.repeat(57)}`,
  }));
  await player.post('/me/history/import', { entries }).expect(201);
  for (const { name } of [entries[0], entries[499]])
    expect(await idsOf(scout, { playedAt: name })).toEqual([player.id]);
});

test('cantera reindex takes up direct edits while the server runs', async () => {
  const [scout, player] = [await server.club(), await server.player({ displayName: 'Antigua' })];
  await server.db.run(sql`UPDATE profiles SET "displayName" = 'Reciente' WHERE "userId" = ${player.id}`);
  expect(await idsOf(scout, { q: 'reciente' })).toEqual([]);
  const { code, output } = await runCantera(['reindex'], settings());
  expect([code, output]).toEqual([0, expect.stringMatching(/Indexed (\d+) of \1 accounts/)]);
  expect([await idsOf(scout, { q: 'reciente' }), await idsOf(scout, { q: 'antigua' })]).toEqual([
    [player.id],
    [],
  ]);
});

test('a start rebuilds an index of another layout, with progress, and the next start does not', async () => {
  const [scout, player] = [await server.club(), await server.player({ displayName: 'Perdida' })];
  await server.db.run(sql`DELETE FROM search_entries`);
  await server.db.run(sql`UPDATE search_layout SET layout = 'older'`);
  for (const rebuilds of [true, false]) {
    const started = await spawnServer(settings());
    await started.stop();
    expect(/search index: (\d+) of \1 accounts/.test(started.log.text)).toBe(rebuilds);
  }
  expect(await idsOf(scout, { q: 'perdida' })).toEqual([player.id]);
});

test('no two values of any fields share a term', () => {
  const fields =
    'sport role position category level branch birthDate country region dominantSide available relocates verified history specialty a b c d';
  const catalog = SPORT_CATALOGS.flatMap(({ positions, categories }) => [...positions, ...categories]);
  const codes = [...catalog, ...Object.values(SPECIALTIES).flat()].map(({ code }) => code);
  const marks = ['true', 'federated', 'confirmed', 'federatedAndConfirmed', 'title'];
  const values = [...new Set([null, ...marks, ...codes, ...REGION_CODES, ...Object.values(enums).flat()])];
  const terms = fields
    .split(' ')
    .flatMap((field) => values.map((value) => valueTerm(field, value as string)));
  expect(new Set(terms).size).toBe(terms.length);
});
