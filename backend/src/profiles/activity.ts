import { Injectable, Logger } from '@nestjs/common';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import sql from 'sql-template-tag';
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
    private readonly profileEvents: ProfileEvents,
  ) {}

  /** A failure is only logged: a full disk must not stop anyone reading. */
  async note(accountId: string, week: number): Promise<void> {
    await this.db
      .transaction(async () => {
        await this.db.lockAccounts(accountId);
        const changed = await this.db.run(
          sql`UPDATE profiles SET "activeWeek" = ${week} WHERE "userId" = ${accountId} AND "activeWeek" < ${week}`,
        );
        if (changed) await this.profileEvents.announce(accountId);
      })
      .catch((error: unknown) => new Logger(Activity.name).error(error));
  }
}
