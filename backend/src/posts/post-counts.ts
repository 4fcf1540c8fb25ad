import type { Post } from '@cantera/domain/posts/replies';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { crowdCount, storedCount, unlessCrowd } from '../profiles/crowds';
import { blockedEitherWay, countVisible, discountedFor, eachExistsFor } from '../profiles/visibility';
import { WELCOME_COMMENT } from './shown-comments';

type Counts = Pick<Post, 'likeCount' | 'commentCount'>;

/** Null for a crowd. */
export type CountColumns = Record<keyof Counts, number | null>;

const POST = raw('post.id');

/** Select-list columns for the `posts` row aliased `post`. */
export function countColumns(db: Database, viewer: Viewer): Sql {
  const likes = countVisible(db, viewer, sql`FROM likes l WHERE l."postId" = ${POST}`, 'l."userId"');
  const comments = sql`(SELECT COUNT(*) FROM comments c
    WHERE c."postId" = ${POST} AND ${eachExistsFor(db, viewer.id, 'c."authorId"')} AND ${WELCOME_COMMENT})`;
  return sql`${unlessCrowd(viewer, 'likes', POST, likes)} AS "likeCount",
    ${unlessCrowd(viewer, 'comments', POST, comments)} AS "commentCount"`;
}

/** Comments across a block with the viewer or the author come off the stored count, as do those not yet shelved. */
const commentsOfCrowd = (viewer: Viewer, postId: string, authorId: string): Sql => sql`
  CAST(${storedCount('comments', postId)} - (
    SELECT COALESCE(SUM((SELECT COUNT(*) FROM comments c WHERE c."authorId" = near.id
      AND c.shelved = 0 AND c."postId" = ${postId})), 0)
    FROM (${discountedFor(viewer.id)} UNION ${blockedEitherWay(authorId)}) near) AS integer)`;

export async function countsOf(
  db: Database,
  viewer: Viewer,
  { id, userId, likeCount, commentCount }: CountColumns & { id: string; userId: string },
): Promise<Counts> {
  if (likeCount !== null && commentCount !== null) return { likeCount, commentCount };
  const known = (count: number): Sql => sql`CAST(${count} AS integer)`;
  return found(
    await db.one<Counts>(sql`
      SELECT ${likeCount === null ? crowdCount(viewer, 'likes', id) : known(likeCount)} AS "likeCount",
        ${commentCount === null ? commentsOfCrowd(viewer, id, userId) : known(commentCount)} AS "commentCount"`),
  );
}
