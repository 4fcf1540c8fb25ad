import { PAGE_SIZE } from '@cantera/domain/common/replies';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { newestFirst, PAGE_LIMIT } from '../common/paging';
import type { Viewer } from '../common/viewer';
import { eachUnshielded, UNSETTLED } from '../profiles/visibility';

const LOWEST_ID = raw(`'00000000-0000-0000-0000-000000000000'`);
const LAST_OF_PAGE = raw(`LIMIT 1 OFFSET ${PAGE_SIZE}`);
/** No planner moves a test below a limit, so only the authors at the top are tested. */
const SORTED_FIRST = raw(`LIMIT ${2 ** 31}`);

/**
 * The ids of a feed page, at the cost of one index seek for each followed account, however much they have posted.
 * Only the authors with the newest posts can reach the page, and no post older than the last of those posts can.
 */
export function feedIds(db: Database, viewer: Viewer, before: Sql): Sql {
  return sql`
    WITH heads AS MATERIALIZED (
      SELECT * FROM (
        SELECT author.id AS "authorId", (
          SELECT post.id FROM posts post WHERE post."authorId" = author.id ${before} ORDER BY post.id DESC LIMIT 1
        ) AS newest
        FROM (
          SELECT f."followeeId" AS id FROM follows f WHERE f."followerId" = ${viewer.id}
          UNION ALL SELECT "userId" FROM profiles WHERE "userId" = ${viewer.id}
        ) author
        ORDER BY newest DESC NULLS LAST ${SORTED_FIRST}
      ) head
      WHERE head."authorId" NOT IN (${UNSETTLED}) AND ${eachUnshielded(db, viewer, 'head."authorId"')}
      ORDER BY newest DESC NULLS LAST ${PAGE_LIMIT}
    ), cutoff AS MATERIALIZED (
      SELECT COALESCE((SELECT newest FROM heads ORDER BY newest DESC NULLS LAST ${LAST_OF_PAGE}), ${LOWEST_ID}) AS id
    ), spans AS MATERIALIZED (
      SELECT heads."authorId", heads.newest, COALESCE((
        SELECT post.id FROM posts post
        WHERE post."authorId" = heads."authorId" AND post.id BETWEEN cutoff.id AND heads.newest
        ORDER BY post.id DESC ${LAST_OF_PAGE}
      ), cutoff.id) AS oldest
      FROM heads CROSS JOIN cutoff WHERE heads.newest IS NOT NULL
    )
    SELECT post.id FROM spans CROSS JOIN posts post
    WHERE post."authorId" = spans."authorId" AND post.id BETWEEN spans.oldest AND spans.newest
    ${newestFirst('post.id', null)}`;
}
