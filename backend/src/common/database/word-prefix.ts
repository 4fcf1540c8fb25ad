import sql, { raw, type Sql } from 'sql-template-tag';

/** Byte order. SQLite has it built in, and the first migration gives PostgreSQL one of the same name. */
export const BYTE_ORDER = 'BINARY';

export const LAST_CHARACTER = '\u{10FFFF}';

/** An index range over a column of folded words whose collation is `BYTE_ORDER`. */
export function startsWith(column: string, start: string): Sql {
  return sql`${raw(column)} >= ${start} AND ${raw(column)} < ${start + LAST_CHARACTER}`;
}
