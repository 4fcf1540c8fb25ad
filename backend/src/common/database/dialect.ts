import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Database } from './database';

/** Ends a SELECT whose rows the transaction will change. On SQLite, transactions take turns anyway. */
export const forUpdate = (db: Database): Sql => (db.isPostgres ? sql`FOR NO KEY UPDATE` : empty);

/** Ends a SELECT, to keep the rows of one table from being deleted until the transaction ends. */
export const keptFromDeletion = (db: Database, alias: string): Sql =>
  db.isPostgres ? sql`FOR KEY SHARE OF ${raw(alias)}` : empty;

/** Ends a SELECT, to keep its rows as they are until the transaction ends. Others may hold them too. */
export const keptFromChange = (db: Database): Sql => (db.isPostgres ? sql`FOR SHARE` : empty);

/** Follows a table's alias, where SQLite's planner would choose a worse index. */
export const usingIndex = (db: Database, index: string): Sql =>
  db.isPostgres ? empty : raw(`INDEXED BY ${index}`);

/** SQLite's write-ahead log keeps erased pages as they were, until it is emptied. */
export async function forgetErasedPages(db: Database): Promise<void> {
  if (!db.isPostgres) await db.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
