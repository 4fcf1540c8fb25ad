import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { times, useServer } from '../../test/harness';
import { matchesOf, saveSearch, ALERTED } from '../../test/matches';
import { draftOffer, publishOffer } from '../../test/offers';
import { PeopleAlerts } from './people-alerts';

const server = useServer();

const listOf = async (actor) => (await actor.get('/me/searches').expect(200)).body.items;
const countsOf = async (actor) => (await listOf(actor)).map(({ newCount }) => newCount);
const MINOR = { birthDate: `${new Date().getFullYear() - 16}-01-01` };

test('searches are listed newest first, tidied, and only to their owner', async () => {
  const [club, other] = [await server.club(), await server.club()];
  const first = await saveSearch(club, 'people', { ageMin: '18', verified: false, q: ' ' }, 'Porteras');
  const second = await saveSearch(club, 'offers', { region: 'ES-M,ES-TO' });
  expect(await listOf(club)).toMatchObject([
    { id: second, target: 'offers', name: null, newCount: 0 },
    { id: first, target: 'people', name: 'Porteras', newCount: 0 },
  ]);
  expect((await listOf(club))[1].query).toEqual({ ageMin: 18 });

  await other.post(`/me/searches/${first}/seen`).expect(404);
  await other.delete(`/me/searches/${first}`).expect(404);
  await club.delete(`/me/searches/${second}`).expect(204);
  expect([await listOf(other), await listOf(club)]).toMatchObject([[], [{ id: first }]]);
});

test.each([
  ['people', { sort: 'richest' }, 'query.sort'],
  ['people', { region: 'ES-XX' }, 'query.region'],
  ['people', { forMe: true }, 'query.forMe'],
  ['people', { ageMin: 30, ageMax: 20 }, 'query.ageMax'],
  ['offers', { q: 'ana' }, 'query.q'],
  ['offers', { lat: 40 }, 'query.lng'],
  ['offers', { cursor: 'abc' }, 'query.cursor'],
  ['offers', [], 'query'],
  ['clubs', {}, 'target'],
])('a search of %s for %j is refused, naming %s', async (target, query, field) => {
  const { body } = await (await server.player()).post('/me/searches', { target, query }).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('the limit of 20 holds for parallel requests', async () => {
  const ana = await server.player();
  const replies = await times(24, () => ana.post('/me/searches', { target: 'offers', query: {} }));
  const refused = replies.filter(({ status }) => status === 400);
  expect(refused.map(({ body }) => body.message)).toEqual(Array(4).fill(expect.stringContaining('20')));
  expect(await listOf(ana)).toHaveLength(20);
});

test('people count as new when they join or become available, until the search is opened', async () => {
  const local = { region: 'ES-SO' };
  const [club, busy, veteran] = [
    await server.club(),
    await server.player({ ...local, available: false }),
    await server.player(local),
  ];
  const id = await saveSearch(club, 'people', local);
  await veteran.patch('/me', { bio: 'Sigo aquí' }).expect(200);
  await server.player();
  expect(await countsOf(club)).toEqual([0]);
  await server.player(local);
  await busy.patch('/me', { available: true }).expect(200);
  expect(await countsOf(club)).toEqual([2]);
  expect((await club.post(`/me/searches/${id}/seen`).expect(200)).body.newCount).toBe(0);
  expect(await countsOf(club)).toEqual([0]);
});

test('offers count as new from their first publication, while they are open', async () => {
  const [ana, club] = [await server.player(), await server.club({ plan: 'star' })];
  const [reopened, draft] = [await publishOffer(club), await draftOffer(club)];
  await saveSearch(ana, 'offers', { clubId: club.id });
  await club.post(`/offers/${reopened}/close`);
  await club.post(`/offers/${reopened}/publish`).expect(200);
  await club.post(`/offers/${await publishOffer(club)}/close`);
  expect(await countsOf(ana)).toEqual([0]);
  await club.post(`/offers/${draft}/publish`).expect(200);
  expect(await countsOf(ana)).toEqual([1]);
  await ana.put(`/blocks/${club.id}`);
  expect(await countsOf(ana)).toEqual([0]);
});

describe('a saved search of people', () => {
  /** The first call may join a round under way. */
  async function check() {
    await server.app.get(PeopleAlerts).checkDue();
    await server.app.get(PeopleAlerts).checkDue();
  }

  test('counts and announces no one whom its owner cannot see', async () => {
    const local = { region: 'ES-TE' };
    const [plain, verified] = [await server.club(ALERTED), await server.club({ ...ALERTED, verified: true })];
    const [, id] = [await saveSearch(plain, 'people', local), await saveSearch(verified, 'people', local)];
    const blocker = await server.player();
    await blocker.put(`/blocks/${plain.id}`);
    await blocker.patch('/me', local).expect(200);
    await server.player({ ...local, ...MINOR });
    await check();
    expect([await countsOf(plain), await matchesOf(plain)]).toEqual([[0], []]);
    expect([await countsOf(verified), await matchesOf(verified)]).toEqual([[2], [id]]);
  });

  test('speaks at most once a day, and only of people whom it has not announced', async () => {
    const local = { region: 'ES-ZA' };
    const club = await server.club(ALERTED);
    const id = await saveSearch(club, 'people', local, 'Zamora');
    await check();
    expect(await matchesOf(club)).toEqual([]);

    await server.player(local);
    await check();
    await times(2, () => server.player(local));
    server.clock.advance(23 * millisecondsInHour);
    await check();
    expect(await matchesOf(club)).toEqual([id]);

    for (const wait of [2 * millisecondsInHour, 2 * millisecondsInDay]) {
      server.clock.advance(wait);
      await check();
    }
    expect((await club.get('/notifications')).body.items.map(({ detail }) => detail)).toEqual([
      { of: 'people', name: 'Zamora', query: local, count: 2 },
      { of: 'people', name: 'Zamora', query: local, count: 1 },
    ]);
  });
});
