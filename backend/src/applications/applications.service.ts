import type { Application } from '@cantera/domain/applications/replies';
import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import { canMove, setsStatus, type ApplicationStatus } from '@cantera/domain/applications/statuses';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../profiles/visibility';
import { ConversationOpener } from '../chat/conversation-opener';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { found, notAllowed, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import type { OfferRecord } from '../offers/entities/offer.entity';
import { OfferAccess } from '../offers/offer-access';
import { statusAt } from '../offers/offer-rows';
import { OpenQuota } from '../plans/open-quota';
import { APPLICATION_COLUMNS, toApplication, type ApplicationRow } from './application-rows';

type OfferState = Pick<OfferRecord, 'clubId' | 'status' | 'endsAt'>;
const OFFER_STATE = sql`o."clubId", o.status, o."endsAt"`;

const offerClosed = (): Problem =>
  new Problem(409, 'offer_closed', {
    es: 'Esta oferta ya está cerrada.',
    en: 'This offer is closed and takes no more applications.',
  });

const alreadyRejected = (): Problem =>
  new Problem(409, 'application_rejected', {
    es: 'El club ya respondió, así que no se puede retirar.',
    en: 'The club has already answered, so this cannot be withdrawn.',
  });

const alreadyWithdrawn = (): Problem =>
  new Problem(409, 'application_withdrawn', {
    es: 'Esta persona ya se retiró.',
    en: 'This application has been withdrawn.',
  });

@Injectable()
export class ApplicationsService {
  constructor(
    private readonly db: Database,
    private readonly offers: OfferAccess,
    private readonly quota: OpenQuota,
    private readonly conversations: ConversationOpener,
    private readonly notifier: Notifier,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['deleted'], async (accountId) => {
      await db.run(sql`
        UPDATE applications SET status = 'withdrawn'
        WHERE "applicantId" = ${accountId} AND status IN ('submitted', 'shortlisted')`);
    });
  }

  /** The open, the conversation, the application and the notification are made together or not at all. */
  apply(applicant: Viewer, offerId: string, note: string | null): Promise<ApplicationReceipt> {
    return this.db.transaction(async () => {
      const { row, application, everApplied } = await this.offers.reach<OfferState>(
        applicant,
        offerId,
        OFFER_STATE,
      );
      if (application) return application;
      if (statusAt(row, applicant.now) !== 'open') throw offerClosed();
      if (!everApplied) await this.quota.spend(applicant, 'offer', offerId);

      const id = newId();
      const conversationId = await this.conversations.forOffer(applicant, row.clubId, offerId);
      const inserted = await this.db.run(sql`
        INSERT INTO applications (id, "offerId", "applicantId", "conversationId", status, "createdAt", note)
        VALUES (${id}, ${offerId}, ${applicant.id}, ${conversationId}, 'submitted', ${applicant.now}, ${note})
        ON CONFLICT DO NOTHING`);
      // A parallel request has just committed its own, which a second look finds.
      if (!inserted) return this.apply(applicant, offerId, note);
      await this.notifier.send(applicant, row.clubId, {
        type: 'application',
        targetId: id,
        detail: { offerId },
      });
      return { id, status: 'submitted', conversationId };
    });
  }

  async receipt(id: string): Promise<ApplicationReceipt> {
    return found(
      await this.db.one<ApplicationReceipt>(
        sql`SELECT id, status, "conversationId" FROM applications WHERE id = ${id}`,
      ),
    );
  }

  /** The applicant withdraws; the club shortlists, rejects, or undoes either by going back to `submitted`. */
  changeStatus(viewer: Viewer, id: string, status: ApplicationStatus): Promise<Application> {
    return this.db.transaction(async () => {
      const isClub = viewer.accountType === 'club';
      const row = await this.findAsParty(viewer, id);
      const current = row.applicationStatus;
      const party = isClub ? 'club' : 'applicant';
      if (!setsStatus(party, status) || status === 'trial' || status === 'signed') throw notAllowed();
      if (status === current) return toApplication(row);
      if (!canMove(party, toApplication(row), status)) throw isClub ? alreadyWithdrawn() : alreadyRejected();

      const seenAt = row.seenAt ?? (isClub ? viewer.now : null);
      const updated = await this.db.run(sql`
        UPDATE applications SET status = ${status}, "seenAt" = COALESCE("seenAt", ${seenAt})
        WHERE id = ${id} AND status = ${current}`);
      // The other side has just changed it, so the rules are asked again.
      if (!updated) return this.changeStatus(viewer, id, status);
      const detail = { offerId: row.offerId, status };
      await this.notifier.send(viewer, row.otherId, { type: 'status', targetId: id, detail });
      return toApplication({ ...row, applicationStatus: status, seenAt });
    });
  }

  private async findAsParty(viewer: Viewer, id: string): Promise<ApplicationRow & { otherId: string }> {
    const [applicant, club] = [sql`a."applicantId"`, sql`o."clubId"`];
    const [own, other] = viewer.accountType === 'club' ? [club, applicant] : [applicant, club];
    return found(
      await this.db.one<ApplicationRow & { otherId: string }>(sql`
        SELECT ${APPLICATION_COLUMNS}, p."userId" AS "otherId"
        FROM applications a JOIN offers o ON o.id = a."offerId" JOIN profiles p ON p."userId" = ${other}
        WHERE a.id = ${id} AND ${own} = ${viewer.id} AND ${visibleTo(viewer, 'p')}`),
    );
  }
}
