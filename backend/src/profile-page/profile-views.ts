import { Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';

/** Whether `record` would do nothing, for the `profiles` row aliased `p`. */
export const hasViewedToday = (viewer: Viewer): Sql => sql`(SELECT 1 FROM profile_views v
  WHERE v."viewedId" = p."userId" AND v."viewerId" = ${viewer.id} AND v."viewedAt" > ${viewer.now - millisecondsInDay}) IS NOT NULL`;

@Injectable()
export class ProfileViews {
  constructor(
    private readonly db: Database,
    private readonly notifier: Notifier,
  ) {}

  /** Records at most one view a pair in 24 hours. Only a club's view notifies. */
  async record(viewer: Viewer, viewedId: string): Promise<void> {
    const isClub = viewer.accountType === 'club';
    const recorded = await this.db.run(sql`
      INSERT INTO profile_views ("viewedId", "viewerId", "viewerIsClub", "viewedAt")
      VALUES (${viewedId}, ${viewer.id}, ${isClub}, ${viewer.now})
      ON CONFLICT ("viewedId", "viewerId") DO UPDATE SET "viewedAt" = excluded."viewedAt"
        WHERE profile_views."viewedAt" <= ${viewer.now - millisecondsInDay}`);
    if (recorded && isClub) await this.notifier.send(viewer, viewedId, { type: 'view', targetId: viewer.id });
  }
}
