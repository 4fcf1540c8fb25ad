import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { everyPage, PASSWORD, times, useServer, type Actor } from '../../test/harness';
import { publishOffer } from '../../test/offers';

const server = useServer();
let moderator: Actor;
beforeAll(async () => void (moderator = await server.moderator()));

const report = (actor: Actor, targetType: string, targetId: string, reason = 'Insultos') =>
  actor.post('/reports', { targetType, targetId, reason });
const decide = (id: string, outcome: string) => moderator.patch(`/staff/reports/${id}`, { outcome });
const reportsOf = async (id: string, status = 'open') =>
  (await everyPage(moderator, '/staff/reports', { status })).filter(({ targetId }) => targetId === id);
const post = async (actor: Actor, text: string) => (await actor.post('/posts', { text }).expect(201)).body.id;
const signIn = ({ email }: Actor) => server.visitor.post('/auth/login', { email, password: PASSWORD });

test('the queue shows a post as it was reported with every reason, and removing it closes all its reports', async () => {
  const [author, ana, bea] = await times(3, () => server.player());
  const postId = await post(author, 'Un insulto');
  const { id } = (await report(ana, 'post', postId).expect(201)).body;
  await report(ana, 'post', postId, 'Más insultos').expect(201);
  await report(bea, 'post', postId).expect(201);
  await author.patch(`/posts/${postId}`, { text: 'Un saludo' }).expect(200);
  expect(await reportsOf(postId)).toMatchObject([
    { text: 'Un insulto', account: { id: author.id }, reporter: { id: bea.id }, contentGone: false },
    { text: 'Un insulto', reason: 'Más insultos' },
    { id, reason: 'Insultos' },
  ]);

  await decide(id, 'removed').expect(200);
  await author.get(`/posts/${postId}`).expect(404);
  const closed = { outcome: 'removed', decidedBy: moderator.username, contentGone: true, text: null };
  expect(await reportsOf(postId, 'closed')).toMatchObject([closed, closed, closed]);
  await decide(id, 'dismissed').expect(409);
});

test('dismissing leaves a comment and its other reports, and removing takes it away', async () => {
  const [author, ana, bea] = await times(3, () => server.player());
  const comments = `/posts/${await post(ana, 'Mi partido')}/comments`;
  const commentId = (await author.post(comments, { text: 'Qué mala' })).body.id;
  const [first, second] = await times(2, (index) =>
    report([ana, bea][index], 'comment', commentId).expect(201),
  );
  await decide(first.body.id, 'dismissed').expect(200);
  expect((await ana.get(comments)).body.items).toHaveLength(1);
  await decide(second.body.id, 'removed').expect(200);
  expect((await ana.get(comments)).body.items).toEqual([]);
});

test('a report needs a reason, and a target of someone else that the reporter can see', async () => {
  const [ana, bea] = await times(2, () => server.player());
  const postId = await post(bea, 'Hola');
  await report(ana, 'user', bea.id, ' ').expect(400);
  await report(ana, 'user', ana.id).expect(400);
  await report(ana, 'comment', postId).expect(404);
  await report(ana, 'user', randomUUID()).expect(404);
  await bea.put(`/blocks/${ana.id}`);
  await report(ana, 'post', postId).expect(404);
  await report(ana, 'user', moderator.id).expect(404);
});

test('an account can be reported across a block either way, with no chat, and while it is suspended', async () => {
  const [ana, blocked, blocker] = await times(3, () => server.player());
  await ana.put(`/blocks/${blocked.id}`).expect(204);
  await blocker.put(`/blocks/${ana.id}`).expect(204);
  await report(ana, 'user', blocker.id).expect(201);
  await decide((await report(ana, 'user', blocked.id).expect(201)).body.id, 'suspended').expect(200);
  await report(blocker, 'user', blocked.id).expect(201);
  expect(await reportsOf(blocked.id)).toMatchObject([{ accountSuspended: true, accountDeleted: false }]);
  await moderator.delete(`/staff/suspensions/${blocked.id}`).expect(204);
});

test('suspending ends sessions, hides the account and closes its offers, until it is lifted', async () => {
  const [ana, club] = [await server.player(), await server.club({ displayName: 'Club Tramposo' })];
  const found = async () => (await ana.get('/search', { q: 'tramposo' })).body.items;
  const offerId = await publishOffer(club);
  const { id } = (await report(ana, 'user', club.id)).body;
  await decide(id, 'removed').expect(400);
  await decide(id, 'suspended').expect(200);
  await club.get('/me').expect(401);
  await signIn(club).expect(403);
  await ana.get(`/profiles/${club.username}`).expect(404);
  expect(await found()).toEqual([]);
  expect((await moderator.get('/staff/suspensions')).body.items).toMatchObject([
    { account: { id: club.id }, suspendedBy: moderator.username },
  ]);

  await moderator.delete(`/staff/suspensions/${club.id}`).expect(204);
  await moderator.delete(`/staff/suspensions/${club.id}`).expect(404);
  expect(await found()).toHaveLength(1);
  expect((await (await server.signIn(club.email)).get(`/offers/${offerId}`)).body.status).toBe('closed');
  expect(await server.db.all(sql`SELECT "liftedBy" FROM suspensions WHERE "accountId" = ${club.id}`)).toEqual(
    [{ liftedBy: moderator.id }],
  );
});

test('follows and likes leave with a suspension, and come back once both sides are shown', async () => {
  const [ana, bea, cris] = await times(3, () => server.player());
  const postId = await post(ana, 'Mi partido');
  for (const { id } of [ana, cris]) await bea.put(`/follows/${id}`).expect(204);
  for (const fan of [ana, cris]) await fan.put(`/follows/${bea.id}`).expect(204);
  await bea.put(`/posts/${postId}/like`).expect(204);
  const figures = async (username: string) => {
    const { followerCount, followingCount } = (await ana.get(`/profiles/${username}`).expect(200)).body;
    return [followerCount, followingCount, (await ana.get(`/posts/${postId}`)).body.likeCount];
  };

  for (const { id } of [bea, cris])
    await decide((await report(ana, 'user', id)).body.id, 'suspended').expect(200);
  expect(await figures(ana.username)).toEqual([0, 0, 0]);
  await moderator.delete(`/staff/suspensions/${bea.id}`).expect(204);
  expect(await figures(bea.username)).toEqual([1, 1, 1]);
  await moderator.delete(`/staff/suspensions/${cris.id}`).expect(204);
  expect(await figures(bea.username)).toEqual([2, 2, 1]);
});

test('lifting a suspension does not bring back a deleted account', async () => {
  const [ana, bea] = await times(2, () => server.player());
  const { id } = (await report(ana, 'user', bea.id)).body;
  await bea.delete('/me', { password: PASSWORD }).expect(204);
  await decide(id, 'suspended').expect(200);
  await moderator.delete(`/staff/suspensions/${bea.id}`).expect(204);
  await ana.get(`/profiles/${bea.username}`).expect(404);
});
