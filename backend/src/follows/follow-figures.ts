import type { ProfilePage } from '@cantera/domain/profiles/replies';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { crowdCount, storedCount, unlessCrowd } from '../profiles/crowds';
import { countVisible, UNSETTLED } from '../profiles/visibility';

/** Whether the viewer follows the `profiles` row aliased `p`. */
export const isFollowedBy = (viewer: Viewer): Sql =>
  sql`(SELECT 1 FROM follows f WHERE f."followerId" = ${viewer.id} AND f."followeeId" = p."userId") IS NOT NULL`;

/** Everyone sees all their own followers: a block ends a follow, and a minor's follow lifts the shield. */
const ownFollowers = (accountId: string): Sql => sql`
  ${storedCount('follows', accountId)} - (SELECT COUNT(*) FROM (${UNSETTLED}) gone
    WHERE (SELECT 1 FROM follows t WHERE t."followerId" = gone.id AND t."followeeId" = ${accountId}) = 1)`;

export interface FollowFigures {
  /** Null for a crowd, which is counted apart. */
  fewFollowers: number | null;
  followingCount: number;
}

/** The select-list columns that `followCounts` needs, for the `profiles` row aliased `p`. */
export function followFiguresFor(db: Database, viewer: Viewer, isOwn: boolean): Sql {
  const count = (own: string, other: string): Sql =>
    countVisible(db, viewer, sql`FROM follows f WHERE ${raw(own)} = p."userId"`, other);
  const followers = isOwn
    ? ownFollowers(viewer.id)
    : unlessCrowd(viewer, 'follows', sql`p."userId"`, count('f."followeeId"', 'f."followerId"'));
  return sql`${followers} AS "fewFollowers", ${count('f."followerId"', 'f."followeeId"')} AS "followingCount"`;
}

/** They leave out whoever the viewer cannot see. */
export async function followCounts(
  db: Database,
  viewer: Viewer,
  { userId, fewFollowers, followingCount }: FollowFigures & { userId: string },
): Promise<Pick<ProfilePage, 'followerCount' | 'followingCount'>> {
  const followerCount =
    fewFollowers ??
    found(await db.one<{ many: number }>(sql`SELECT ${crowdCount(viewer, 'follows', userId)} AS many`)).many;
  return { followerCount, followingCount };
}
