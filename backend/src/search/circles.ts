import sql from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';

/** For each minor, every account that a tie puts in their circle, or did, or will once it is shown again. */
export async function circlesOf(db: Database, minorIds: string[]): Promise<Map<string, string[]>> {
  const circles = new Map(minorIds.map((id) => [id, [] as string[]]));
  if (minorIds.length === 0) return circles;
  const isFollower = isOneOf(db, '"followerId"', minorIds);
  const ties = await db.all<{ minorId: string; otherId: string }>(sql`
    SELECT "followerId" AS "minorId", "followeeId" AS "otherId" FROM follows WHERE ${isFollower}
    UNION SELECT "followerId", "followeeId" FROM shelved_follows WHERE ${isFollower}
    UNION SELECT a."applicantId", (SELECT "clubId" FROM offers o WHERE o.id = a."offerId") FROM applications a
      WHERE ${isOneOf(db, 'a."applicantId"', minorIds)}
    ORDER BY 2`);
  for (const { minorId, otherId } of ties) circles.get(minorId)?.push(otherId);
  return circles;
}
