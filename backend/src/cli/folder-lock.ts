import { DatabaseSync, type DatabaseSyncInstance } from '@photostructure/sqlite';
import { join } from 'node:path';
import { codeOf } from '../common/error-code';
import { OperatorError } from '../config/config';

const held: DatabaseSyncInstance[] = [];

/**
 * Two servers on one SQLite folder would not hear each other's socket events, so the second is refused.
 * The lock is the system's own, taken through SQLite, and goes with the process however that ends.
 */
export function lockDataFolder(dataDir: string): void {
  try {
    const lock = new DatabaseSync(join(dataDir, 'server.lock'), { timeout: 0 });
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    held.push(lock);
  } catch (error) {
    throw new OperatorError(
      codeOf(error) === 'SQLITE_BUSY'
        ? `Another server is using DATA_DIR ${dataDir}. Stop it, or set DATABASE_URL to run several on PostgreSQL.`
        : `Bad setting DATA_DIR: ${(error as Error).message}`,
      { cause: error },
    );
  }
}
