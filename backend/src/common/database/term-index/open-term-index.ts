import type { Database } from '../database';
import { PostgresTermIndex } from './postgres-term-index';
import { SqliteTermIndex } from './sqlite-term-index';
import type { IndexShape, RowsOf, TermIndex } from './term-index';

export const openTermIndex = (db: Database, shape: IndexShape, rowsOf: RowsOf): TermIndex =>
  db.isPostgres ? new PostgresTermIndex(db, shape, rowsOf) : new SqliteTermIndex(db, shape, rowsOf);
