import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import { storedCount, unlessCrowd } from '../profiles/crowds';
import { countVisible } from '../profiles/visibility';

export interface FollowFigures {
  following: boolean | 0 | 1;
  /** Null for a crowd, which `crowdCount` counts. */
  followerCount: number | null;
  followingCount: number;
}

const ACCOUNT = raw('p."userId"');

/** Select-list columns for the `profiles` row aliased `p`. The counts leave out whoever the viewer cannot see. */
export function followFigures(db: Database, viewer: Viewer): Sql {
  const followers = countVisible(
    db,
    viewer,
    sql`FROM follows f WHERE f."followeeId" = ${ACCOUNT}`,
    'f."followerId"',
  );
  // Everyone sees all their own followers: a block ends a follow, and a minor's follow lifts the shield.
  return sql`
    (SELECT 1 FROM follows f WHERE f."followerId" = ${viewer.id} AND f."followeeId" = ${ACCOUNT}) IS NOT NULL AS following,
    CASE WHEN ${ACCOUNT} = ${viewer.id} THEN ${storedCount('follows', ACCOUNT)}
      ELSE ${unlessCrowd(viewer, 'follows', ACCOUNT, followers)} END AS "followerCount",
    ${countVisible(db, viewer, sql`FROM follows f WHERE f."followerId" = ${ACCOUNT}`, 'f."followeeId"')} AS "followingCount"`;
}
