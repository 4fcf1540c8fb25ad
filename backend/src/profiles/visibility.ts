import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { usingIndex } from '../common/database/dialect';

/**
 * Looks up one unique key. PostgreSQL turns NOT EXISTS into a join which, where it expects few blocks or hidden
 * accounts, reads all of them again for every row.
 */
const isAbsent = (row: Sql): Sql => sql`(SELECT 1 FROM ${row}) IS NULL`;

/** Neither account has blocked the other. `accountColumn` is a column such as `post."authorId"`. */
export function notBlocked(viewerId: string, accountColumn: string): Sql {
  const account = raw(accountColumn);
  return sql`${isAbsent(sql`blocks b WHERE b."blockerId" = ${viewerId} AND b."blockedId" = ${account}`)}
    AND ${isAbsent(sql`blocks b WHERE b."blockedId" = ${viewerId} AND b."blockerId" = ${account}`)}`;
}

/** The one rule for whether an account, and all that it owns, exists for a viewer. `alias` is a `profiles` row. */
export function visibleTo(viewerId: string, alias: string): Sql {
  return sql`${raw(alias)}.hidden = FALSE AND ${notBlocked(viewerId, `${alias}."userId"`)}`;
}

const blockedEitherWay = (viewerId: string): Sql => sql`(
  SELECT "blockedId" FROM blocks WHERE "blockerId" = ${viewerId}
  UNION ALL SELECT "blockerId" FROM blocks WHERE "blockedId" = ${viewerId})`;

/** `visibleTo` for thousands of rows: it reads the viewer's blocks once, and only the index of hidden profiles. */
export function eachVisibleTo(db: Database, viewerId: string, accountColumn: string): Sql {
  const account = raw(accountColumn);
  // SQLite would take the primary key, and so read each profile.
  const index = usingIndex(db, 'profiles_hidden');
  return sql`${account} NOT IN ${blockedEitherWay(viewerId)}
    AND ${isAbsent(sql`profiles gone ${index} WHERE gone."userId" = ${account} AND gone.hidden = TRUE`)}`;
}

/**
 * How many of `rows` (a FROM and a WHERE clause) name an account with no block between it and the viewer.
 * It counts them all and takes away the viewer's few blocks, which is far quicker than testing each row.
 */
export function countNotBlocked(viewerId: string, rows: Sql, accountColumn: string): Sql {
  return sql`((SELECT COUNT(*) ${rows})
    - (SELECT COUNT(*) ${rows} AND ${raw(accountColumn)} IN ${blockedEitherWay(viewerId)}))`;
}
