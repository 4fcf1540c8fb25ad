import sql from 'sql-template-tag';
import { Config } from '../config/config';
import { createDataSource } from './database/data-source';
import { Database } from './database/database';
import { codeOf } from './error-code';

test('a full SQLite database is known as such, whether or not the statement returns rows', async () => {
  const db = new Database(await createDataSource(new Config({}, { inMemory: true })).initialize());
  await db.run(sql`CREATE TABLE things (bytes blob)`);
  await db.one(sql`PRAGMA max_page_count = 5`);
  const insert = sql`INSERT INTO things VALUES (zeroblob(100000))`;
  expect(await db.run(insert).catch(codeOf)).toBe('SQLITE_FULL');
  expect(await db.all(sql`${insert} RETURNING 1`).catch(codeOf)).toBe('SQLITE_FULL');
  await db.onApplicationShutdown();
});
