import type { ClubOffer } from '@cantera/domain/offers/replies';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import sql from 'sql-template-tag';
import { eachVisibleTo } from '../profiles/visibility';
import type { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import type { Viewer } from '../common/viewer';

type Tally = Pick<ClubOffer, 'counts' | 'unseen'>;

interface CountRow {
  offerId: string;
  status: ApplicationStatus;
  total: number;
  seen: number;
}

/** Counts in one statement the applications that a club can see, and gives a look-up by offer. */
export async function countApplications(
  db: Database,
  club: Viewer,
  offerIds: string[],
): Promise<(offerId: string) => Tally> {
  const rows = await db.all<CountRow>(sql`
    SELECT a."offerId", a.status, COUNT(*) AS total, COUNT(a."seenAt") AS seen
    FROM applications a
    WHERE ${isOneOf(db, 'a."offerId"', offerIds)} AND ${eachVisibleTo(db, club, 'a."applicantId"', sql`a."inPlainSight" = 1`)}
    GROUP BY a."offerId", a.status`);
  return (offerId) => {
    const tally = {
      counts: { submitted: 0, shortlisted: 0, trial: 0, signed: 0, rejected: 0, withdrawn: 0 },
      unseen: 0,
    };
    for (const { status, total, seen } of rows.filter((row) => row.offerId === offerId)) {
      tally.counts[status] = total;
      if (status !== 'withdrawn') tally.unseen += total - seen;
    }
    return tally;
  };
}
