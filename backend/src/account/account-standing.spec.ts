import sql from 'sql-template-tag';
import { everyPage, PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { suspend, wrongCounts } from '../../test/ties';
import { FEW } from '../profiles/crowds';
import { AccountStanding } from './account-standing';
import { ShelvedTies } from './shelved-ties';

const server = useServer();

/** Stops the moving of ties after some batches, as a crash would. */
async function cutShort(
  batches: number,
  method: 'shelveSome' | 'restoreSome',
  work: () => PromiseLike<unknown>,
) {
  const ties = server.app.get(ShelvedTies);
  const move = ties[method].bind(ties);
  const spy = jest
    .spyOn(ties, method)
    .mockImplementation((id) => (batches-- > 0 ? move(id) : Promise.reject(new Error('Cut short'))));
  server.app.useLogger(false);
  await work();
  spy.mockRestore();
  expect(await server.db.all(sql`SELECT 1 FROM unsettled_accounts`)).toHaveLength(1);
}

describe.each([
  ['a few', 2],
  ['a crowd', FEW + 5],
])('among %s', (_, others) => {
  let moderator: Actor, star: Actor, fan: Actor, reader: Actor;
  let postId: string;

  beforeAll(async () => {
    [moderator, star, reader] = [
      await server.moderator(),
      await server.club(),
      await server.club({ verified: true }),
    ];
    fan = await server.player({ birthDate: `${new Date().getFullYear() - 16}-01-01` });
    postId = (await star.post('/posts', { text: 'Pruebas' })).body.id;
    for (const each of [fan, ...(await times(others, () => server.player()))]) {
      await each.put(`/follows/${star.id}`).expect(204);
      await each.put(`/posts/${postId}/like`).expect(204);
      await each.post(`/posts/${postId}/comments`, { text: 'Voy' }).expect(201);
    }
    await star.put(`/follows/${fan.id}`).expect(204);
    await times(25, (index) => fan.post('/posts', { text: `Día ${index}` }).expect(201));
  });

  async function expectFanShown(shown: boolean) {
    const extra = Number(shown);
    for (const viewer of [star, reader]) {
      expect((await viewer.get(`/profiles/${star.username}`)).body).toMatchObject({
        followerCount: others + extra,
        followingCount: extra,
      });
      expect((await viewer.get(`/posts/${postId}`)).body).toMatchObject({
        likeCount: others + extra,
        commentCount: others + extra,
      });
      expect(await everyPage(viewer, `/accounts/${star.id}/followers`)).toHaveLength(others + extra);
    }
    expect((await star.get('/feed')).body.items).toHaveLength(shown ? 20 : 1);
    await server.visitor
      .post('/auth/login', { email: fan.email, password: PASSWORD })
      .expect(shown ? 200 : 403);
    expect(await wrongCounts(server.db)).toEqual([]);
  }
  const lift = () => moderator.delete(`/staff/suspensions/${fan.id}`).expect(204);
  const runJob = () => server.app.get(AccountStanding).settleLeftovers();

  test.each([0, 1, 2, 3, 4])('nothing of an account shows when a crash follows batch %i', async (batches) => {
    await cutShort(batches, 'shelveSome', () => suspend(moderator, reader, fan));
    await expectFanShown(false);
    await runJob();
    await expectFanShown(false);
    await cutShort(batches, 'restoreSome', lift);
    await expectFanShown(false);
    await runJob();
    await expectFanShown(true);
  });

  test('a change of mind halfway turns the ties round', async () => {
    await cutShort(2, 'shelveSome', () => suspend(moderator, reader, fan));
    await cutShort(1, 'restoreSome', lift);
    await suspend(moderator, reader, fan);
    await runJob();
    await expectFanShown(false);
    await lift();
    await expectFanShown(true);
  });
});
