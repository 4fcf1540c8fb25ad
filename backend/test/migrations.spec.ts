import sql from 'sql-template-tag';
import { SearchKeys1800000000013 } from '../src/migrations/13-search-keys';
import { useServer } from './harness';

const server = useServer();

test('accounts stored before search kept their branch are found by it', async () => {
  const [mixed, scout] = [await server.player({ branch: 'mixed' }), await server.club()];
  await server.player({ branch: 'men' });
  await server.db.run(sql`DROP INDEX search_branch`);
  await server.db.run(sql`ALTER TABLE search_entries DROP COLUMN branch`);

  const runner = server.db.source.createQueryRunner();
  await new SearchKeys1800000000013().up(runner).finally(() => runner.release());

  const { body } = await scout.get('/search', { branch: 'mixed' }).expect(200);
  expect(body.items.map(({ id }) => id)).toEqual([mixed.id]);
});
