import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import sql, { raw, type Sql } from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { usingIndex } from '../common/database/dialect';
import { isOneOf } from '../common/database/lists';
import { inTurns } from '../common/in-turns';
import { ClosingEvents } from './closing-events';

const CHECK_EVERY_MS = 20_000;
const BATCH = 100;

/** Closes offers without their club asking. */
@Injectable()
export class OfferCloser {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly closings: ClosingEvents,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['suspended', 'deleted'], (clubId) => this.closeWhere(sql`"clubId" = ${clubId}`));
  }

  /**
   * Every route treats these as closed already. This tells their applicants, and takes them out of the indexes that
   * lists walk. Each server may run it, since only one closes each offer.
   */
  @Interval(CHECK_EVERY_MS)
  retireExpired(): Promise<void> {
    return inTurns(async () => {
      const hasEnded = sql`"endsAt" <= ${this.clock.now()}`;
      const expired = await this.db.all<{ id: string }>(sql`
        SELECT id FROM offers ${usingIndex(this.db, 'offers_club_open')}
        WHERE status = 'open' AND ${hasEnded} LIMIT ${raw(String(BATCH))}`);
      const ids = expired.map(({ id }) => id);
      if (ids.length > 0) await this.closeWhere(sql`${isOneOf(this.db, 'id', ids)} AND ${hasEnded}`);
      return ids.length === BATCH;
    });
  }

  private closeWhere(condition: Sql): Promise<void> {
    return this.db.transaction(async () => {
      const closed = await this.db.all<{ id: string }>(
        sql`UPDATE offers SET status = 'closed', cell = NULL WHERE status = 'open' AND ${condition} RETURNING id`,
      );
      await this.closings.announce(closed.map(({ id }) => id));
    });
  }
}
