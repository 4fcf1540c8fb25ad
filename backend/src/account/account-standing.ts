import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { SessionsService } from '../auth/sessions.service';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { ProfileEvents } from '../profiles/profile-events';
import { ShelvedTies } from './shelved-ties';

/** Takes an account out of the app, and brings a suspended one back. Both join the caller's transaction. */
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
      await this.updateHiding(accountId);
      await this.ties.shelve(accountId);
      await this.sessions.endAllOf(accountId);
      await this.lifecycle.enter(stage, accountId);
      return true;
    });
  }

  reinstate(accountId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.run(
        sql`UPDATE users SET "suspendedAt" = NULL, "suspensionReason" = NULL WHERE id = ${accountId}`,
      );
      await this.updateHiding(accountId);
      await this.ties.restore(accountId);
    });
  }

  private async updateHiding(accountId: string): Promise<void> {
    await this.db.run(sql`
      UPDATE profiles SET hidden = (SELECT COALESCE("suspendedAt", "deletedAt") IS NOT NULL FROM users WHERE id = ${accountId})
      WHERE "userId" = ${accountId}`);
    await this.profileEvents.announce(accountId);
  }
}
