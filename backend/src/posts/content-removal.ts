import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { MediaClaims } from '../media/media-claims';
import type { Comment } from './entities/comment.entity';
import type { Post } from './entities/post.entity';

/** For authors and moderators alike. Both calls join the caller's transaction, and do nothing if the row is gone. */
@Injectable()
export class ContentRemoval {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
  ) {}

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
