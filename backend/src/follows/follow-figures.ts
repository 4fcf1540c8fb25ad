import sql, { type Sql } from 'sql-template-tag';
import { countNotBlocked } from '../profiles/visibility';

export interface FollowFigures {
  following: boolean | 0 | 1;
  followerCount: number;
  followingCount: number;
}

/** Select-list columns for the `profiles` row aliased `p`. The counts leave out whoever the viewer cannot see. */
export function followFigures(viewerId: string): Sql {
  return sql`
    EXISTS (SELECT 1 FROM follows f WHERE f."followerId" = ${viewerId} AND f."followeeId" = p."userId") AS following,
    ${countNotBlocked(viewerId, sql`FROM follows f WHERE f."followeeId" = p."userId"`, 'f."followerId"')} AS "followerCount",
    ${countNotBlocked(viewerId, sql`FROM follows f WHERE f."followerId" = p."userId"`, 'f."followeeId"')} AS "followingCount"`;
}
