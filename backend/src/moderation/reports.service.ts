import type { ReportInput } from '@cantera/domain/moderation/inputs';
import type { FiledReport, ReportTarget } from '@cantera/domain/moderation/replies';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { existsFor, visibleTo } from '../profiles/visibility';
import { isBetween } from '../chat/membership';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import type { Report } from './entities/report.entity';

/** Each finds a target's owner and text, if the viewer has a way to know of it. */
const TARGETS: Record<ReportTarget, (viewer: Viewer, id: string) => Sql> = {
  user: (viewer, id) => sql`
    SELECT p."userId" AS "accountId", p.bio AS text FROM profiles p JOIN users u ON u.id = p."userId"
    WHERE p."userId" = ${id} AND u."deletedAt" IS NULL AND (${existsFor(viewer.id, 'p')}
      OR EXISTS (SELECT 1 FROM conversations c WHERE ${isBetween(viewer.id, id)}))`,
  post: (viewer, id) => sql`
    SELECT p."userId" AS "accountId", post.text FROM posts post JOIN profiles p ON p."userId" = post."authorId"
    WHERE post.id = ${id} AND ${visibleTo(viewer, 'p')}`,
  comment: (viewer, id) => sql`
    SELECT p."userId" AS "accountId", c.text FROM comments c JOIN profiles p ON p."userId" = c."authorId"
    JOIN posts post ON post.id = c."postId" JOIN profiles poster ON poster."userId" = post."authorId"
    WHERE c.id = ${id} AND ${existsFor(viewer.id, 'p')} AND ${visibleTo(viewer, 'poster')}`,
};

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Database,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['erasing'], async (id) => {
      await db.run(sql`UPDATE reports SET reason = NULL WHERE "reporterId" = ${id}`);
    });
  }

  async filed(id: string): Promise<FiledReport> {
    return found(
      await this.db.one<FiledReport>(
        sql`SELECT id, "targetType", "targetId", status FROM reports WHERE id = ${id}`,
      ),
    );
  }

  /** Reporting the same thing again, while the report is open, replaces its reason. */
  async file(viewer: Viewer, { targetType, targetId, reason }: ReportInput): Promise<FiledReport> {
    const { accountId, text } = found(
      await this.db.one<Pick<Report, 'accountId' | 'text'>>(TARGETS[targetType](viewer, targetId)),
    );
    if (accountId === viewer.id) {
      throw new Problem(400, 'own_account', {
        es: 'No puedes denunciar tu propia cuenta ni tu contenido.',
        en: 'You cannot report your own account or content.',
      });
    }
    return found(
      await this.db.one<FiledReport>(sql`
        INSERT INTO reports (id, "reporterId", "accountId", "targetType", "targetId", status, reason, text, "createdAt")
        VALUES (${newId()}, ${viewer.id}, ${accountId}, ${targetType}, ${targetId}, 'open', ${reason}, ${text}, ${viewer.now})
        ON CONFLICT ("targetId", "reporterId") WHERE status = 'open' DO UPDATE SET reason = excluded.reason
        RETURNING id, "targetType", "targetId", status`),
    );
  }
}
