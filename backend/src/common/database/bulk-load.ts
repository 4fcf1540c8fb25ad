import sql, { raw } from 'sql-template-tag';
import type { Database } from './database';

interface Removable {
  remove: string;
  restore: string;
}

const SQLITE_INDEXES = sql`
  SELECT 'DROP INDEX "' || name || '"' AS remove, sql AS restore FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL`;

/** The search index's tables are left out: they are partitioned, and made again after a load. */
const POSTGRES_INDEXES_AND_KEYS = sql`
  SELECT format('DROP INDEX %I', indexname) AS remove, indexdef AS restore FROM pg_indexes
  WHERE schemaname = current_schema() AND indexname NOT IN (SELECT conname FROM pg_constraint) AND tablename NOT LIKE 'search_entries%'
  UNION ALL
  SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
    format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
  FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace
    AND conrelid::regclass::text NOT LIKE 'search_entries%'`;

async function setPragmas(db: Database, pragmas: string[]): Promise<void> {
  for (const pragma of pragmas) await db.run(raw(`PRAGMA ${pragma}`));
}

/** Fills an empty database in one transaction, and builds its indexes after the rows, which is several times faster. */
export async function bulkLoad(db: Database, load: () => Promise<void>): Promise<void> {
  if (!db.isPostgres) await setPragmas(db, ['cache_size = -800000', 'threads = 3', 'foreign_keys = OFF']);
  await db.transaction(async () => {
    const parts = await db.all<Removable>(db.isPostgres ? POSTGRES_INDEXES_AND_KEYS : SQLITE_INDEXES);
    for (const { remove } of parts) await db.run(raw(remove));
    await load();
    if (db.isPostgres) await db.run(sql`SET LOCAL maintenance_work_mem = '256MB'`);
    for (const { restore } of parts) await db.run(raw(restore));
  });
  await db.run(db.isPostgres ? sql`VACUUM ANALYZE` : sql`PRAGMA foreign_keys = ON`);
}
