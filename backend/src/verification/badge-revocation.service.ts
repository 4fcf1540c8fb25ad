import type { ReasonInput } from '@cantera/domain/moderation/inputs';
import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { ConfirmedEntries } from '../history/confirmed-entries';
import { ModerationNotices } from '../notifications/moderation-notices';
import { Profile } from '../profiles/entities/profile.entity';
import { ProfileEvents } from '../profiles/profile-events';
import { Verification } from './entities/verification.entity';
import { IdentityChanges } from './identity-changes';
import { pendingRow } from './verification-rows';

@Injectable()
export class BadgeRevocationService {
  constructor(
    private readonly db: Database,
    private readonly confirmations: ConfirmedEntries,
    private readonly identityChanges: IdentityChanges,
    private readonly notices: ModerationNotices,
    private readonly profileEvents: ProfileEvents,
  ) {}

  /** It is recorded among the account's requests, where its owner reads the reason and can ask again. */
  revoke(viewer: Viewer, userId: string, { reason }: ReasonInput): Promise<void> {
    return this.db.transaction(async () => {
      // A confirmation in flight would otherwise land after the recall.
      await this.db.awaitWritesOf(userId);
      await this.db.lockAccounts(userId);
      const profile = found(await this.db.orm.findOneBy(Profile, { userId }));
      if (!profile.verified) {
        throw new Problem(409, 'not_verified', {
          es: 'Esta cuenta no tiene la insignia.',
          en: 'This account has no badge.',
        });
      }
      await this.identityChanges.dropPending(userId);
      const record: Verification = {
        ...pendingRow(userId, 'badge', profile, viewer.now),
        status: 'revoked',
        reason,
        decidedAt: viewer.now,
        decidedBy: viewer.id,
      };
      await this.db.orm.insert(Verification, record);
      await this.db.orm.update(Profile, userId, { verified: false });
      await this.profileEvents.announce(userId);
      await this.confirmations.recallAllBy(userId, viewer.now);
      await this.notices.send(viewer, userId, record.id, { action: 'badge_revoked', reason });
    });
  }
}
