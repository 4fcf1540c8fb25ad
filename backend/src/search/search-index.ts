import { Injectable, Logger } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { isOneOf } from '../common/database/lists';
import type { RawRow } from '../common/database/rows';
import { openTermIndex } from '../common/database/term-index/open-term-index';
import type { IndexRow, TermIndex } from '../common/database/term-index/term-index';
import { ProfileEvents } from '../profiles/profile-events';
import { careersOf } from './careers';
import { circlesOf } from './circles';
import { adultAtOf, INDEX_SHAPE, indexRowOf, type IndexedProfile } from './index-rows';

/** Keeps the index in step with profiles and histories, inside the transaction of each write. */
@Injectable()
export class SearchIndex {
  readonly terms: TermIndex;
  private minuteChecked = NaN;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    profileEvents: ProfileEvents,
  ) {
    this.terms = openTermIndex(db, INDEX_SHAPE, (ids) => this.rowsOf(ids, empty));
    profileEvents.on((accountId) => this.refresh(accountId));
  }

  refresh(accountId: string): Promise<void> {
    return this.db.transaction(async () =>
      this.terms.write(await this.rowsOf([accountId], forUpdate(this.db)), false),
    );
  }

  /** The rows that the accounts should have, in the order of their ids. Writers take turns by `lock`ing the profiles. */
  async rowsOf(accountIds: string[], lock: Sql): Promise<IndexRow[]> {
    const { db } = this;
    const [stored, careers] = await Promise.all([
      db.all<RawRow<IndexedProfile>>(
        sql`SELECT * FROM profiles WHERE ${isOneOf(db, '"userId"', accountIds)} ORDER BY "userId" ${lock}`,
      ),
      careersOf(db, accountIds),
    ]);
    const profiles = stored.map((row) =>
      Object.assign(row, {
        hidden: !!row.hidden,
        verified: !!row.verified,
        available: !!row.available,
        relocates: !!row.relocates,
      }),
    );
    const now = this.clock.now();
    const minorIds = profiles.filter((profile) => adultAtOf(profile, now)).map(({ userId }) => userId);
    const circles = await circlesOf(db, minorIds);
    return profiles.map((profile) =>
      indexRowOf(profile, careers.get(profile.userId) ?? [], circles.get(profile.userId) ?? [], now),
    );
  }

  /** Called before searching, so that the shield ends on a birthday whether or not any job has run. */
  async releaseNewAdults(now: number): Promise<void> {
    const minute = Math.floor(now / millisecondsInMinute);
    if (minute === this.minuteChecked) return;
    const grown = await this.db.all<{ id: string }>(
      sql`SELECT id FROM search_entries WHERE "adultAt" <= ${now}`,
    );
    // A full disk must not stop searches. Those left wait a minute, still shielded.
    try {
      for (const { id } of grown) await this.refresh(id);
    } catch (error) {
      new Logger(SearchIndex.name).error(error);
    }
    this.minuteChecked = minute;
  }
}
