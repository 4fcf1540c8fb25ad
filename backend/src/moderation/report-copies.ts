import type { ReportedMessage } from '@cantera/domain/moderation/replies';
import { Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import sql, { type Sql } from 'sql-template-tag';
import { AccountEraser } from '../account/account-eraser';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { eraseInTurns } from '../common/database/erase-in-turns';
import { isOneOf } from '../common/database/lists';
import { MediaClaims } from '../media/media-claims';
import { Report } from './entities/report.entity';

/** Short of the promised 30 days, so that the hourly job always gets there in time. */
const KEPT_AFTER_DELETION = 30 * millisecondsInDay - 2 * millisecondsInHour;

/** How long a report's copy lasts: until the decision, or 30 days after its author's account is deleted. */
@Injectable()
export class ReportCopies {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
    clock: Clock,
    lifecycle: AccountLifecycle,
    eraser: AccountEraser,
  ) {
    lifecycle.on(['deleted'], async (accountId) => {
      await db.orm.update(Report, { accountId }, { keptUntil: clock.now() + KEPT_AFTER_DELETION });
    });
    lifecycle.on(['thinning'], (accountId) =>
      eraseInTurns(db, 'reports', sql`"accountId" = ${accountId} AND status = 'closed'`),
    );
    lifecycle.on(['erasing'], async (accountId) => {
      await db.orm.delete(Report, { accountId, status: 'closed' });
      await this.forgetReporter(accountId);
    });
    eraser.alsoErase((now) => this.eraseDue(now));
  }

  /** Joins the transaction that has just closed these reports. */
  async erase(closed: Pick<Report, 'id' | 'mediaKey'>[]): Promise<void> {
    await this.db.run(sql`
      UPDATE reports SET profile = NULL, text = NULL, "mediaKey" = NULL, messages = NULL
      WHERE ${isOneOf(
        this.db,
        'id',
        closed.map(({ id }) => id),
      )}`);
    await this.release(closed);
  }

  private eraseDue(now: number): Promise<number> {
    return this.db.transaction(async () => {
      const erased = await this.db.all<Pick<Report, 'mediaKey'>>(
        sql`DELETE FROM reports WHERE "keptUntil" <= ${now} RETURNING "mediaKey"`,
      );
      await this.release(erased);
      return erased.length;
    });
  }

  private async release(reports: Pick<Report, 'mediaKey'>[]): Promise<void> {
    await this.media.release(reports.flatMap(({ mediaKey }) => mediaKey ?? []));
  }

  private async forgetReporter(reporterId: string): Promise<void> {
    const chats = await this.db.all<{ id: string; messages: string | null }>(
      sql`UPDATE reports SET reason = NULL WHERE "reporterId" = ${reporterId} RETURNING id, messages`,
    );
    for (const { id, messages } of chats) {
      if (!messages) continue;
      const others = (JSON.parse(messages) as ReportedMessage[]).filter(({ byReporter }) => !byReporter);
      await this.db.orm.update(Report, id, { messages: others });
    }
  }
}

/** For a `reports` row aliased `r`, so that nothing shows late if the job has not run. */
export const isKept = (now: number): Sql => sql`(r."keptUntil" IS NULL OR r."keptUntil" > ${now})`;
