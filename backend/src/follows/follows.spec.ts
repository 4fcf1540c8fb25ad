import { everyPage, PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { Follow } from './entities/follow.entity';

const server = useServer();
const pageOf = async (viewer: Actor, owner: Actor) => (await viewer.get(`/profiles/${owner.username}`)).body;

test('parallel follows leave the right count and list, which respect blocks and deletions', async () => {
  const [ana, ...fans] = await times(23, () => server.player());
  await times(44, (index) => fans[index % 22].put(`/follows/${ana.id}`).expect(204));
  expect(await pageOf(fans[0], ana)).toMatchObject({ following: true, followerCount: 22, followingCount: 0 });
  const listed = await everyPage(ana, `/accounts/${ana.id}/followers`);
  expect(listed.map(({ id }) => id).sort()).toEqual(fans.map(({ id }) => id).sort());
  await fans[1].put(`/blocks/${fans[0].id}`);
  await fans[0].put(`/blocks/${fans[1].id}`).expect(204);
  await fans[2].delete('/me', { password: PASSWORD }).expect(204);
  expect((await pageOf(fans[0], ana)).followerCount).toBe(20);
  expect(await everyPage(fans[0], `/accounts/${ana.id}/followers`)).toHaveLength(20);
});

test('following again and again notifies once', async () => {
  const [ana, bea] = await times(2, () => server.player());
  for (const method of ['put', 'delete', 'put', 'delete'] as const)
    await bea[method](`/follows/${ana.id}`).expect(204);
  expect(await everyPage(ana, '/notifications')).toMatchObject([{ type: 'follow', targetId: bea.id }]);
  await ana.put(`/follows/${ana.id}`).expect(400);
});

test('a block removes the follows both ways, also under racing follows', async () => {
  const [ana, bea] = await times(2, () => server.player());
  const follow = (index: number) =>
    index % 2 ? ana.put(`/follows/${bea.id}`) : bea.put(`/follows/${ana.id}`);
  await times(2, follow);
  const replies = await times(20, (index) => (index === 8 ? ana.put(`/blocks/${bea.id}`) : follow(index)));
  for (const { status } of replies) expect([204, 404]).toContain(status);
  expect(await server.db.orm.countBy(Follow, [{ followerId: ana.id }, { followerId: bea.id }])).toBe(0);
  expect([await everyPage(ana, '/blocks'), await everyPage(bea, '/blocks')]).toMatchObject([
    [{ id: bea.id }],
    [],
  ]);
  await ana.delete(`/blocks/${bea.id}`).expect(204);
  await follow(0).expect(204);
});
