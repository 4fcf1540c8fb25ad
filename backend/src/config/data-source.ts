import type Sqlite from 'better-sqlite3';
import { extname, join } from 'node:path';
import { DataSource } from 'typeorm';
import type { Config } from './config';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'cantera.sqlite');

export function createDataSource(config: Config): DataSource {
  const extension = extname(__filename);
  const schema = {
    entities: [join(__dirname, `../*/entities/*.entity${extension}`)],
    migrations: [join(__dirname, `../migrations/[0-9]*${extension}`)],
  };
  if (config.databaseUrl) {
    return new DataSource({
      ...schema,
      type: 'postgres',
      url: config.databaseUrl,
      poolSize: 10,
      parseInt8: true,
    });
  }
  return new DataSource({
    ...schema,
    type: 'better-sqlite3',
    database: config.inMemory ? ':memory:' : sqliteFile(config.dataDir),
    statementCacheSize: 500,
    prepareDatabase: (sqlite: Sqlite.Database) => {
      sqlite.pragma('journal_mode = WAL');
      sqlite.pragma('synchronous = FULL');
    },
  });
}
