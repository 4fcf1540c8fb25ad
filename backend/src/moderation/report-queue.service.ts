import type { Page } from '@cantera/domain/common/replies';
import type { ReportDecision, ReportQuery } from '@cantera/domain/moderation/inputs';
import type { QueuedReport } from '@cantera/domain/moderation/replies';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { toInstant, toInstantOrNull } from '../common/clock';
import { Database } from '../common/database/database';
import { newestFirst, toPage } from '../common/paging';
import { found, invalid } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { mediaUrl } from '../common/media-urls';
import { ContentRemoval } from '../posts/content-removal';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { Cards } from '../profiles/cards';
import { alreadyDecided, usernameOf } from '../common/staff-decisions';
import { Report } from './entities/report.entity';
import { SuspensionsService } from './suspensions.service';

interface QueueRow extends Report, CardRow {
  contentId: string | null;
  videoKey: string | null;
  decider: string | null;
}

@Injectable()
export class ReportQueueService {
  constructor(
    private readonly db: Database,
    private readonly cards: Cards,
    private readonly content: ContentRemoval,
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
  decide(viewer: Viewer, id: string, { outcome }: ReportDecision): Promise<QueuedReport> {
    return this.db.transaction(async () => {
      const report = found(await this.db.orm.findOneBy(Report, { id }));
      await this.db.lockAccounts(report.accountId);
      const close = (condition: Sql): Promise<number> =>
        this.db.run(sql`
          UPDATE reports SET status = 'closed', outcome = ${outcome}, "decidedAt" = ${viewer.now}, "decidedBy" = ${viewer.id}
          WHERE ${condition} AND status = 'open'`);
      if (!(await close(sql`id = ${id}`))) throw alreadyDecided();
      if (outcome !== 'dismissed') await close(sql`"targetId" = ${report.targetId}`);
      if (outcome === 'removed') await this.remove(report);
      if (outcome === 'suspended') await this.suspensions.suspend(viewer, report.accountId);
      return found((await this.select(viewer, sql`r.id = ${id}`))[0]);
    });
  }

  private remove({ targetType, targetId }: Report): Promise<void> {
    if (targetType === 'post') return this.content.removePost(targetId);
    if (targetType === 'comment') return this.content.removeComment(targetId);
    throw invalid({
      outcome: {
        es: 'Solo se puede retirar una publicación o un comentario.',
        en: 'Only a post or a comment can be removed.',
      },
    });
  }

  private async select(viewer: Viewer, condition: Sql): Promise<QueuedReport[]> {
    const rows = await this.db.all<QueueRow>(sql`
      SELECT r.*, ${CARD_COLUMNS}, COALESCE(post.id, c.id) AS "contentId", video.id AS "videoKey",
        ${usernameOf('r."decidedBy"')} AS decider
      FROM reports r JOIN profiles p ON p."userId" = r."accountId"
      LEFT JOIN posts post ON post.id = r."targetId"
      LEFT JOIN uploads video ON video.id = post."videoKey" AND video.ready = TRUE AND p.hidden = FALSE
      LEFT JOIN comments c ON c.id = r."targetId"
      WHERE ${condition}`);
    const reporters = await this.cards.evenIfHidden(
      viewer,
      rows.flatMap((row) => row.reporterId ?? []),
    );
    return rows.map((row) => ({
      id: row.id,
      targetType: row.targetType,
      targetId: row.targetId,
      status: row.status,
      reporterId: row.reporterId,
      reporter: reporters.get(row.reporterId ?? '') ?? null,
      reason: row.reason,
      account: toCard(row, viewer.today),
      text: row.text,
      videoUrl: row.videoKey && mediaUrl(row.videoKey),
      contentGone: row.targetType !== 'user' && row.contentId === null,
      createdAt: toInstant(row.createdAt),
      outcome: row.outcome,
      decidedAt: toInstantOrNull(row.decidedAt),
      decidedBy: row.decider,
    }));
  }
}
