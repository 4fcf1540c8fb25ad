import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from './database';

const postgresArray = (values: unknown[]): string => `{${JSON.stringify(values).slice(1, -1)}}`;

/** `column IN (…)` with the list as one parameter, so that one prepared statement serves lists of every length. */
export function isOneOf(db: Database, column: string, values: string[]): Sql {
  return db.isPostgres
    ? sql`${raw(column)} = ANY(${postgresArray(values)})`
    : sql`${raw(column)} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export type Span = [first: number, last: number];

interface SpanScan {
  table: string;
  alias: string;
  /** An integer column that leads an index. */
  column: string;
  spans: Span[];
  select: Sql;
  where: Sql;
}

/**
 * A SELECT that reads one index range for each span. Each engine is told so in its own words,
 * because either planner, left to choose, may read the whole table instead.
 */
export function scanSpans(db: Database, { table, alias, column, spans, select, where }: SpanScan): Sql {
  const source = raw(`${table} ${alias}`);
  const key = raw(`${alias}."${column}"`);
  if (!db.isPostgres) {
    return sql`SELECT ${select} FROM json_each(${JSON.stringify(spans)}) span CROSS JOIN ${source}
      WHERE ${key} BETWEEN span.value ->> 0 AND span.value ->> 1 AND ${opaque(where)}`;
  }
  const [firsts, lasts] = [0, 1].map((end) => postgresArray(spans.map((span) => span[end])));
  return sql`SELECT scanned.* FROM unnest(CAST(${firsts} AS integer[]), CAST(${lasts} AS integer[])) span(first, last),
    LATERAL (SELECT ${select} FROM ${source} WHERE ${key} BETWEEN span.first AND span.last AND ${opaque(where)} OFFSET 0) scanned`;
}

/** A condition that is only ever tested row by row: no planner picks an index for it, or guesses that it is rare. */
export const opaque = (condition: Sql): Sql => sql`CASE WHEN ${condition} THEN TRUE ELSE FALSE END`;
