import { millisecondsInDay } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { DAILY_LIMITS, DailyLimits } from '../src/common/daily-limits';
import { PASSWORD, times, useServer, type Actor } from './harness';
import { publishOffer } from './offers';
import { offerFields } from './routes/scene';
import { chatBetween, connect, next } from './sockets';

const server = useServer({ RATE_LIMITS: 'on' });
afterEach(() => server.db.run(sql`DELETE FROM tallies`));

const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

test('the 51st post of a day is refused by name, in parallel too, and a refused one costs nothing', async () => {
  const ana = await server.player();
  await ana.post('/posts', { uploadId: ana.id }).expect(400);
  const replies = await times(52, (index) => ana.post('/posts', { text: `Gol ${index}` }));
  expect(statusesOf(replies)).toEqual([...Array(50).fill(201), 429, 429]);
  expect(replies.find(({ status }) => status === 429).body.message).toContain('50 posts a day');

  server.clock.advance(millisecondsInDay);
  await ana.post('/posts', { text: 'Otro día' }).expect(201);
});

test('a club keeps 100 drafts', async () => {
  const club = await server.club();
  const replies = await times(101, () => club.post('/offers', offerFields()));
  expect(statusesOf(replies)).toEqual([...Array(100).fill(201), 400]);
  expect(replies.find(({ status }) => status === 400).body.message).toContain('100 drafts');
});

test('sign-in works after the clock is set back', async () => {
  const { email } = await server.player();
  const signIn = () => server.visitor.post('/auth/login', { email, password: PASSWORD });
  await times(10, signIn);
  await signIn().expect(429);
  server.clock.advance(-millisecondsInDay);
  await signIn().expect(200);
});

test('no write in flight outlives the deletion of its account', async () => {
  const club = await server.club({ plan: 'star' });
  const offers = await times(8, () => publishOffer(club));
  const posts = await times(8, async () => (await club.post('/posts', { text: 'Hola' })).body.id);
  for (let round = 0; round < 4; round++) {
    const ana = await server.player();
    const deleted = ana.delete('/me', { password: PASSWORD }).then((reply) => reply);
    const writes = await times(8, async (index) => {
      await new Promise((resolve) => setTimeout(resolve, index * round));
      return Promise.all([
        ana.put(`/posts/${posts[index]}/like`),
        ana.put(`/follows/${club.id}`),
        ana.post(`/offers/${offers[index]}/applications`),
      ]);
    });
    expect((await deleted).status).toBe(204);
    expect(statusesOf(writes.flat()).filter((status) => status >= 300 && status !== 401)).toEqual([]);
    const left = await server.db.all(sql`
      SELECT 'like' AS thing FROM likes WHERE "userId" = ${ana.id}
      UNION ALL SELECT 'follow' FROM follows WHERE "followerId" = ${ana.id}
      UNION ALL SELECT 'application' FROM applications WHERE "applicantId" = ${ana.id} AND status <> 'withdrawn'`);
    expect(left).toEqual([]);
  }
});

const noticesOf = async (actor: Actor) =>
  (await actor.get('/notifications').expect(200)).body.items.map(
    ({ type, detail }) => detail?.status ?? type,
  );

test('applying and withdrawing over and over notifies once a day', async () => {
  const [club, ana] = [await server.club(), await server.player()];
  const offerId = await publishOffer(club);
  const applyAndWithdraw = async () => {
    const { id } = (await ana.post(`/offers/${offerId}/applications`).expect(201)).body;
    await ana.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200);
  };
  for (let round = 0; round < 3; round++) await applyAndWithdraw();
  expect(await noticesOf(club)).toEqual(['withdrawn', 'application']);
  server.clock.advance(millisecondsInDay);
  await applyAndWithdraw();
  expect(await noticesOf(club)).toEqual(['withdrawn', 'application', 'withdrawn', 'application']);
});

