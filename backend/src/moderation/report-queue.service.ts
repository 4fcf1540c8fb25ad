import type { Page } from '@cantera/domain/common/replies';
import type { ReportDecision, ReportQuery } from '@cantera/domain/moderation/inputs';
import type { QueuedReport } from '@cantera/domain/moderation/replies';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { newestFirst, toPage } from '../common/paging';
import { found, invalid } from '../common/problem';
import { alreadyDecided } from '../common/staff-decisions';
import type { Viewer } from '../common/viewer';
import { ModerationNotices } from '../notifications/moderation-notices';
import { ContentRemoval } from '../posts/content-removal';
import { Cards } from '../profiles/cards';
import { Report } from './entities/report.entity';
import { isKept, ReportCopies } from './report-copies';
import { selectQueue, toQueuedReport, type QueueRow } from './report-rows';
import { SuspensionsService } from './suspensions.service';

@Injectable()
export class ReportQueueService {
  constructor(
    private readonly db: Database,
    private readonly cards: Cards,
    private readonly content: ContentRemoval,
    private readonly copies: ReportCopies,
    private readonly notices: ModerationNotices,
    private readonly suspensions: SuspensionsService,
  ) {}

  async list(viewer: Viewer, { status, cursor }: ReportQuery): Promise<Page<QueuedReport>> {
    const items = await this.select(
      viewer,
      sql`r.status = ${status ?? 'open'} ${newestFirst('r.id', cursor)}`,
    );
    return toPage(items, (item) => item.id);
  }

  /** Removing or suspending settles every open report of the same target. Dismissing settles only this one. */
  async decide(
    viewer: Viewer,
    id: string,
    { outcome, reason = null }: ReportDecision,
  ): Promise<QueuedReport> {
    const report = found(await this.db.orm.findOneBy(Report, { id }));
    const { accountId, targetId } = report;
    const removes = outcome === 'removed' || outcome === 'removed_and_suspended';
    if (removes && report.status === 'open' && report.targetType === 'post')
      await this.content.thinOut(targetId);
    return this.db.transaction(async () => {
      if (accountId) {
        // In the order of the account's own writes, which take their turn before any lock.
        await this.db.awaitWritesOf(accountId);
        await this.db.lockAccounts(accountId);
      }
      const closed = await this.db.all<Pick<Report, 'id' | 'mediaKey'>>(sql`
        UPDATE reports SET status = 'closed', outcome = ${outcome}, "decisionReason" = ${reason},
          "decidedAt" = ${viewer.now}, "decidedBy" = ${viewer.id}
        WHERE ${outcome === 'dismissed' ? sql`id = ${id}` : sql`"targetId" = ${targetId}`} AND status = 'open'
        RETURNING id, "mediaKey"`);
      if (!closed.some((each) => each.id === id)) throw alreadyDecided();
      await this.copies.erase(closed);
      if (removes) await this.remove(viewer, report, reason);
      if (accountId && (outcome === 'suspended' || outcome === 'removed_and_suspended'))
        await this.suspensions.suspend(viewer, accountId, reason);
      return found((await this.select(viewer, sql`r.id = ${id}`))[0]);
    });
  }

  private async remove(viewer: Viewer, report: Report, reason: string | null): Promise<void> {
    const { targetType, targetId, accountId } = report;
    if (targetType === 'user') {
      throw invalid({
        outcome: {
          es: 'Solo se puede retirar una publicación o un comentario.',
          en: 'Only a post or a comment can be removed.',
        },
      });
    }
    await (targetType === 'post' ? this.content.removePost(targetId) : this.content.removeComment(targetId));
    if (accountId)
      await this.notices.send(viewer, accountId, targetId, { action: `${targetType}_removed`, reason });
  }

  private async select(viewer: Viewer, condition: Sql): Promise<QueuedReport[]> {
    const rows = await this.db.all<QueueRow>(selectQueue(sql`${isKept(viewer.now)} AND ${condition}`));
    const accountIds = rows.flatMap((row) => [row.reporterId ?? [], row.accountId ?? []].flat());
    const cards = await this.cards.evenIfHidden(viewer, accountIds);
    return rows.map((row) => toQueuedReport(row, cards));
  }
}
