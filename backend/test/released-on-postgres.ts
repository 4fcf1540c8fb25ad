import { DatabaseSync } from '@photostructure/sqlite';
import { join } from 'node:path';
import { MigrationExecutor } from 'typeorm';
import { createDataSource } from '../src/common/database/data-source';
import { Config } from '../src/config/config';
import { createTestDatabase } from './postgres';

/** A PostgreSQL database as a release left it: made by that release's migrations alone, with the rows of its data folder. */
export async function releasedOnPostgres(dataDir: string) {
  const postgres = await createTestDatabase();
  const sqlite = new DatabaseSync(join(dataDir, 'cantera.sqlite'));
  const released = sqlite
    .prepare('SELECT name FROM migrations')
    .all()
    .map(({ name }) => name);
  const source = await createDataSource(new Config(postgres.env)).initialize();
  Object.assign(source, {
    migrations: source.migrations.filter(({ constructor }) => released.includes(constructor.name)),
  });
  await new MigrationExecutor(source).executePendingMigrations();

  await source.transaction(async (manager) => {
    // Skips foreign keys, so that tables can come in any order.
    await manager.query('SET LOCAL session_replication_role = replica');
    const tables = await manager.query(`
      SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'socket_io_attachments')`);
    for (const { tablename: table } of tables) {
      // Since 0.2.0 each engine has a search index of its own, which a start builds.
      if (table.startsWith('search_') && released.length > 13) continue;
      const rows = JSON.stringify(sqlite.prepare(`SELECT * FROM "${table}"`).all());
      await manager.query(
        `INSERT INTO "${table}" SELECT * FROM json_populate_recordset(NULL::"${table}", $1)`,
        [rows],
      );
    }
  });
  await source.destroy();
  sqlite.close();
  return postgres;
}
