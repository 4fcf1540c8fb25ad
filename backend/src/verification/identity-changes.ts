import type { OwnProfile } from '@cantera/domain/profiles/replies';
import type { Identity } from '@cantera/domain/verification/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { Verification } from './entities/verification.entity';
import { pendingRow } from './verification-rows';

type Holder = Identity & { userId: string };

const isSame = (one: Identity, other: Identity): boolean =>
  one.displayName === other.displayName && one.birthDate === other.birthDate;

/** A verified account's new name or birth date, while it waits for a moderator. */
@Injectable()
export class IdentityChanges {
  constructor(private readonly db: Database) {}

  /**
   * Joins the caller's transaction, which has locked the account. Asking for what the profile already shows withdraws
   * the change. Any other change replaces the request, so that a moderator cannot approve text that they never saw.
   */
  async ask(profile: Holder, changes: Partial<Identity>, now: number): Promise<void> {
    const waiting = await this.waitingFor(profile.userId);
    const latest = waiting ?? profile;
    const { displayName = latest.displayName, birthDate = latest.birthDate } = changes;
    const wanted = { displayName, birthDate };
    if (isSame(wanted, latest)) return;
    if (waiting) await this.db.orm.delete(Verification, waiting.id);
    if (!isSame(wanted, profile))
      await this.db.orm.insert(Verification, pendingRow(profile.userId, wanted, now));
  }

  async pendingOf(profile: Holder): Promise<OwnProfile['pendingIdentity']> {
    const waiting = await this.waitingFor(profile.userId);
    if (!waiting) return undefined;
    const { displayName, birthDate } = waiting;
    return {
      ...(displayName !== profile.displayName && { displayName }),
      ...(birthDate && birthDate !== profile.birthDate && { birthDate }),
    };
  }

  private waitingFor(userId: string): Promise<(Identity & { id: string }) | undefined> {
    return this.db.one(sql`
      SELECT id, "displayName", "birthDate" FROM verifications
      WHERE "userId" = ${userId} AND status = 'pending' AND kind = 'change'`);
  }
}
