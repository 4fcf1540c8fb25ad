import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import sql, { type Sql } from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Tallies } from '../common/tallies';

/** Closes offers without their club asking. */
@Injectable()
export class OfferCloser {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tallies: Tallies,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['suspended', 'deleted'], (clubId) => this.closeWhere(sql`"clubId" = ${clubId}`));
  }

  /** Every route treats these as closed already. This only keeps them out of the indexes that lists walk. */
  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  retireExpired(): Promise<void> {
    return this.tallies.onOneServer('expired offers', () =>
      this.closeWhere(sql`"endsAt" <= ${this.clock.now()}`),
    );
  }

  private async closeWhere(condition: Sql): Promise<void> {
    await this.db.run(
      sql`UPDATE offers SET status = 'closed', cell = NULL WHERE status = 'open' AND ${condition}`,
    );
  }
}
