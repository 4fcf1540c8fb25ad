import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from './database';

type ColumnType = 'uuid' | 'text' | 'integer';

/** Rows as a table for a FROM clause. They travel as one parameter, so one prepared statement serves any number. */
export function jsonRows<Column extends string>(
  db: Database,
  alias: string,
  types: Record<Column, ColumnType>,
  rows: Record<NoInfer<Column>, string | number | null>[],
): Sql {
  const json = JSON.stringify(rows);
  const list = (declare: (name: Column) => string): Sql =>
    raw((Object.keys(types) as Column[]).map(declare).join(', '));
  return db.isPostgres
    ? sql`json_to_recordset(CAST(${json} AS json)) ${raw(alias)}(${list((name) => `"${name}" ${types[name]}`)})`
    : sql`(SELECT ${list((name) => `value ->> '${name}' AS "${name}"`)} FROM json_each(${json})) ${raw(alias)}`;
}
