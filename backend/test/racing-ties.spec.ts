import fc from 'fast-check';
import sql from 'sql-template-tag';
import { RedatedTies } from '../src/account/redated-ties';
import { PASSWORD, times, useServer, type Actor } from './harness';
import { wrongCounts } from './ties';

const server = useServer();
const [PEOPLE, ROUNDS, AT_ONCE] = [12, 25, 30];
const followUpDates = () => server.app.get(RedatedTies).moveAll();

// It means most on PostgreSQL, where a deadlock answers 503.
test('counts stay exact, with no deadlock, when ties race with suspension, deletion and new birth dates', async () => {
  const moderators = await times(3, () => server.moderator());
  const reporter = await server.club({ verified: true });
  const year = new Date().getFullYear() - 16;
  const newPerson = () => server.player({ birthDate: `${year}-01-01` });
  const people = await times(PEOPLE, newPerson);
  const posts: string[] = [];
  const write = async (index: number) => {
    const reply = await people[index].post('/posts', { text: 'Pruebas' });
    posts[index] = reply.body.id ?? posts[index];
    return reply;
  };
  await times(PEOPLE, write);
  const suspended = new Set<number>();
  const deleted = new Set<number>();

  type Act = (one: number, other: number) => PromiseLike<{ status: number }>;
  const follow: Act = (one, other) => people[one].put(`/follows/${people[other].id}`);
  const like: Act = (one, other) => people[one].put(`/posts/${posts[other]}/like`);
  const comment: Act = (one, other) => people[one].post(`/posts/${posts[other]}/comments`, { text: 'Voy' });
  const redate: Act = (one, other) =>
    // Only a later date applies at once, so the stored one is set back in between.
    other % 2
      ? people[one].patch('/me', { birthDate: `${year}-01-02` })
      : server.setProfile(people[one].id, { birthDate: `${year}-01-01` }).then(() => ({ status: 200 }));
  const lift: Act = (one, other) => moderators[other % 3].delete(`/staff/suspensions/${people[one].id}`);
  const acts: Act[] = [
    ...[follow, like, comment, redate].flatMap((act) => [act, act, act, act]),
    () => followUpDates().then(() => ({ status: 200 })),
    (one, other) => people[one].delete(`/follows/${people[other].id}`),
    (one, other) => people[one].delete(`/posts/${posts[other]}/like`),
    (one, other) =>
      people[one]
        .put(`/blocks/${people[other].id}`)
        .then((reply) => (reply.ok ? people[one].delete(`/blocks/${people[other].id}`) : reply)),
    (one) => people[one].delete(`/posts/${posts[one]}`).then((reply) => (reply.ok ? write(one) : reply)),
    async (one, other) => {
      const report = { targetType: 'user', targetId: people[one].id, reason: 'Spam' };
      const filed = await reporter.post('/reports', report);
      if (!filed.ok) return filed;
      suspended.add(one);
      const decided = await moderators[other % 3].patch(`/staff/reports/${filed.body.id}`, {
        outcome: 'suspended',
      });
      return decided.ok && other % 2 ? lift(one, other) : decided;
    },
    async (one, other) => {
      if (other % 3) return lift(one, other);
      const reply = await people[one].delete('/me', { password: PASSWORD });
      if (reply.ok) deleted.add(one);
      return reply;
    },
  ];

  async function befriend(person: Actor) {
    for (const act of [follow, like]) await times(PEOPLE, (other) => act(people.indexOf(person), other));
  }
  const person = fc.nat(PEOPLE - 1);
  const rounds = fc.sample(
    fc.array(fc.tuple(fc.nat(acts.length - 1), person, person), { minLength: AT_ONCE, maxLength: AT_ONCE }),
    { seed: 19, numRuns: ROUNDS, unbiased: true },
  );
  for (const each of [...people, ...people]) await befriend(each);
  for (const round of rounds) {
    const replies = await Promise.all(round.map(([act, one, other]) => acts[act](one, other)));
    expect(round.filter((_, index) => replies[index].status >= 500)).toEqual([]);
    await followUpDates();
    expect(await wrongCounts(server.db)).toEqual([]);
    expect(await misplacedTies()).toEqual([]);

    for (const index of new Set([...suspended, ...deleted])) {
      await lift(index, 0);
      people[index] = deleted.has(index) ? await newPerson() : await server.signIn(people[index].email);
      await write(index);
      await befriend(people[index]);
    }
    suspended.clear();
    deleted.clear();
  }
  for (const table of [
    sql`follows`,
    sql`likes`,
    sql`shelved_follows`,
    sql`shelved_likes`,
    sql`comments WHERE shelved = 1`,
  ])
    expect(await server.db.one(sql`SELECT 1 FROM ${table}`)).toBeDefined();
});

test('fans of the same clubs can swap birth dates at once', async () => {
  const year = new Date().getFullYear() - 16;
  const [clubs, fans] = [await times(8, () => server.club()), await times(8, () => server.player())];
  for (const club of clubs)
    await times(fans.length, (index) => fans[index].put(`/follows/${club.id}`).expect(204));
  for (let round = 0; round < 20; round++) {
    await times(fans.length, async (index) => {
      await server.setProfile(fans[index].id, { birthDate: `${year}-01-0${1 + ((index + round) % 2)}` });
      await followUpDates();
    });
  }
  await followUpDates();
  expect(await wrongCounts(server.db)).toEqual([]);
});

/** A batch that failed leaves its account unsettled, though its request succeeds. */
const misplacedTies = () =>
  server.db.all(sql`
    WITH gone AS (SELECT "userId" FROM profiles WHERE hidden = TRUE)
    SELECT 'unsettled' AS tie FROM unsettled_accounts
    UNION ALL SELECT 'follow' FROM follows WHERE "followerId" IN (SELECT * FROM gone) OR "followeeId" IN (SELECT * FROM gone)
    UNION ALL SELECT 'shelved follow' FROM shelved_follows
      WHERE "followerId" NOT IN (SELECT * FROM gone) AND "followeeId" NOT IN (SELECT * FROM gone)
    UNION ALL SELECT 'like' FROM likes WHERE "userId" IN (SELECT * FROM gone)
    UNION ALL SELECT 'shelved like' FROM shelved_likes WHERE "userId" NOT IN (SELECT * FROM gone)
    UNION ALL SELECT 'comment' FROM comments WHERE (shelved = 1) <> ("authorId" IN (SELECT * FROM gone))`);
