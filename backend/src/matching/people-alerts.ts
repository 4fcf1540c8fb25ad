import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { millisecondsInDay } from 'date-fns/constants';
import sql, { raw } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { Rounds } from '../common/rounds';
import { Notifier } from '../notifications/notifier';
import { Profile } from '../profiles/entities/profile.entity';
import { onlookerOf } from '../profiles/shield';
import { PeopleSearch } from '../search/people-search';
import type { StoredSearch } from './entities/saved-search.entity';
import { toStoredSearch } from './saved-searches.service';

const LOOK_EVERY_MS = 5000;
/** The searches take turns, so the cost is the same for any number of them, and only the wait grows. */
const SEARCHES_A_ROUND = 25;

/** Tells the owner of a saved search of people, at most once a day, that it has new ones. */
@Injectable()
export class PeopleAlerts implements BeforeApplicationShutdown {
  private readonly rounds = new Rounds(() => this.checkSome());

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly people: PeopleSearch,
    private readonly notifier: Notifier,
  ) {}

  @Interval(LOOK_EVERY_MS)
  checkDue(): Promise<void> {
    return this.rounds.run();
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.rounds.stop();
  }

  private async checkSome(): Promise<void> {
    const now = this.clock.now();
    const due = await this.db.all<RawRow<StoredSearch>>(sql`
      UPDATE saved_searches SET "dueAt" = ${now} WHERE "dueAt" <= ${now} AND id IN (
        SELECT id FROM saved_searches WHERE target = 'people' AND "dueAt" <= ${now}
        ORDER BY "dueAt" LIMIT ${raw(String(SEARCHES_A_ROUND))}
      ) RETURNING *`);
    for (const row of due) if (await this.rounds.goesOn()) await this.check(toStoredSearch(row));
  }

  private async check({ id, userId, name, query, seenAt, toldAt }: StoredSearch): Promise<void> {
    const profile = await this.db.orm.findOneBy(Profile, { userId, hidden: false });
    if (!profile) return;
    const owner = onlookerOf(profile, this.clock.now());
    // Those who were announced already, and are still unseen, are no reason to speak again.
    const count = await this.people.countNew(owner, query, Math.max(seenAt, toldAt));
    if (count === 0) return;
    await this.db.transaction(async () => {
      const isFirstServer = await this.db.run(sql`
        UPDATE saved_searches SET "toldAt" = ${owner.now}, "dueAt" = ${owner.now + millisecondsInDay}
        WHERE id = ${id} AND "toldAt" = ${toldAt}`);
      if (isFirstServer)
        await this.notifier.send(owner, userId, {
          type: 'match',
          targetId: id,
          detail: { of: 'people', name, query, count },
        });
    });
  }
}
