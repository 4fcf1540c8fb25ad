import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DailyLimits } from '../common/daily-limits';
import { Database } from '../common/database/database';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import type { OfferRecord } from '../offers/entities/offer.entity';
import { statusAt } from '../offers/offer-rows';
import { findProspect } from './prospects';

const offerNotOpen = (): Problem =>
  new Problem(409, 'offer_closed', {
    es: 'Solo se puede invitar a una oferta abierta.',
    en: 'You can only invite someone to an open offer.',
  });

@Injectable()
export class InvitationsService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly notifier: Notifier,
  ) {}

  /** One notice for each person and offer. A repeat sends and costs nothing. */
  invite(club: Viewer, offerId: string, userId: string): Promise<void> {
    return this.db.transaction(async () => {
      const offer = await this.db.one<Pick<OfferRecord, 'status' | 'endsAt'>>(
        sql`SELECT status, "endsAt" FROM offers WHERE id = ${offerId} AND "clubId" = ${club.id} AND "deletedAt" IS NULL`,
      );
      if (statusAt(found(offer), club.now) !== 'open') throw offerNotOpen();
      await findProspect(this.db, club, userId);
      const isNew = await this.db.run(
        sql`INSERT INTO invitations ("offerId", "userId") VALUES (${offerId}, ${userId}) ON CONFLICT DO NOTHING`,
      );
      if (!isNew) return;
      await this.limits.spend(club.id, 'invitations');
      await this.notifier.send(club, userId, { type: 'invitation', targetId: offerId });
    });
  }
}
