import type { SentApplicationsQuery } from '@cantera/domain/applications/inputs';
import type { SentApplication } from '@cantera/domain/applications/replies';
import { UNDECIDED } from '@cantera/domain/applications/statuses';
import type { Page } from '@cantera/domain/common/replies';
import type { ApplicationReceipt } from '@cantera/domain/offers/replies';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { ConversationOpener } from '../chat/conversation-opener';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { keptFromChange } from '../common/database/dialect';
import { newId } from '../common/ids';
import { newestFirst, toPage } from '../common/paging';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import type { OfferRecord } from '../offers/entities/offer.entity';
import { OfferAccess } from '../offers/offer-access';
import { offerCardColumns, statusAt, toOfferCard, type OfferCardRow } from '../offers/offer-rows';
import { OpenQuota } from '../plans/open-quota';
import { ProfileEvents } from '../profiles/profile-events';
import { visibleTo } from '../profiles/visibility';
import { applicationColumns, statusIn, toApplication, type ApplicationRow } from './application-rows';
import { offerClosed } from './refusals';

type OfferState = Pick<OfferRecord, 'clubId' | 'status' | 'endsAt'>;
const OFFER_STATE = sql`o."clubId", o.status, o."endsAt"`;

/** Applying, and the applicant's own list. */
@Injectable()
export class ApplicationsService {
  constructor(
    private readonly db: Database,
    private readonly offers: OfferAccess,
    private readonly quota: OpenQuota,
    private readonly conversations: ConversationOpener,
    private readonly notifier: Notifier,
    private readonly profileEvents: ProfileEvents,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['deleted'], async (accountId) => {
      await db.run(
        sql`UPDATE applications SET status = 'withdrawn' WHERE "applicantId" = ${accountId} AND ${statusIn(UNDECIDED)}`,
      );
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
      if (application && note) await this.addLateNote(application.id, note);
      if (application) return application;
      if (statusAt(row, applicant.now) !== 'open') throw offerClosed();
      if (!everApplied) await this.quota.spend(applicant, 'offer', offerId);

      const id = newId();
      const conversationId = await this.conversations.forOffer(applicant, row.clubId, offerId);
      // The offer cannot close before this commits, or its closing would miss this applicant.
      const inserted = await this.db.run(sql`
        INSERT INTO applications (id, "offerId", "applicantId", "conversationId", status, "createdAt", note)
        SELECT ${id}, o.id, ${applicant.id}, ${conversationId}, 'submitted', ${applicant.now}, ${note}
        FROM offers o WHERE o.id = ${offerId} AND o.status = 'open' ${keptFromChange(this.db)}
        ON CONFLICT DO NOTHING`);
      // A parallel request has just applied or closed the offer, which a second look finds.
      if (!inserted) return this.apply(applicant, offerId, note);
      await this.profileEvents.announceTie(applicant);
      await this.notifier.send(applicant, row.clubId, {
        type: 'application',
        targetId: id,
        detail: { offerId },
      });
      return { id, status: 'submitted', conversationId };
    });
  }

  /** After a lost reply, the applicant may write or mend the note and try again. One that the club has read stays. */
  private async addLateNote(id: string, note: string): Promise<void> {
    await this.db.run(sql`
      UPDATE applications SET note = ${note}
      WHERE id = ${id} AND status = 'submitted' AND (note IS NULL OR "seenAt" IS NULL)`);
  }

  async receipt(id: string): Promise<ApplicationReceipt> {
    return found(
      await this.db.one<ApplicationReceipt>(
        sql`SELECT id, status, "conversationId" FROM applications WHERE id = ${id}`,
      ),
    );
  }

  async sent(
    applicant: Viewer,
    { status, offerId, cursor }: SentApplicationsQuery,
  ): Promise<Page<SentApplication>> {
    const rows = await this.db.all<ApplicationRow & OfferCardRow>(sql`
      SELECT ${applicationColumns(applicant, 'me')}, ${offerCardColumns(applicant.id)}
      FROM applications a JOIN offers o ON o.id = a."offerId" JOIN profiles p ON p."userId" = o."clubId"
      JOIN profiles me ON me."userId" = a."applicantId"
      WHERE a."applicantId" = ${applicant.id} AND ${visibleTo(applicant, 'p')}
        ${status ? sql`AND a.status = ${status}` : empty} ${offerId ? sql`AND o.id = ${offerId}` : empty}
      ${newestFirst('a.id', cursor)}`);
    const sent = rows.map((row) => ({ ...toApplication(row), offer: toOfferCard(row, applicant) }));
    return toPage(sent, ({ id }) => id);
  }
}
