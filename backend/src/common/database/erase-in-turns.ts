import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from './database';
import { inBatches } from './in-batches';

export const ERASED_AT_ONCE = 250;

const listOf = (columns: string[]): Sql => raw(columns.map((name) => `"${name}"`).join(', '));

/**
 * Deletes rows, and first all that cascades from them, a few hundred at a time. One statement would hold up every
 * other request on SQLite. Call it outside a transaction, on rows that are on their way out: it can stop halfway.
 */
export async function eraseInTurns(db: Database, table: string, where: Sql): Promise<void> {
  const entity = db.source.getMetadata(table);
  const rows = sql`FROM ${raw(table)} WHERE ${where}`;
  for (const key of db.source.entityMetadatas.flatMap(({ foreignKeys }) => foreignKeys)) {
    if (key.referencedEntityMetadata !== entity || key.onDelete !== 'CASCADE') continue;
    const parents = sql`SELECT ${listOf(key.referencedColumnNames)} ${rows}`;
    await eraseInTurns(db, key.entityMetadata.tableName, sql`(${listOf(key.columnNames)}) IN (${parents})`);
  }
  const id = listOf(entity.primaryColumns.map(({ databaseName }) => databaseName));
  const batch = sql`DELETE FROM ${raw(table)} WHERE (${id}) IN (SELECT ${id} ${rows} LIMIT ${raw(String(ERASED_AT_ONCE))})`;
  await inBatches(db, async () => (await db.run(batch)) > 0);
}
