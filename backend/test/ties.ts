import sql from 'sql-template-tag';
import type { Actor, TestServer } from './test-server';

export async function suspend(moderator: Actor, reporter: Actor, account: Actor): Promise<void> {
  const report = { targetType: 'user', targetId: account.id, reason: 'Spam' };
  const { id } = (await reporter.post('/reports', report).expect(201)).body;
  await moderator.patch(`/staff/reports/${id}`, { outcome: 'suspended' }).expect(200);
}

/** The stored counts that differ from a fresh count of the rows. Any new birth dates must have been followed up. */
export const wrongCounts = (db: TestServer['db']) =>
  db.all(sql`
    WITH ties AS (
      SELECT "followeeId" AS owner, 'follows' AS kind, "followerId" AS account FROM follows
      UNION ALL SELECT "postId", 'likes', "userId" FROM likes
      UNION ALL SELECT "postId", 'comments', "authorId" FROM comments WHERE shelved = 0
    )
    SELECT owner, kind, born, SUM(n) AS missing FROM (
      SELECT owner, kind, '' AS born, 1 AS n FROM ties
      UNION ALL SELECT owner, kind, COALESCE(p."birthDate", '9'), 1 FROM ties JOIN profiles p ON p."userId" = account
        WHERE kind <> 'comments' AND p."accountType" = 'player' AND COALESCE(p."birthDate", '9') >= '2007'
      UNION ALL SELECT "ownerId", kind, born, -total FROM tie_counts
    ) counted GROUP BY 1, 2, 3 HAVING SUM(n) <> 0`);
