import { mkdir } from 'node:fs/promises';
import { MigrationExecutor, type DataSource } from 'typeorm';
import { OperatorError, type Config } from '../../config/config';
import { createDataSource } from './data-source';
import { Database } from './database';

/** Any number will do, so long as every server uses the same. */
const MIGRATION_LOCK = 7_301_201;

export async function openDatabase(config: Config): Promise<Database> {
  const source = await connect(config);
  try {
    await migrate(source);
  } catch (error) {
    await source.destroy();
    throw error;
  }
  return new Database(source);
}

export async function makeDataFolder({ dataDir }: Config): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new OperatorError(`Bad setting DATA_DIR: ${error.message}`);
  });
}

async function connect(config: Config): Promise<DataSource> {
  await makeDataFolder(config);
  return createDataSource(config)
    .initialize()
    .catch((error: NodeJS.ErrnoException) => {
      const setting = config.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
      throw new OperatorError(`Cannot open the database of ${setting}: ${error.message || error.code}`, {
        cause: error,
      });
    });
}

/** Servers that start together take turns, so that each migration runs once. */
async function migrate(source: DataSource): Promise<void> {
  const runner = source.createQueryRunner();
  const isPostgres = source.options.type === 'postgres';
  try {
    if (isPostgres) await runner.query(`SELECT pg_advisory_lock(${MIGRATION_LOCK})`);
    const executor = new MigrationExecutor(source, runner);
    const known = source.migrations.map((migration) => migration.constructor.name);
    const unknown = (await executor.getExecutedMigrations()).find(({ name }) => !known.includes(name));
    if (unknown) {
      throw new OperatorError(
        `This data was written by a newer release (migration ${unknown.name}), and was left as it is. Upgrade Cantera to open it.`,
      );
    }
    await executor.executePendingMigrations();
    if (isPostgres) await runner.query(`SELECT pg_advisory_unlock(${MIGRATION_LOCK})`);
  } finally {
    await runner.release();
  }
}
