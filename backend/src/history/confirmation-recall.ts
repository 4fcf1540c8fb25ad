import { Injectable } from '@nestjs/common';
import { setImmediate } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { HistoryStore } from './history-store';

@Injectable()
export class ConfirmationRecall {
  constructor(
    private readonly db: Database,
    private readonly store: HistoryStore,
  ) {}

  /** Returns all that a club confirmed to pending, in the transaction that takes its badge away. */
  async recallAllBy(clubId: string, now: number): Promise<void> {
    const entries = await this.db.all<{ userId: string }>(sql`
      UPDATE history_entries SET confirmation = 'pending', "confirmedBy" = NULL, "askedAt" = COALESCE("askedAt", ${now})
      WHERE "clubId" = ${clubId} AND confirmation = 'confirmed' RETURNING "userId"`);
    // One member at a time, afterwards: locking them all while holding the club's lock could deadlock.
    for (const ownerId of new Set(entries.map(({ userId }) => userId)))
      this.db.afterCommit(() => this.refresh(ownerId, clubId));
  }

  /** Brings the member's search words and career summary in step. */
  private async refresh(ownerId: string, clubId: string): Promise<void> {
    await setImmediate();
    await this.store.write(ownerId, async (rows) => {
      for (const row of rows.filter((each) => each.clubId === clubId)) await this.store.update(row, {});
    });
  }
}
