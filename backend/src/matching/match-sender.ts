import { MOST_MATCHES_A_DAY } from '@cantera/domain/matching/limits';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { empty } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { isOneOf, opaque } from '../common/database/lists';
import { Tallies } from '../common/tallies';
import { Notifier } from '../notifications/notifier';
import { isShielded, seesEveryMinor, type Onlooker } from '../profiles/shield';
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
    // Read once for the batch, and by person: left to choose, a planner walks all of the club's rows for each.
    const atTheirCap = sql`
      SELECT m."userId" FROM sent_matches m
      WHERE ${isOneOf(this.db, 'm."userId"', personIds)} AND ${opaque(sql`m."sentAt" > ${club.now - millisecondsInDay}`)}
      GROUP BY m."userId"
      HAVING COUNT(*) >= ${MOST_MATCHES_A_DAY} OR COUNT(CASE WHEN m."clubId" = ${club.id} THEN 1 END) > 0`;
    await this.db.transaction(async () => {
      // Two offers told at once would each find room under a person's cap.
      await this.db.takeTurn('match alerts');
      const told = await this.db.all<{ userId: string }>(sql`
        INSERT INTO sent_matches ("userId", "offerId", "clubId", "sentAt")
        SELECT p."userId", ${offerId}, ${club.id}, ${club.now} FROM profiles p
        WHERE ${isOneOf(this.db, 'p."userId"', personIds)} AND ${visibleTo(club, 'p')}
          ${seesEveryMinor(club) ? empty : sql`AND NOT ${isShielded(club.today, 'p')}`}
          AND p."userId" NOT IN (${atTheirCap})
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
