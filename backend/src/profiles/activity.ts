import { Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { ProfileEvents } from './profile-events';

const FIRST_MONDAY = 4 * millisecondsInDay;

/** Weeks since 1970, each from Monday in UTC. */
export const weekOf = (instant: number): number => Math.floor((instant - FIRST_MONDAY) / millisecondsInWeek);

/** Keeps the week in which each account was last active, at one write an account a week. */
@Injectable()
export class Activity {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly profileEvents: ProfileEvents,
  ) {}

  /** It has a transaction of its own, after the caller's, whose failure is only logged: a full disk must sign no one out. */
  async note(accountId: string): Promise<void> {
    const week = weekOf(this.clock.now());
    const isBehind = sql`"userId" = ${accountId} AND "activeWeek" < ${week}`;
    if (!(await this.db.one(sql`SELECT 1 FROM profiles WHERE ${isBehind}`))) return;
    this.db.afterCommit(() =>
      this.db.transaction(async () => {
        await this.db.lockAccounts(accountId);
        await this.db.send(sql`UPDATE profiles SET "activeWeek" = ${week} WHERE ${isBehind}`);
        await this.profileEvents.announce(accountId);
      }),
    );
  }
}
