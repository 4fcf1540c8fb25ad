import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { inTurns } from '../common/in-turns';
import { Profile } from '../profiles/entities/profile.entity';
import { StaleMember } from './entities/stale-member.entity';
import { HistoryStore } from './history-store';

/**
 * Keeps what a club confirmed in step with its name and its badge. The members are written down in the caller's
 * transaction, and brought up to date one at a time afterwards: together they would stall others, and could deadlock.
 */
@Injectable()
export class ConfirmedEntries {
  constructor(
    private readonly db: Database,
    private readonly store: HistoryStore,
  ) {}

  /** Call it wherever a display name may have changed. Only a verified club's name reaches its entries. */
  followName(clubId: string): Promise<void> {
    return this.noteMembers(
      clubId,
      sql`"confirmedBy" <> (SELECT "displayName" FROM profiles WHERE "userId" = ${clubId} AND verified = TRUE)`,
    );
  }

  /** Returns all that a club confirmed to pending, in the transaction that takes its badge away. */
  async recallAllBy(clubId: string, now: number): Promise<void> {
    await this.noteMembers(clubId, sql`TRUE`);
    await this.db.run(sql`
      UPDATE history_entries SET confirmation = 'pending', "confirmedBy" = NULL, "askedAt" = COALESCE("askedAt", ${now})
      WHERE "clubId" = ${clubId} AND confirmation = 'confirmed'`);
  }

  /** Finishes what a crash left halfway. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  refreshLeftovers(): Promise<void> {
    return this.refreshWhere(sql`TRUE`);
  }

  private async noteMembers(clubId: string, condition: Sql): Promise<void> {
    const noted = await this.db.run(sql`
      INSERT INTO stale_members ("clubId", "userId") SELECT DISTINCT "clubId", "userId" FROM history_entries
      WHERE "clubId" = ${clubId} AND confirmation = 'confirmed' AND ${condition}
      ON CONFLICT ("clubId", "userId") DO UPDATE SET "clubId" = excluded."clubId"`);
    if (noted > 0) this.db.afterCommit(() => this.refreshWhere(sql`"clubId" = ${clubId}`));
  }

  private refreshWhere(condition: Sql): Promise<void> {
    return inTurns(async () => {
      const member = await this.db.one<StaleMember>(
        sql`SELECT * FROM stale_members WHERE ${condition} LIMIT 1`,
      );
      if (member) await this.refresh(member);
      return Boolean(member);
    });
  }

  /** The write brings the member's search words and career summary in step. */
  private refresh({ clubId, userId }: StaleMember): Promise<void> {
    return this.db.transaction(async () => {
      // Before anything is read: a change to the club that is under way holds this row until it commits.
      if (
        !(await this.db.run(
          sql`DELETE FROM stale_members WHERE "clubId" = ${clubId} AND "userId" = ${userId}`,
        ))
      )
        return;
      await this.store.write(userId, async (rows) => {
        const { displayName, verified } = await this.db.orm.findOneByOrFail(Profile, { userId: clubId });
        for (const row of rows.filter((each) => each.clubId === clubId)) {
          if (!verified) await this.store.update(row, {});
          else if (row.confirmation === 'confirmed')
            await this.store.update(row, { confirmedBy: displayName });
        }
      });
    });
  }
}
