import Sqlite from 'better-sqlite3';
import { join } from 'node:path';
import { OperatorError } from '../config/config';

const held: Sqlite.Database[] = [];

/**
 * Two servers on one SQLite folder would not hear each other's socket events, so the second is refused.
 * The lock is the system's own, taken through SQLite, and goes with the process however that ends.
 */
export function lockDataFolder(dataDir: string): void {
  try {
    const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    held.push(lock);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'SQLITE_BUSY'
        ? `Another server is using DATA_DIR ${dataDir}. Stop it, or set DATABASE_URL to run several on PostgreSQL.`
        : `Bad setting DATA_DIR: ${message}`,
      { cause: error },
    );
  }
}
