import { catalogOf } from '@cantera/domain/catalog/sports';
import { times, useServer } from '../../test/harness';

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
