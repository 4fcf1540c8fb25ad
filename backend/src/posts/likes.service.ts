import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import { PostReader } from './post-reader';

@Injectable()
export class LikesService {
  constructor(
    private readonly db: Database,
    private readonly reader: PostReader,
  ) {}

  set(viewer: Viewer, postId: string, liked: boolean): Promise<void> {
    return this.db.transaction(async () => {
      await this.reader.holdAndGetAuthor(viewer, postId);
      await this.db.run(
        liked
          ? sql`INSERT INTO likes ("postId", "userId") VALUES (${postId}, ${viewer.id}) ON CONFLICT DO NOTHING`
          : sql`DELETE FROM likes WHERE "postId" = ${postId} AND "userId" = ${viewer.id}`,
      );
    });
  }
}
