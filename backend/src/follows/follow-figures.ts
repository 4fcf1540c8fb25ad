import sql, { type Sql } from 'sql-template-tag';
import { visibleTo } from '../blocks/visibility';

export interface FollowFigures {
  following: boolean | 0 | 1;
  followerCount: number;
  followingCount: number;
}

/** Select-list columns for the `profiles` row aliased `p`. The counts leave out whoever the viewer cannot see. */
export function followFigures(viewerId: string): Sql {
  return sql`
    EXISTS (SELECT 1 FROM follows f WHERE f."followerId" = ${viewerId} AND f."followeeId" = p."userId") AS following,
    (SELECT COUNT(*) FROM follows f JOIN profiles other ON other."userId" = f."followerId"
      WHERE f."followeeId" = p."userId" AND ${visibleTo(viewerId, 'other')}) AS "followerCount",
    (SELECT COUNT(*) FROM follows f JOIN profiles other ON other."userId" = f."followeeId"
      WHERE f."followerId" = p."userId" AND ${visibleTo(viewerId, 'other')}) AS "followingCount"`;
}