test('a club that keeps changing its mind leaves one notice of each answer, the latest first', async () => {
  const [club, ana] = [await server.club(), await server.player({ region: 'ES-TE' })];
  const { id } = (await ana.post(`/offers/${await publishOffer(club)}/applications`).expect(201)).body;
  for (const status of ['shortlisted', 'rejected', 'shortlisted', 'rejected', 'shortlisted'])
    await club.patch(`/applications/${id}`, { status }).expect(200);
  expect(await noticesOf(ana)).toEqual(['shortlisted', 'rejected']);
});

test('asking a club to confirm the same entry again notifies it once', async () => {
  const [club, ana] = [await server.club({ verified: true }), await server.player()];
  const spell = { kind: 'club', name: 'CD Norte', season: '2020/21', clubId: club.id };
  const { id } = (await ana.post('/me/history', spell).expect(201)).body;
  for (let round = 0; round < 3; round++) {
    await ana.post(`/me/history/${id}/confirmation`).expect(200);
    await club.patch(`/confirmations/${id}`, { confirmation: 'declined' }).expect(200);
  }
  expect(await noticesOf(club)).toEqual(['confirmation']);
});

test('a post notifies its first 10 mentions, edits included, and a comment tells the author once', async () => {
  const [ana, ...others] = await times(13, () => server.player());
  const mentioning = (people: Actor[]) => people.map(({ username }) => `@${username}`).join(' ');
  const post = (await ana.post('/posts', { text: mentioning(others.slice(0, 11)) }).expect(201)).body;
  expect(post.mentions).toHaveLength(11);
  await ana.patch(`/posts/${post.id}`, { text: mentioning(others.slice(11)) }).expect(200);
  expect(await Promise.all(others.map(noticesOf))).toEqual([...Array(10).fill(['mention']), [], []]);

  await others[11].post(`/posts/${post.id}/comments`, { text: mentioning([ana]) }).expect(201);
  expect(await noticesOf(ana)).toEqual(['comment']);
});

test('every daily limit holds, and names itself', async () => {
  const [club, ana, eva] = [await server.club(), await server.player(), await server.player()];
  const post = (await eva.post('/posts', { text: 'Hola' })).body;
  const draft = (await club.post('/offers', offerFields())).body;
  const spell = (
    await ana.post('/me/history', { kind: 'club', name: 'CD Norte', season: '2020/21', clubId: club.id })
  ).body;
  const actions = {
    comments: [ana, () => ana.post(`/posts/${post.id}/comments`, { text: 'Bien' })],
    follows: [ana, () => ana.put(`/follows/${eva.id}`)],
    chats: [ana, () => ana.post('/conversations', { userId: eva.id })],
    confirmations: [ana, () => ana.post(`/me/history/${spell.id}/confirmation`)],
    offers: [club, () => club.post(`/offers/${draft.id}/publish`)],
  } as const;
  for (const [action, [actor, act]] of Object.entries(actions)) {
    const { most, en } = DAILY_LIMITS[action];
    await times(most, () => server.app.get(DailyLimits).spend(actor.id, action as never));
    expect((await act().expect(429)).body.message).toContain(`${most} ${en} a day`);
  }
});

test("an account's 11th socket closes its oldest", async () => {
  const ana = await server.player();
  const sockets = [];
  for (let count = 0; count < 10; count++) sockets.push(await connect(server.url, ana.token()));
  await Promise.all([next(sockets[0], 'disconnect'), connect(server.url, ana.token())]);
  expect(sockets[0].heard).toEqual([['socket.crowded', undefined]]);
  expect(sockets.map(({ connected }) => connected)).toEqual([false, ...Array(9).fill(true)]);
});

test('a chat that was only opened is in no list until it has a message', async () => {
  const [ana, eva] = [await server.player(), await server.player()];
  const chat = await chatBetween(ana, eva);
  const listOf = async (actor: Actor) => (await actor.get('/conversations')).body.items.map(({ id }) => id);
  expect([await listOf(ana), await listOf(eva)]).toEqual([[], []]);
  await chat.say(ana, 'Hola');
  expect([await listOf(ana), await listOf(eva)]).toEqual([[chat.id], [chat.id]]);
});
