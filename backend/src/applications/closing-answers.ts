import type { ClosingInput } from '@cantera/domain/applications/inputs';
import { THE_REST, UNDECIDED, type ApplicationStatus } from '@cantera/domain/applications/statuses';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import sql, { empty, raw } from 'sql-template-tag';
import { Circulars } from '../chat/circulars';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { insertMany } from '../common/database/insert-many';
import { isOneOf } from '../common/database/lists';
import { newId } from '../common/ids';
import { inTurns } from '../common/in-turns';
import { Notifier } from '../notifications/notifier';
import { ClosingEvents } from '../offers/closing-events';
import { Profile } from '../profiles/entities/profile.entity';
import { onlookerOf } from '../profiles/shield';
import { ApplicationAccess } from './application-access';
import { statusIn } from './application-rows';
import { OfferClosing } from './entities/offer-closing.entity';

const BATCH = 50;

interface Waiting {
  id: string;
  applicantId: string;
  conversationId: string;
  status: ApplicationStatus;
}

/**
 * Leaves no applicant waiting on a closed offer. The closing is written down with the offer's own change, and answered
 * afterwards in batches, so that it stalls no one and a crash halfway loses nothing.
 */
@Injectable()
export class ClosingAnswers {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: ApplicationAccess,
    private readonly notifier: Notifier,
    private readonly circulars: Circulars,
    closings: ClosingEvents,
  ) {
    closings.on((offerIds, input) => this.note(offerIds, input));
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async answerLeftovers(): Promise<void> {
    await this.answerAll(await this.db.orm.find(OfferClosing, { order: { id: 'ASC' } }));
  }

  private async note(offerIds: string[], { rejectRest, message }: ClosingInput): Promise<void> {
    const awaited = await this.db.all<{ offerId: string }>(sql`
      SELECT DISTINCT "offerId" FROM applications
      WHERE ${isOneOf(this.db, '"offerId"', offerIds)} AND ${statusIn(UNDECIDED)}`);
    const closings = awaited.map(({ offerId }) => ({
      id: newId(),
      offerId,
      rejectRest: Boolean(rejectRest),
      message: message ?? null,
    }));
    await insertMany(this.db, OfferClosing, closings);
    this.db.afterCommit(() => this.answerAll(closings));
  }

  private async answerAll(closings: OfferClosing[]): Promise<void> {
    for (const closing of closings) await inTurns(() => this.db.transaction(() => this.answerSome(closing)));
  }

  /** Gives whether there may be more to answer. */
  private async answerSome({ id, offerId, rejectRest, message }: OfferClosing): Promise<boolean> {
    const offer = await this.access.lockOffer(offerId);
    if (!(await this.db.one(sql`SELECT 1 FROM offer_closings WHERE id = ${id}`))) return false;
    const club = onlookerOf(
      await this.db.orm.findOneByOrFail(Profile, { userId: offer.clubId }),
      this.clock.now(),
    );
    const rejected = rejectRest ? await this.mark(offerId, id, club.now, 'rejected') : [];
    const batch = rejected.length > 0 ? rejected : await this.mark(offerId, id, club.now);
    if (batch.length === 0) {
      await this.db.orm.delete(OfferClosing, id);
      return false;
    }
    await this.notifier.sendMany(
      club,
      batch.map(({ id: targetId, applicantId, status }) => ({
        recipientId: applicantId,
        type: 'status',
        targetId,
        detail: { offerId, status, news: 'offerClosed' },
      })),
    );
    // The message of a rejection is not for those whose trial stands.
    const chats = (rejectRest ? rejected : batch).map(({ conversationId }) => conversationId);
    if (message) await this.circulars.send(club, chats, message);
    return true;
  }

  /** Ids rise with time, so those who apply after the offer is reopened are left alone. */
  private mark(offerId: string, closingId: string, now: number, status?: 'rejected'): Promise<Waiting[]> {
    const isDue = status ? statusIn(THE_REST) : sql`${statusIn(UNDECIDED)} AND "toldClosedAt" IS NULL`;
    return this.db.all(sql`
      UPDATE applications SET "toldClosedAt" = ${now} ${status ? sql`, status = ${status}` : empty}
      WHERE id IN (
        SELECT id FROM applications WHERE "offerId" = ${offerId} AND id < ${closingId} AND ${isDue} LIMIT ${raw(String(BATCH))}
      )
      RETURNING id, "applicantId", "conversationId", status`);
  }
}
