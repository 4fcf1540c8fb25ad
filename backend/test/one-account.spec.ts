import { millisecondsInDay } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { PASSWORD, times, useServer } from './harness';
import { publishOffer } from './offers';
import { offerFields } from './routes/scene';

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
