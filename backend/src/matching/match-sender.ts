import { MOST_MATCHES_A_DAY } from '@cantera/domain/matching/limits';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { empty } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import { Tallies } from '../common/tallies';
import { Notifier } from '../notifications/notifier';
import { isAbsent, isShielded, seesEveryMinor, type Onlooker } from '../profiles/shield';
import { visibleTo } from '../profiles/visibility';

/** Tells people of an offer: each once, and within the day's caps. */
@Injectable()
export class MatchSender {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tallies: Tallies,
    private readonly notifier: Notifier,
  ) {}

  /** Safe to repeat, and to run on several servers: the record and the notice are written together. */
  async tell(club: Onlooker, offerId: string, personIds: string[]): Promise<void> {
    if (personIds.length === 0) return;
    const inLastDay = sql`sent_matches m WHERE m."userId" = p."userId" AND m."sentAt" > ${club.now - millisecondsInDay}`;
    await this.db.transaction(async () => {
      // Two offers told at once would each find room under a person's cap.
      await this.db.takeTurn('match alerts');
      const told = await this.db.all<{ userId: string }>(sql`
        INSERT INTO sent_matches ("userId", "offerId", "clubId", "sentAt")
        SELECT p."userId", ${offerId}, ${club.id}, ${club.now} FROM profiles p
        WHERE ${isOneOf(this.db, 'p."userId"', personIds)} AND ${visibleTo(club, 'p')}
          ${seesEveryMinor(club) ? empty : sql`AND NOT ${isShielded(club.today, 'p')}`}
          AND ${isAbsent(sql`${inLastDay} AND m."clubId" = ${club.id} LIMIT 1`)}
          AND (SELECT COUNT(*) FROM ${inLastDay}) < ${MOST_MATCHES_A_DAY}
        ON CONFLICT DO NOTHING RETURNING "userId"`);
      await this.notifier.sendMany(
        club,
        told.map(({ userId }) => ({
          recipientId: userId,
          type: 'match',
          targetId: offerId,
          detail: { of: 'offer' },
        })),
      );
    });
  }

  @Cron(CronExpression.EVERY_10_MINUTES)
  forgetOld(): Promise<void> {
    return this.tallies.onOneServer('sent matches', () =>
      this.db.run(sql`
        DELETE FROM sent_matches WHERE "sentAt" <= ${this.clock.now() - millisecondsInDay}
          AND "offerId" NOT IN (SELECT "offerId" FROM pending_alerts)`),
    );
  }
}
