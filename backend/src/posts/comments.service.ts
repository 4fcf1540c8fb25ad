import type { Page } from '@cantera/domain/common/replies';
import type { CommentInput } from '@cantera/domain/posts/inputs';
import type { Comment as CommentReply } from '@cantera/domain/posts/replies';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { DailyLimits } from '../common/daily-limits';
import { existsFor } from '../profiles/visibility';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { newId } from '../common/ids';
import { newestFirst, toPage } from '../common/paging';
import { found, notAllowed } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import {
  CARD_COLUMNS,
  restrictionFor,
  toCardOrRestricted,
  type CardRow,
  type Restriction,
} from '../profiles/card-rows';
import { ContentRemoval } from './content-removal';
import { Comment } from './entities/comment.entity';
import { Mentions } from './mentions';
import { PostReader } from './post-reader';
import { WELCOME_COMMENT } from './shown-comments';

@Injectable()
export class CommentsService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly posts: PostReader,
    private readonly mentions: Mentions,
    private readonly notifier: Notifier,
    private readonly removal: ContentRemoval,
  ) {}

  async list(viewer: Viewer, postId: string, cursor?: string | null): Promise<Page<CommentReply>> {
    await this.posts.one(viewer, postId);
    const comments = await this.read(viewer, sql`c."postId" = ${postId} ${newestFirst('c.id', cursor)}`);
    return toPage(comments, (comment) => comment.id);
  }

  add(viewer: Viewer, postId: string, { text }: CommentInput): Promise<CommentReply> {
    return this.db.transaction(async () => {
      await this.limits.spend(viewer.id, 'comments');
      const postAuthorId = await this.posts.holdAndGetAuthor(viewer, postId);
      const mentions = await this.mentions.resolve(viewer, text, postAuthorId);
      const id = newId();
      await this.db.orm.insert(Comment, {
        id,
        postId,
        authorId: viewer.id,
        text,
        mentions,
        createdAt: viewer.now,
      });
      await this.notifier.send(viewer, postAuthorId, { type: 'comment', targetId: postId });
      await this.mentions.notify(viewer, mentions, postId, postAuthorId);
      return this.one(viewer, id);
    });
  }

  /** A post's author can delete any comment on it, even one that a block hides. */
  async remove(viewer: Viewer, id: string): Promise<void> {
    const onOwnPost = await this.db.one(sql`
      SELECT 1 FROM comments c JOIN posts post ON post.id = c."postId" WHERE c.id = ${id} AND post."authorId" = ${viewer.id}`);
    if (!onOwnPost) {
      const { postId, authorId } = await this.one(viewer, id);
      await this.posts.one(viewer, postId);
      if (authorId !== viewer.id) throw notAllowed();
    }
    await this.removal.removeComment(id);
  }

  async one(viewer: Viewer, id: string): Promise<CommentReply> {
    return found((await this.read(viewer, sql`c.id = ${id}`))[0]);
  }

  private async read(viewer: Viewer, condition: Sql): Promise<CommentReply[]> {
    const rows = await this.db.all<CardRow & Restriction & RawRow<Comment>>(sql`
      SELECT c.id, c."postId", c."authorId", c.text, c.mentions, c."createdAt", ${CARD_COLUMNS}, ${restrictionFor(viewer)}
      FROM comments c JOIN profiles p ON p."userId" = c."authorId" JOIN posts post ON post.id = c."postId"
      WHERE ${existsFor(viewer.id, 'p')} AND ${WELCOME_COMMENT} AND ${condition}`);
    const mentionsOf = await this.mentions.shownTo(viewer, rows);
    return rows.map((row) => ({
      id: row.id,
      postId: row.postId,
      authorId: row.authorId,
      author: toCardOrRestricted(row, viewer.today),
      text: row.text,
      ...mentionsOf(row),
      createdAt: toInstant(row.createdAt),
    }));
  }
}
