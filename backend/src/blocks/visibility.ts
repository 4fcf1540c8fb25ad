import sql, { raw, type Sql } from 'sql-template-tag';

/** Neither account has blocked the other. `accountColumn` is a column such as `post."authorId"`. */
export function notBlocked(viewerId: string, accountColumn: string): Sql {
  const account = raw(accountColumn);
  return sql`NOT EXISTS (SELECT 1 FROM blocks b WHERE b."blockerId" = ${viewerId} AND b."blockedId" = ${account})
    AND NOT EXISTS (SELECT 1 FROM blocks b WHERE b."blockedId" = ${viewerId} AND b."blockerId" = ${account})`;
}

/** The one rule for whether an account, and all that it owns, exists for a viewer. `alias` is a `profiles` row. */
export function visibleTo(viewerId: string, alias: string): Sql {
  return sql`${raw(alias)}.hidden = FALSE AND ${notBlocked(viewerId, `${alias}."userId"`)}`;
}

/**
 * How many of `rows` (a FROM and a WHERE clause) name an account with no block between it and the viewer.
 * It counts them all and takes away the viewer's few blocks, which is far quicker than testing each row.
 */
export function countNotBlocked(viewerId: string, rows: Sql, accountColumn: string): Sql {
  return sql`((SELECT COUNT(*) ${rows}) - (SELECT COUNT(*) ${rows} AND ${raw(accountColumn)} IN (
    SELECT "blockedId" FROM blocks WHERE "blockerId" = ${viewerId}
    UNION ALL SELECT "blockerId" FROM blocks WHERE "blockedId" = ${viewerId})))`;
}
