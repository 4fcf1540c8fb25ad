import type { Database } from '../database';
import { PostgresTermIndex } from './postgres-term-index';
import { SqliteTermIndex } from './sqlite-term-index';
import type { IndexShape, TermIndex } from './term-index';

export const openTermIndex = (db: Database, shape: IndexShape): TermIndex =>
  db.isPostgres ? new PostgresTermIndex(db, shape) : new SqliteTermIndex(db, shape);
