import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { Profile } from '../profiles/entities/profile.entity';
import { HistoryStore } from './history-store';

/** Keeps confirmed entries under the name that their club has now, so long as it is verified. */
@Injectable()
export class ConfirmedNames {
  constructor(
    private readonly db: Database,
    private readonly store: HistoryStore,
  ) {}

  /** Call it wherever a display name may have changed. It costs one query if nothing is out of step. */
  async follow(clubId: string): Promise<void> {
    const owners = await this.db.all<{ userId: string }>(sql`
      SELECT DISTINCT e."userId" FROM history_entries e JOIN profiles club ON club."userId" = e."clubId"
      WHERE e."clubId" = ${clubId} AND e.confirmation = 'confirmed' AND club.verified = TRUE
        AND e."confirmedBy" <> club."displayName"`);
    // One member at a time, afterwards: locking them all while holding the club's lock could deadlock.
    for (const { userId } of owners) this.db.afterCommit(() => this.rename(userId, clubId));
  }

  private rename(ownerId: string, clubId: string): Promise<void> {
    return this.store.write(ownerId, async (rows) => {
      const { displayName } = await this.db.orm.findOneByOrFail(Profile, { userId: clubId });
      for (const row of rows.filter((each) => each.clubId === clubId && each.confirmation === 'confirmed'))
        await this.store.update(row, { confirmedBy: displayName });
    });
  }
}
