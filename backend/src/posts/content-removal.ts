import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { ERASED_AT_ONCE, eraseInTurns } from '../common/database/erase-in-turns';
import { inBatches } from '../common/database/in-batches';
import { MediaClaims } from '../media/media-claims';
import type { Comment } from './entities/comment.entity';
import type { Post } from './entities/post.entity';

/** For authors and moderators alike. Removing joins the caller's transaction, and does nothing if the row is gone. */
@Injectable()
export class ContentRemoval {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
  ) {}

  /** Call it before the transaction that removes a post, which thousands of comments and likes would make too long. */
  async thinOut(postId: string): Promise<void> {
    const ofPost = sql`"postId" = ${postId}`;
    const isCrowded = async (table: string): Promise<boolean> =>
      Boolean(
        await this.db.one(sql`SELECT 1 FROM ${raw(table)} WHERE ${ofPost} LIMIT 1 OFFSET ${ERASED_AT_ONCE}`),
      );
    if (await isCrowded('likes')) await eraseInTurns(this.db, 'likes', ofPost);
    const some = sql`FROM comments WHERE ${ofPost} ORDER BY id LIMIT ${raw(String(ERASED_AT_ONCE))}`;
    if (!(await isCrowded('comments'))) return;
    await inBatches(this.db, async () => {
      await this.db.run(
        sql`DELETE FROM notifications WHERE "targetId" = ${postId} AND "actorId" IN (SELECT "authorId" ${some})`,
      );
      await this.db.run(sql`DELETE FROM comments WHERE id IN (SELECT id ${some})`);
      return isCrowded('comments');
    });
  }

  removePost(id: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.run(sql`
        DELETE FROM notifications WHERE "targetId" = ${id} AND "actorId" IN (
          SELECT "authorId" FROM posts WHERE id = ${id} UNION SELECT "authorId" FROM comments WHERE "postId" = ${id})`);
      const post = await this.db.one<Pick<Post, 'videoKey' | 'nextVideoKey'>>(
        sql`DELETE FROM posts WHERE id = ${id} RETURNING "videoKey", "nextVideoKey"`,
      );
      for (const key of [post?.videoKey, post?.nextVideoKey]) if (key) await this.media.discard(key);
    });
  }

  removeComment(id: string): Promise<void> {
    return this.db.transaction(async () => {
      const comment = await this.db.one<Pick<Comment, 'postId' | 'authorId' | 'createdAt'>>(
        sql`DELETE FROM comments WHERE id = ${id} RETURNING "postId", "authorId", "createdAt"`,
      );
      if (!comment) return;
      // A comment's notifications point at its post, and carry its instant.
      await this.db.run(sql`
        DELETE FROM notifications
        WHERE "actorId" = ${comment.authorId} AND "targetId" = ${comment.postId} AND "createdAt" = ${comment.createdAt}`);
    });
  }
}
