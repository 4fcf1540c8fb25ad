import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import sql, { raw } from 'sql-template-tag';
import { SessionsService } from '../auth/sessions.service';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { inBatches } from '../common/database/in-batches';
import { UnsettledAccount } from '../profiles/entities/unsettled-account.entity';
import { ProfileEvents } from '../profiles/profile-events';
import { ShelvedTies } from './shelved-ties';

/**
 * Takes an account out of the app, and brings a suspended one back. Both join the caller's transaction, and move the
 * account's ties in batches after it. Meanwhile the account is hidden and unsettled, so every count leaves it out.
 */
@Injectable()
export class AccountStanding {
  constructor(
    private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly lifecycle: AccountLifecycle,
    private readonly profileEvents: ProfileEvents,
    private readonly ties: ShelvedTies,
  ) {}

  /** Gives false if the account was at that stage already. */
  close(accountId: string, stage: 'suspended' | 'deleted', now: number): Promise<boolean> {
    const since = raw(`"${stage}At"`);
    return this.db.transaction(async () => {
      await this.db.awaitWritesOf(accountId);
      const closed = await this.db.run(
        sql`UPDATE users SET ${since} = ${now} WHERE id = ${accountId} AND ${since} IS NULL`,
      );
      if (!closed) return false;
      await this.setHidden(accountId, true);
      await this.sessions.endAllOf(accountId);
      await this.lifecycle.enter(stage, accountId);
      await this.unsettle(accountId);
      return true;
    });
  }

  /** The account shows again with the last of its ties, unless it has been deleted. */
  reinstate(accountId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.run(
        sql`UPDATE users SET "suspendedAt" = NULL, "suspensionReason" = NULL WHERE id = ${accountId}`,
      );
      await this.unsettle(accountId);
    });
  }

  /** Finishes what a crash left halfway. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async settleLeftovers(): Promise<void> {
    for (const { accountId } of await this.db.orm.find(UnsettledAccount)) await this.settle(accountId);
  }

  private async unsettle(accountId: string): Promise<void> {
    await this.db.run(
      sql`INSERT INTO unsettled_accounts ("accountId") VALUES (${accountId}) ON CONFLICT DO NOTHING`,
    );
    this.db.afterCommit(() => this.settle(accountId));
  }

  /** Each batch reads the account's standing again, so a change of mind halfway turns the ties round. */
  private settle(accountId: string): Promise<void> {
    return inBatches(this.db, async () => {
      await this.db.lockAccounts(accountId);
      const account = await this.db.one<{ closedAt: number | null }>(sql`
        SELECT COALESCE(u."suspendedAt", u."deletedAt") AS "closedAt"
        FROM unsettled_accounts s JOIN users u ON u.id = s."accountId" WHERE s."accountId" = ${accountId}`);
      if (!account) return false;
      const returns = account.closedAt === null;
      if (await (returns ? this.ties.restoreSome(accountId) : this.ties.shelveSome(accountId))) return true;
      await this.db.orm.delete(UnsettledAccount, accountId);
      if (returns) await this.setHidden(accountId, false);
      return false;
    });
  }

  private async setHidden(accountId: string, hidden: boolean): Promise<void> {
    await this.db.run(sql`UPDATE profiles SET hidden = ${hidden} WHERE "userId" = ${accountId}`);
    await this.profileEvents.announce(accountId);
  }
}
