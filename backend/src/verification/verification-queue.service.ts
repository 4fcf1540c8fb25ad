import type { Page } from '@cantera/domain/common/replies';
import {
  decisionFaults,
  type VerificationDecision,
  type VerificationQuery,
} from '@cantera/domain/verification/inputs';
import type { QueuedVerification } from '@cantera/domain/verification/replies';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { toInstantOrNull } from '../common/clock';
import { Database } from '../common/database/database';
import { newestFirst, toPage } from '../common/paging';
import { found, Problem, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { ConfirmedEntries } from '../history/confirmed-entries';
import { MediaClaims } from '../media/media-claims';
import { mediaUrl } from '../common/media-urls';
import { alreadyDecided, usernameOf } from '../common/staff-decisions';
import { ModerationNotices } from '../notifications/moderation-notices';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { Profile } from '../profiles/entities/profile.entity';
import { ProfileEvents } from '../profiles/profile-events';
import { Verification } from './entities/verification.entity';
import { IdentityChanges } from './identity-changes';
import { lacksDocument, toRequest } from './verification-rows';

interface QueueRow extends Verification, CardRow {
  askedName: string;
  askedBirthDate: string | null;
  decider: string | null;
}

const documentMissing = (): Problem =>
  new Problem(409, 'document_missing', {
    es: 'Aún no ha enviado la foto de su documento.',
    en: 'They have not sent their ID photo yet.',
  });

@Injectable()
export class VerificationQueueService {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
    private readonly identityChanges: IdentityChanges,
    private readonly profileEvents: ProfileEvents,
    private readonly confirmedEntries: ConfirmedEntries,
    private readonly notices: ModerationNotices,
  ) {}

  async list(viewer: Viewer, { status, cursor }: VerificationQuery): Promise<Page<QueuedVerification>> {
    const items = await this.select(
      viewer,
      sql`v.status = ${status ?? 'pending'} ${newestFirst('v.id', cursor)}`,
    );
    return toPage(items, (item) => item.id);
  }

  decide(viewer: Viewer, id: string, decision: VerificationDecision): Promise<QueuedVerification> {
    refuseFaults(decisionFaults(decision));
    const { status, reason = null } = decision;
    return this.db.transaction(async () => {
      const read = async (): Promise<Verification> =>
        found(await this.db.orm.findOneBy(Verification, { id }));
      await this.db.lockAccounts((await read()).userId);
      const request = await read();
      if (status === 'approved' && lacksDocument(request)) throw documentMissing();
      const decided = await this.db.run(sql`
        UPDATE verifications
        SET status = ${status}, reason = ${reason}, "docKey" = NULL, "decidedAt" = ${viewer.now}, "decidedBy" = ${viewer.id}
        WHERE id = ${id} AND status = 'pending'`);
      if (!decided) throw alreadyDecided();
      if (request.docKey) await this.media.discard(request.docKey);
      if (status === 'approved') await this.approve(viewer, request);
      const action = `${request.kind === 'badge' ? 'badge' : 'change'}_${status}` as const;
      await this.notices.send(viewer, request.userId, id, { action, reason });
      return found((await this.select(viewer, sql`v.id = ${id}`))[0]);
    });
  }

  /** The badge goes to the identity in the request. One that the owner took while it waited goes back into the queue. */
  private async approve(viewer: Viewer, request: Verification): Promise<void> {
    const { userId, kind, displayName, birthDate } = request;
    let approved: Partial<Profile> = { displayName, birthDate };
    if (kind === 'badge') {
      const before = await this.db.orm.findOneByOrFail(Profile, { userId });
      const identity = await this.identityChanges.ask(
        { ...before, ...approved, verified: true },
        before,
        viewer,
      );
      approved = { ...identity, verified: true };
    }
    await this.db.orm.update(Profile, userId, approved);
    await this.profileEvents.announce(userId);
    await this.confirmedEntries.followName(userId);
  }

  private async select(viewer: Viewer, condition: Sql): Promise<QueuedVerification[]> {
    const rows = await this.db.all<QueueRow>(sql`
      SELECT ${CARD_COLUMNS}, v.id, v.kind, v.status, v."displayName" AS "askedName", v."birthDate" AS "askedBirthDate",
        v."docKey", v."licenceNumber", v.reason, v."createdAt", v."decidedAt", ${usernameOf('v."decidedBy"')} AS decider
      FROM verifications v JOIN profiles p ON p."userId" = v."userId" WHERE ${condition}`);
    return rows.map((row) => ({
      ...toRequest({ ...row, displayName: row.askedName, birthDate: row.askedBirthDate }),
      userId: row.userId,
      account: toCard(row, viewer.today),
      current: { displayName: row.displayName, birthDate: row.birthDate },
      docKey: row.docKey,
      docUrl: row.docKey && mediaUrl(row.docKey),
      decidedAt: toInstantOrNull(row.decidedAt),
      decidedBy: row.decider,
    }));
  }
}
