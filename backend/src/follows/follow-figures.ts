import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import { countVisible } from '../profiles/visibility';

export interface FollowFigures {
  following: boolean | 0 | 1;
  followerCount: number;
  followingCount: number;
}

/** Select-list columns for the `profiles` row aliased `p`. The counts leave out whoever the viewer cannot see. */
export function followFigures(db: Database, viewer: Viewer): Sql {
  return sql`
    EXISTS (SELECT 1 FROM follows f WHERE f."followerId" = ${viewer.id} AND f."followeeId" = p."userId") AS following,
    ${countVisible(db, viewer, sql`FROM follows f WHERE f."followeeId" = p."userId"`, 'f."followerId"')} AS "followerCount",
    ${countVisible(db, viewer, sql`FROM follows f WHERE f."followerId" = p."userId"`, 'f."followeeId"')} AS "followingCount"`;
}
