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
