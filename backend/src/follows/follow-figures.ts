import type { ProfilePage } from '@cantera/domain/profiles/replies';
import sql, { type Sql } from 'sql-template-tag';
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

/** They leave out whoever the viewer cannot see. */
export async function followCounts(
  db: Database,
  viewer: Viewer,
  accountId: string,
): Promise<Pick<ProfilePage, 'followerCount' | 'followingCount'>> {
  const count = (rows: Sql, column: string): Sql =>
    countVisible(db, viewer, sql`FROM follows f WHERE ${rows}`, column);
  const followers =
    accountId === viewer.id
      ? ownFollowers(accountId)
      : unlessCrowd(
          viewer,
          'follows',
          accountId,
          count(sql`f."followeeId" = ${accountId}`, 'f."followerId"'),
        );
  const { few, followingCount } = found(
    await db.one<{ few: number | null; followingCount: number }>(sql`
      SELECT ${followers} AS few, ${count(sql`f."followerId" = ${accountId}`, 'f."followeeId"')} AS "followingCount"`),
  );
  const followerCount =
    few ??
    found(await db.one<{ many: number }>(sql`SELECT ${crowdCount(viewer, 'follows', accountId)} AS many`))
      .many;
  return { followerCount, followingCount };
}
