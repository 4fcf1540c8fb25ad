import type { ReportInput } from '@cantera/domain/moderation/inputs';
import {
  REPORTED_MESSAGES,
  type FiledReport,
  type ReportedMessage,
  type ReportedProfile,
  type ReportTarget,
} from '@cantera/domain/moderation/replies';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Message } from '../chat/entities/message.entity';
import { isBetween } from '../chat/membership';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { MediaClaims } from '../media/media-claims';
import { WELCOME_COMMENT } from '../posts/shown-comments';
import { existsFor, visibleTo } from '../profiles/visibility';
import { Report } from './entities/report.entity';

type Target = ReportedProfile & Pick<Report, 'text' | 'mediaKey'> & { accountId: string };

/** Each finds a target, with its owner as `p`, if the viewer may report it. */
const TARGETS: Record<ReportTarget, (viewer: Viewer, id: string) => Sql> = {
  // Neither a block nor a suspension stands in the way.
  user: (_viewer, id) => sql`
    p.bio AS text, p."photoKey" AS "mediaKey" FROM profiles p
    WHERE p."userId" = ${id} AND p."accountType" <> 'moderator'`,
  post: (viewer, id) => sql`
    post.text, post."videoKey" AS "mediaKey" FROM posts post JOIN profiles p ON p."userId" = post."authorId"
    WHERE post.id = ${id} AND ${visibleTo(viewer, 'p')}`,
  comment: (viewer, id) => sql`
    c.text, NULL AS "mediaKey" FROM comments c JOIN profiles p ON p."userId" = c."authorId"
    JOIN posts post ON post.id = c."postId" JOIN profiles poster ON poster."userId" = post."authorId"
    WHERE c.id = ${id} AND (post."authorId" = ${viewer.id} OR
      (${WELCOME_COMMENT} AND ${existsFor(viewer.id, 'p')} AND ${visibleTo(viewer, 'poster')}))`,
};

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
  ) {}

  /** Each report has its own reason and its own copy, even of something that its reporter has reported before. */
  file(viewer: Viewer, { targetType, targetId, reason, conversationId }: ReportInput): Promise<FiledReport> {
    return this.db.transaction(async () => {
      const read = (): Promise<Target> => this.target(TARGETS[targetType](viewer, targetId));
      // Read again under the lock, so that its author can neither change it nor leave while it is copied.
      await this.db.lockAccounts((await read()).accountId);
      const { accountId, username, displayName, text, mediaKey } = await read();
      if (accountId === viewer.id) {
        throw new Problem(400, 'own_account', {
          es: 'No puedes denunciar tu propia cuenta ni tu contenido.',
          en: 'You cannot report your own account or content.',
        });
      }
      const filed: FiledReport = { id: newId(), targetType, targetId, status: 'open' };
      await this.db.orm.insert(Report, {
        ...filed,
        reporterId: viewer.id,
        accountId,
        reason,
        profile: { username, displayName },
        text,
        mediaKey: mediaKey && (await this.media.hold(mediaKey)) ? mediaKey : null,
        messages: conversationId ? await this.lastMessages(conversationId, viewer.id, accountId) : null,
        createdAt: viewer.now,
      });
      return filed;
    });
  }

  async filed(id: string): Promise<FiledReport> {
    return found(
      await this.db.one<FiledReport>(
        sql`SELECT id, "targetType", "targetId", status FROM reports WHERE id = ${id}`,
      ),
    );
  }

  private async target(rest: Sql): Promise<Target> {
    return found(
      await this.db.one<Target>(sql`
        SELECT p."userId" AS "accountId", p.username, p."displayName", ${rest}
          AND EXISTS (SELECT 1 FROM users u WHERE u.id = p."userId" AND u."deletedAt" IS NULL)`),
    );
  }

  private async lastMessages(id: string, reporterId: string, accountId: string): Promise<ReportedMessage[]> {
    found(
      await this.db.one(
        sql`SELECT 1 FROM conversations c WHERE c.id = ${id} AND ${isBetween(reporterId, accountId)}`,
      ),
    );
    const messages = await this.db.all<Pick<Message, 'senderId' | 'body' | 'createdAt'>>(sql`
      SELECT "senderId", body, "createdAt" FROM messages WHERE "conversationId" = ${id}
      ORDER BY sequence DESC LIMIT ${REPORTED_MESSAGES}`);
    return messages.reverse().map(({ senderId, body, createdAt }) => ({
      byReporter: senderId === reporterId,
      body,
      createdAt: toInstant(createdAt),
    }));
  }
}
