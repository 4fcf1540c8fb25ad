import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { usingIndex } from '../common/database/dialect';
import { isAbsent, seesEveryMinor, shieldedFrom, type Onlooker } from './shield';

// `alias` names a `profiles` row. `accountColumn` is a column such as `post."authorId"`.

/** The one rule for whether a viewer may see an account and all that it owns: hiding, blocks and the minors' shield. */
export function visibleTo(viewer: Onlooker, alias: string): Sql {
  return sql`${existsFor(viewer.id, alias)} AND NOT ${shieldedFrom(viewer, alias)}`;
}

/** `visibleTo` without the shield. Show no more of what it finds than `toCardOrRestricted` gives. */
export function existsFor(viewerId: string, alias: string): Sql {
  return sql`${raw(alias)}.hidden = FALSE AND ${notBlocked(viewerId, `${alias}."userId"`)}`;
}

/** Neither account has blocked the other. */
export function notBlocked(viewerId: string | Sql, accountColumn: string): Sql {
  const account = raw(accountColumn);
  return sql`${isAbsent(sql`blocks b WHERE b."blockerId" = ${viewerId} AND b."blockedId" = ${account}`)}
    AND ${isAbsent(sql`blocks b WHERE b."blockedId" = ${viewerId} AND b."blockerId" = ${account}`)}`;
}

/** A SELECT of account ids, as `id`. */
export const blockedEitherWay = (accountId: string): Sql => sql`
  SELECT "blockedId" AS id FROM blocks WHERE "blockerId" = ${accountId}
  UNION SELECT "blockerId" FROM blocks WHERE "blockedId" = ${accountId}`;

/** A SELECT, as `id`, of the hidden accounts that may still have follows, likes or counted comments. It is seldom any. */
export const UNSETTLED = sql`SELECT "accountId" AS id FROM unsettled_accounts`;

/** A SELECT, as `id`, of the accounts whose ties are stored but do not count for this one, the shield aside. */
export const discountedFor = (accountId: string): Sql =>
  sql`${blockedEitherWay(accountId)} UNION ${UNSETTLED}`;

// The rest are for thousands of rows. They read the viewer's blocks once, and small indexes in place of profiles,
// which SQLite must be told to take.

/** `isPlain` spares the look at a profile, for rows that record that their account is neither hidden nor shielded. */
export function eachVisibleTo(
  db: Database,
  viewer: Onlooker,
  accountColumn: string,
  isPlain = sql`FALSE`,
): Sql {
  return sql`${eachUnblocked(viewer.id, accountColumn)}
    AND (${isPlain} OR (${eachUnhidden(db, accountColumn)} AND ${eachUnshielded(db, viewer, accountColumn)}))`;
}

export function eachExistsFor(db: Database, viewerId: string, accountColumn: string): Sql {
  return sql`${eachUnblocked(viewerId, accountColumn)} AND ${eachUnhidden(db, accountColumn)}`;
}

const eachUnblocked = (viewerId: string, accountColumn: string): Sql =>
  sql`${raw(accountColumn)} NOT IN (${blockedEitherWay(viewerId)})`;

const eachUnhidden = (db: Database, accountColumn: string): Sql =>
  isAbsent(sql`profiles gone ${usingIndex(db, 'profiles_hidden')}
    WHERE gone."userId" = ${raw(accountColumn)} AND gone.hidden = TRUE`);

export function eachUnshielded(db: Database, viewer: Onlooker, accountColumn: string): Sql {
  if (seesEveryMinor(viewer)) return sql`TRUE`;
  return isAbsent(sql`profiles young ${usingIndex(db, 'profiles_players')}
    WHERE young."userId" = ${raw(accountColumn)} AND ${shieldedFrom(viewer, 'young')}`);
}

/** How many of `rows` (a FROM and a WHERE clause, of follows or likes) name an account that the viewer can see. */
export function countVisible(db: Database, viewer: Onlooker, rows: Sql, accountColumn: string): Sql {
  return sql`(SELECT COUNT(*) ${rows} AND ${raw(accountColumn)} NOT IN (${discountedFor(viewer.id)})
    AND ${eachUnshielded(db, viewer, accountColumn)})`;
}
