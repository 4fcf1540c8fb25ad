import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { millisecondsInMinute } from 'date-fns/constants';
import { createHmac, type KeyObject } from 'node:crypto';
import sql from 'sql-template-tag';
import { SIGNING_KEY } from '../config/signing-key';
import { Clock } from './clock';
import { Database } from './database/database';
import { found } from './problem';

/** Counts that every server on the database shares. */
@Injectable()
export class Tallies {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @Inject(SIGNING_KEY) private readonly signingKey: KeyObject,
  ) {}

  /** Adds one to a count that starts again `windowMs` after its first hit. */
  async hit(name: string, windowMs: number): Promise<{ hits: number; msLeft: number }> {
    const now = this.clock.now();
    const key = createHmac('sha256', this.signingKey).update(`tally ${name}`).digest('base64url');
    // A count that ends far ahead is from before the clock was set back. The margin is for other servers' clocks.
    const isRunning = sql`tallies."endsAt" > ${now} AND tallies."endsAt" <= ${now + 2 * windowMs}`;
    const { hits, endsAt } = found(
      await this.db.one<{ hits: number; endsAt: number }>(sql`
        INSERT INTO tallies (key, hits, "endsAt") VALUES (${key}, 1, ${now + windowMs})
        ON CONFLICT (key) DO UPDATE SET
          hits = CASE WHEN ${isRunning} THEN tallies.hits + 1 ELSE 1 END,
          "endsAt" = CASE WHEN ${isRunning} THEN tallies."endsAt" ELSE excluded."endsAt" END
        RETURNING hits, "endsAt"`),
    );
    return { hits, msLeft: endsAt - now };
  }

  /** Every server's scheduler fires at the same minute, and only the first to get here runs the job. */
  async onOneServer(job: string, work: () => Promise<unknown>): Promise<void> {
    if ((await this.hit(`job ${job}`, millisecondsInMinute)).hits === 1) await work();
  }

  @Cron(CronExpression.EVERY_HOUR)
  forgetEnded(): Promise<void> {
    return this.onOneServer('tallies', async () => {
      const ended = sql`WHERE "endsAt" <= ${this.clock.now()}`;
      await this.db.run(sql`DELETE FROM tallies ${ended}`);
      await this.db.run(sql`DELETE FROM idempotency_keys ${ended}`);
    });
  }
}
