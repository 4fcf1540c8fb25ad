import { mkdir } from 'node:fs/promises';
import type { Config } from '../../config/config';
import { createDataSource } from '../../config/data-source';
import { Database } from './database';

export async function openDatabase(config: Config): Promise<Database> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const source = await createDataSource(config).initialize();
  await source.runMigrations({ transaction: 'all' });
  return new Database(source);
}
