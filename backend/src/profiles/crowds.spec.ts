import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { everyPage, PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { publishOffer } from '../../test/offers';
import { RedatedTies } from '../account/redated-ties';
import { dateIn } from '../common/clock';
import { FEW } from './crowds';
import { visibleTo } from './visibility';

const server = useServer();
const SIZE = FEW + 30;

test('the counts of a crowd are those of the people whom each viewer can see, whatever happens to them', async () => {
  server.clock.set('2031-03-01T12:00:00Z');
  const [star, moderator] = [await server.club({ verified: true }), await server.moderator()];
  const born = (index: number) =>
    index % 3 ? '2000-05-10' : `2013-03-${String(2 + (index % 5)).padStart(2, '0')}`;
  const fans = await times(SIZE, (index) => server.player({ birthDate: born(index) }));
  const viewers = [
    await server.player(),
    await server.club(),
    await server.club({ verified: true }),
    fans[0],
    star,
  ];
  const { id: postId } = (await star.post('/posts', { text: 'Pruebas' }).expect(201)).body;
  const offerId = await publishOffer(viewers[1], { closesAt: '2031-12-01' });
  const join = async (fan: Actor) => {
    await fan.put(`/follows/${star.id}`);
    await fan.put(`/posts/${postId}/like`);
    await fan.post(`/posts/${postId}/comments`, { text: 'Voy' });
  };
  for (const fan of fans) await join(fan);

  const suspended = new Set<Actor>();
  async function suspend(fan: Actor) {
    if (suspended.size === suspended.add(fan).size) return;
    const { id } = (
      await viewers[0].post('/reports', { targetType: 'user', targetId: fan.id, reason: 'Spam' })
    ).body;
    await moderator.patch(`/staff/reports/${id}`, { outcome: 'suspended' }).expect(200);
  }
  const events: ((fan: Actor, viewer: Actor) => PromiseLike<unknown>)[] = [
    join,
    suspend,
    (fan) => fan.delete(`/follows/${star.id}`),
    (fan) => fan.delete(`/posts/${postId}/like`),
    (fan, viewer) => fan.put(`/follows/${viewer.id}`),
    (fan, viewer) => fan.put(`/blocks/${viewer.id}`),
    (fan, viewer) => viewer.put(`/blocks/${fan.id}`).then(() => fan.put(`/blocks/${viewer.id}`)),
    (fan) => fan.post(`/offers/${offerId}/applications`),
    (fan) => server.setProfile(fan.id, { birthDate: '2015-01-01' }),
    (fan) => server.setProfile(fan.id, { birthDate: null }),
    (fan) => server.setProfile(fan.id, { birthDate: '1990-01-01' }),
  ];
  async function compare() {
    for (const viewer of viewers) {
      const followers = await everyPage(viewer, `/accounts/${star.id}/followers`);
      const comments = await everyPage(viewer, `/posts/${postId}/comments`);
      const { verified, accountType } = (await viewer.get('/me')).body;
      const onlooker = {
        id: viewer.id,
        accountType,
        verified,
        now: server.clock.now(),
        today: dateIn('Europe/Madrid', server.clock.now()),
      };
      const likes = await server.db.all(sql`
        SELECT 1 FROM likes l JOIN profiles p ON p."userId" = l."userId" WHERE ${visibleTo(onlooker, 'p')}`);
      expect((await viewer.get(`/profiles/${star.username}`)).body.followerCount).toBe(followers.length);
      expect((await viewer.get(`/posts/${postId}`)).body).toMatchObject({
        likeCount: likes.length,
        commentCount: comments.length,
      });
    }
  }

  const others = fc.integer({ min: 1, max: SIZE - 1 });
  const draws = fc.sample(fc.tuple(others, fc.nat(viewers.length - 1)), {
    seed: 20,
    numRuns: 6 * events.length,
  });
  for (const [turn, [fan, viewer]] of draws.entries()) {
    await events[turn % events.length](fans[fan], viewers[viewer]);
    if ((turn + 1) % (2 * events.length)) continue;
    await compare();
    await server.app.get(RedatedTies).moveAll();
    await compare();
    // Some turn 18.
    server.clock.advance(millisecondsInDay);
  }
  const totals = await server.db.all<{ total: number }>(
    sql`SELECT total FROM tie_counts WHERE born = '' AND "ownerId" IN (${star.id}, ${postId})`,
  );
  expect(totals.map(({ total }) => total > FEW + 6)).toEqual([true, true, true]);

  for (const { id } of suspended) await moderator.delete(`/staff/suspensions/${id}`).expect(204);
  await fans[SIZE - 1].delete('/me', { password: PASSWORD });
  await compare();
  await star.delete(`/posts/${postId}`).expect(204);
  expect(
    await server.db.all(sql`SELECT 1 FROM tie_counts WHERE total <= 0 OR "ownerId" = ${postId}`),
  ).toEqual([]);
});
