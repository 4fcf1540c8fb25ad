import { catalogOf } from '@cantera/domain/catalog/sports';
import type { StatEntry } from '@cantera/domain/history/replies';
import { times, useServer } from '../../test/harness';
import { addEntry } from '../../test/history';

const server = useServer();
const played = (value: number) => ({ metricCode: 'matches_played', value });

test('a season is replaced as a whole, and keeps the sport that it was saved under', async () => {
  const [owner, visitor] = await times(2, () => server.player());
  await owner
    .put('/me/stats', { season: '2022-23', values: [played(9), { metricCode: 'goals', value: 2 }] })
    .expect(200);
  await times(5, () => owner.put('/me/stats', { season: '22/23', values: [played(30)] }).expect(200));
  await owner.patch('/me', { sport: 'basketball' }).expect(200);
  await owner
    .put('/me/stats', { season: '2024', values: [{ metricCode: 'games_played', value: 12 }] })
    .expect(200);
  expect((await visitor.get(`/profiles/${owner.username}`)).body.stats).toMatchObject([
    { sport: 'basketball', season: '2024', value: 12 },
    { sport: 'football', season: '2022/23', ...played(30) },
  ]);
  await owner.put('/me/stats', { season: '2022/23', sport: 'football', values: [] }).expect(200);
  expect((await owner.get('/me/stats')).body.items).toHaveLength(1);
});

test.each([
  [{ values: [played(101)] }, 'values.0.value'],
  [{ values: [played(1.5)] }, 'values.0.value'],
  [{ values: [played(1), played(2)] }, 'values.1.metricCode'],
  [{ values: [{ metricCode: 'home_runs', value: 1 }] }, 'values.0.metricCode'],
  [{ season: '2015-2019' }, 'season'],
])('refuses %j', async (fields, field) => {
  const owner = await server.player();
  const { body } = await owner.put('/me/stats', { season: '2022', values: [], ...fields }).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('a metric takes as many decimals as the catalog gives it', async () => {
  const owner = await server.player({ sport: 'baseball' });
  const metricCode = catalogOf('baseball').metrics.find(({ decimals }) => decimals === 3)?.code;
  const save = (value: unknown) =>
    owner.put('/me/stats', { season: '2022', values: [{ metricCode, value }] });
  expect((await save('0,312').expect(200)).body.items[0].value).toBe(0.312);
  await save(0.3125).expect(400);
});

test.each(['ES', 'MX'])('2.000 and 2,000 minutes are two thousand in %s', async (country) => {
  const owner = await server.player({ country });
  for (const value of ['2.000', '2,000']) {
    const values = [{ metricCode: 'minutes_played', value }];
    expect((await owner.put('/me/stats', { season: '2022', values }).expect(200)).body.items).toMatchObject([
      { value: 2000 },
    ]);
  }
});

test('a season with two clubs has a line for each, which goes and comes back with its spell', async () => {
  const owner = await server.player();
  const autumn = await addEntry(owner, { season: '2020/21 - 2022/23' });
  const spring = await addEntry(owner, { name: 'UD Páramo', season: '2022/23' });
  const save = (spellId: string, value: number) =>
    owner.put('/me/stats', { season: '2022/23', spellId, values: [played(value)] }).expect(200);
  const lines = async () =>
    (await owner.get('/me/stats')).body.items.map(({ spellId, value }: StatEntry) => [spellId, value]);
  await save(autumn.id, 9);
  await save(spring.id, 14);
  await save(autumn.id, 11);
  const both = [
    [autumn.id, 11],
    [spring.id, 14],
  ];
  expect(await lines()).toEqual(both);
  await owner.delete(`/me/history/${autumn.id}`).expect(204);
  expect(await lines()).toEqual([[spring.id, 14]]);
  await owner.post(`/me/history/${autumn.id}/restore`).expect(200);
  expect(await lines()).toEqual(both);
});

test("a spell's total may pass one season's range, where the metric adds up", async () => {
  const owner = await server.player();
  const { id: spellId } = await addEntry(owner, { season: '2012/13 - 2015/16' });
  const save = (value: object) => owner.put('/me/stats', { spellId, values: [value] });
  expect((await save(played(140)).expect(200)).body.items).toMatchObject([{ season: null, value: 140 }]);
  await save(played(401)).expect(400);
  await save({ metricCode: 'pass_accuracy', value: 140 }).expect(400);
  await owner.put('/me/stats', { values: [played(1)] }).expect(400);
});

test("a line needs one's own spell, in a season of that spell", async () => {
  const [owner, other] = await times(2, () => server.player());
  const [spell, trophy] = [await addEntry(owner), await addEntry(owner, { kind: 'trophy' })];
  const save = (fields: object) =>
    owner.put('/me/stats', { season: '2019/20', spellId: spell.id, values: [played(3)], ...fields });
  for (const { id } of [trophy, await addEntry(other)])
    expect((await save({ spellId: id }).expect(400)).body.fields).toHaveProperty('spellId');
  expect((await save({ season: '2021/22' }).expect(400)).body.fields).toHaveProperty('season');

  await save({}).expect(200);
  await owner.patch(`/me/history/${spell.id}`, { season: '2010/11', version: 1 }).expect(200);
  expect((await save({ values: [] }).expect(200)).body.items).toEqual([]);
});
