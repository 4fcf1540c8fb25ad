import { LEAGUES, SPECIALTIES } from '@cantera/domain/catalog/sports';
import { SHORT_FORMS } from '@cantera/domain/search/names';
import { PEOPLE_FILTERS } from '@cantera/domain/search/people-filters';
import { Injectable, Logger, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Cron, CronExpression, Interval } from '@nestjs/schedule';
import { createHash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import sql, { empty, type Sql } from 'sql-template-tag';
import { NIL } from 'uuid';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import type { IndexRow } from '../common/database/term-index/term-index';
import { Rounds } from '../common/rounds';
import { Tallies } from '../common/tallies';
import { INDEX_SHAPE } from './index-rows';
import { SearchIndex } from './search-index';

/** Raise it when `indexRowOf` or the tables change in a way that the rest of `LAYOUT` does not show. */
const LAYOUT_VERSION = 3;
const leagues = [...LEAGUES.values()].map(({ code, band, branch }) => [code, band, branch]);
const LAYOUT = createHash('sha256')
  .update(
    JSON.stringify([
      LAYOUT_VERSION,
      INDEX_SHAPE,
      Object.keys(PEOPLE_FILTERS),
      leagues,
      SPECIALTIES,
      [...SHORT_FORMS],
    ]),
  )
  .digest('base64url');

const ROWS_BUILT_AT_ONCE = 5000;
const ROWS_RENEWED_AT_ONCE = 50;
const TIDY_EVERY_MS = 1000;
const SURVEY_EVERY_MS = 60_000;
const REPORT_EVERY = 20_000;

export type Progress = (done: number, total: number) => void;

/** Makes the whole index again, from the profiles and histories. */
@Injectable()
export class IndexBuilder implements OnModuleInit, BeforeApplicationShutdown {
  private readonly tidying = new Rounds(() => this.index.terms.tidy());
  private readonly surveying = new Rounds(() => this.index.terms.survey());
  private compactedAt = -Infinity;

  constructor(
    private readonly db: Database,
    private readonly index: SearchIndex,
    private readonly tallies: Tallies,
    private readonly clock: Clock,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['erasing'], async (accountId) => {
      const user = await db.one<{ deletedAt: number }>(
        sql`SELECT "deletedAt" FROM users WHERE id = ${accountId}`,
      );
      if (user && user.deletedAt >= this.compactedAt) db.afterCommit(() => this.compact());
    });
  }

  /** One transaction, so that a crash leaves the old layout. Servers that start together take turns on its row. */
  async onModuleInit(): Promise<void> {
    const isCurrent = async (lock: Sql): Promise<boolean> =>
      (await this.db.one<{ layout: string }>(sql`SELECT layout FROM search_layout ${lock}`))?.layout ===
      LAYOUT;
    if (!(await isCurrent(empty)))
      await this.db.transaction(async () => {
        await this.db.run(sql`INSERT INTO search_layout VALUES (1, '') ON CONFLICT DO NOTHING`);
        if (await isCurrent(forUpdate(this.db))) return;
        await this.rebuild((done, total) =>
          new Logger(IndexBuilder.name).warn(`Rebuilding the search index: ${done} of ${total} accounts`),
        );
        await this.db.run(sql`UPDATE search_layout SET layout = ${LAYOUT}`);
      });
    await this.index.terms.survey();
  }

  /** The quick way, for when no one is being served. */
  rebuild(progress: Progress): Promise<void> {
    const { terms } = this.index;
    return this.db.transaction(() =>
      terms.rebuild(() =>
        this.inBatches(progress, (after) => this.writeBatch(after, ROWS_BUILT_AT_ONCE, empty)),
      ),
    );
  }

  /** Writes every row again in place, a few at a time, while searches and edits go on. */
  async reindex(progress: Progress): Promise<void> {
    await this.inBatches(progress, async (after) => {
      const start = performance.now();
      const rows = await this.db.transaction(() =>
        this.writeBatch(after, ROWS_RENEWED_AT_ONCE, forUpdate(this.db)),
      );
      // SQLite has one writer, and the server's writes need their turn.
      await setTimeout(performance.now() - start);
      return rows;
    });
    await this.compact();
  }

  @Interval(TIDY_EVERY_MS)
  tidy(): Promise<void> {
    return this.tidying.run();
  }

  @Interval(SURVEY_EVERY_MS)
  survey(): Promise<void> {
    return this.surveying.run();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all([this.tidying.stop(), this.surveying.stop()]);
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  compactNightly(): Promise<void> {
    return this.tallies.onOneServer('search index', () => this.compact());
  }

  /** Until this runs, the index's files keep the terms of rows that have changed or gone, names among them. */
  private async compact(): Promise<void> {
    const start = this.clock.now();
    await this.index.terms.compact();
    this.compactedAt = start;
  }

  private async writeBatch(after: string, size: number, lock: Sql): Promise<IndexRow[]> {
    const batch = await this.db.all<{ id: string }>(
      sql`SELECT "userId" AS id FROM profiles WHERE "userId" > ${after} ORDER BY "userId" LIMIT ${size}`,
    );
    const rows = await this.index.rowsOf(
      batch.map(({ id }) => id),
      lock,
    );
    await this.index.terms.write(rows, true);
    return rows;
  }

  private async inBatches(progress: Progress, write: (after: string) => Promise<IndexRow[]>): Promise<void> {
    const total =
      (await this.db.one<{ count: number }>(sql`SELECT COUNT(*) AS count FROM profiles`))?.count ?? 0;
    let done = 0;
    for (let after: string | undefined = NIL; after;) {
      const rows = await write(after);
      after = rows.at(-1)?.id;
      done += rows.length;
      if (after && (done % REPORT_EVERY === 0 || done === total)) progress(done, total);
    }
  }
}
