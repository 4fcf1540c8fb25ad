import { setImmediate } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { times, useServer } from '../../../test/harness';
import { POSTGRES_URL } from '../../../test/postgres';
import { Profile } from '../../profiles/entities/profile.entity';

const server = useServer();
const bioOf = async (userId: string) => (await server.db.orm.findOneByOrFail(Profile, { userId })).bio;

test('the migrations build the schema that the entities describe', async () => {
  const { upQueries } = await server.db.source.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test("one request's rollback cannot lose another's write", async () => {
  const [loser, ...writers] = await times(21, () => server.player());
  const { db } = server;
  await times(20, async (index) => {
    const doomed = db.transaction(async () => {
      await db.orm.update(Profile, loser.id, { bio: 'rolled back' });
      await setImmediate();
      throw new Error('rollback');
    });
    const write = () => db.orm.update(Profile, writers[index].id, { bio: 'kept' });
    await Promise.all([
      expect(doomed).rejects.toThrow('rollback'),
      setImmediate().then(index % 2 ? write : () => db.transaction(write)),
    ]);
  });
  expect(await bioOf(loser.id)).toBeNull();
  expect(await times(20, (index) => bioOf(writers[index].id))).toEqual(Array(20).fill('kept'));
});

test('a nested transaction is undone with the outer one, and its effects never run', async () => {
  const { db } = server;
  const { id } = await server.player();
  const effect = jest.fn();
  const outer = db.transaction(async () => {
    await db.transaction(async () => {
      await db.run(sql`UPDATE profiles SET bio = 'inner' WHERE "userId" = ${id}`);
      db.afterCommit(effect);
    });
    throw new Error('rollback');
  });
  await expect(outer).rejects.toThrow('rollback');
  expect(await bioOf(id)).toBeNull();
  expect(effect).not.toHaveBeenCalled();
});

describe('a transaction that does not wait for an answer', () => {
  const setBio = (id: string) => server.db.send(sql`UPDATE profiles SET bio = 'sent' WHERE "userId" = ${id}`);

  test.each([
    ['last', async () => undefined],
    ['followed by a read', () => server.db.one(sql`SELECT 1`)],
  ])('fails whole, with the first error, if the statement that fails is %s', async (_name, rest) => {
    const { db } = server;
    const { id } = await server.player();
    const effect = jest.fn();
    const failing = db.transaction(async () => {
      await setBio(id);
      await db.send(sql`UPDATE profiles SET username = NULL WHERE "userId" = ${id}`, effect);
      await rest();
    });
    await expect(failing).rejects.toThrow(/not.null/i);
    expect([await bioOf(id), effect.mock.calls]).toEqual([null, []]);
  });

  test('commits only if what it requires is there', async () => {
    const { db } = server;
    const { id } = await server.player();
    const attempt = (bio: string) =>
      db.transaction(async () => {
        await setBio(id);
        await db.require(sql`SELECT 1 FROM profiles WHERE "userId" = ${id} AND bio = ${bio}`, () =>
          Error('no'),
        );
      });
    await expect(attempt('other')).rejects.toThrow('no');
    expect(await bioOf(id)).toBeNull();
    await attempt('sent');
    expect(await bioOf(id)).toBe('sent');
  });
});

(POSTGRES_URL ? test.skip : test)(
  'a full disk gives a clear error, saves nothing, and passes once there is room',
  async () => {
    const player = await server.player();
    const entries = Array.from({ length: 400 }, (_, index) => ({
      kind: 'club',
      name: `Club ${index}`,
      season: '2020',
    }));
    // SQLite raises this limit to the database's present size, and then fails as it does on a full disk.
    await server.db.run(sql`PRAGMA max_page_count = 1`);
    const { body } = await player.post('/me/history/import', { entries }).expect(507);
    expect(body.message).toContain('run out of space');
    expect((await player.get('/me/history').expect(200)).body.items).toEqual([]);
    await server.db.run(sql`PRAGMA max_page_count = 1000000`);
    expect((await player.post('/me/history/import', { entries })).body).toEqual({ added: 400 });
  },
);
