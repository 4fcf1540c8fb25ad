import type { Page } from '@cantera/domain/common/replies';
import { editWindowEnd } from '@cantera/domain/posts/limits';
import type { Post, VideoStatus } from '@cantera/domain/posts/replies';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import sql, { empty, type Sql } from 'sql-template-tag';
import { keptFromDeletion } from '../common/database/dialect';
import { visibleTo } from '../profiles/visibility';
import { toInstant, toInstantOrNull } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { badCursor, newestFirst, toPage } from '../common/paging';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import type { Upload } from '../media/entities/upload.entity';
import { VideoAddresses } from '../media/video-addresses';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { Cards } from '../profiles/cards';
import type { Post as StoredPost } from './entities/post.entity';
import { feedIds } from './feed-query';
import { Mentions, type ShownMentions } from './mentions';
import { countColumns, countsOf, type CountColumns } from './post-counts';

type PostRow = CardRow &
  Omit<RawRow<StoredPost>, 'authorId' | 'nextVideoKey'> &
  Pick<RawRow<Upload>, 'ready' | 'failsAt' | 'seconds' | 'aspectRatio' | 'hasPoster'> &
  CountColumns & { liked: boolean | 0 | 1; shown: boolean | 0 | 1 | null };

function videoStatusOf({ videoKey, ready, failsAt }: PostRow, now: number): VideoStatus {
  if (!videoKey) return 'none';
  if (ready) return 'ready';
  return now < failsAt ? 'uploading' : 'failed';
}

function toPost(
  viewer: Viewer,
  row: PostRow,
  mentions: ShownMentions,
  addresses: VideoAddresses,
): Omit<Post, keyof CountColumns> {
  const videoKey = row.ready ? row.videoKey : null;
  const urls = videoKey ? addresses.of(videoKey, viewer.now) : undefined;
  return {
    id: row.id,
    authorId: row.userId,
    author: toCard(row, viewer.today),
    text: row.text,
    ...mentions,
    createdAt: toInstant(row.createdAt),
    editedAt: toInstantOrNull(row.editedAt),
    editableForMs: row.userId === viewer.id ? Math.max(0, editWindowEnd(row.createdAt) - viewer.now) : 0,
    videoStatus: videoStatusOf(row, viewer.now),
    videoKey,
    videoUrl: urls?.videoUrl ?? null,
    posterUrl: urls && row.hasPoster ? urls.posterUrl : null,
    videoSeconds: row.seconds,
    videoAspectRatio: row.aspectRatio,
    liked: Boolean(row.liked),
  };
}

@Injectable()
export class PostReader {
  constructor(
    private readonly db: Database,
    private readonly cards: Cards,
    private readonly mentions: Mentions,
    private readonly addresses: VideoAddresses,
  ) {}

  async one(viewer: Viewer, id: string): Promise<Post> {
    return found((await this.page(viewer, sql`SELECT id FROM posts WHERE id = ${id}`)).items[0]);
  }

  feed(viewer: Viewer, cursor?: string | null): Promise<Page<Post>> {
    if (cursor && !isUUID(cursor, 'loose')) throw badCursor();
    return this.page(viewer, feedIds(this.db, viewer, cursor ? sql`AND post.id < ${cursor}` : empty));
  }

  async postsBy(viewer: Viewer, accountId: string, cursor?: string | null): Promise<Page<Post>> {
    await this.cards.one(viewer, accountId);
    return this.page(
      viewer,
      sql`SELECT id FROM posts WHERE "authorId" = ${accountId} ${newestFirst('id', cursor)}`,
    );
  }

  async highlightsBy(viewer: Viewer, accountId: string, cursor?: string | null): Promise<Page<Post>> {
    await this.cards.one(viewer, accountId);
    return this.page(
      viewer,
      sql`SELECT post.id FROM posts post JOIN uploads video ON video.id = post."videoKey"
        WHERE post."authorId" = ${accountId} AND post."videoKey" IS NOT NULL AND video.ready = TRUE
        ${newestFirst('post.id', cursor)}`,
    );
  }

  /** For a transaction that adds to a post: answers 404 if it is hidden, and keeps it from being deleted meanwhile. */
  async holdAndGetAuthor(viewer: Viewer, id: string): Promise<string> {
    const row = await this.db.one<{ authorId: string }>(sql`
      SELECT post."authorId" FROM posts post JOIN profiles p ON p."userId" = post."authorId"
      WHERE post.id = ${id} AND ${visibleTo(viewer, 'p')} ${keptFromDeletion(this.db, 'post')}`);
    return found(row).authorId;
  }

  /** A post with no text is its author's alone until its video is ready. CROSS JOIN fixes SQLite's join order. */
  private async page(viewer: Viewer, ids: Sql): Promise<Page<Post>> {
    const rows = await this.db.all<PostRow>(sql`
      SELECT post.id, post.text, post.mentions, post."videoKey", post."createdAt", post."editedAt", ${CARD_COLUMNS},
        video.ready, video."failsAt", video.seconds, video."aspectRatio", video."hasPoster",
        (${visibleTo(viewer, 'p')} AND (post.text <> '' OR video.ready OR p."userId" = ${viewer.id})) AS shown,
        EXISTS (SELECT 1 FROM likes l WHERE l."postId" = post.id AND l."userId" = ${viewer.id}) AS liked,
        ${countColumns(this.db, viewer)}
      FROM (${ids}) picked CROSS JOIN posts post CROSS JOIN profiles p LEFT JOIN uploads video ON video.id = post."videoKey"
      WHERE post.id = picked.id AND p."userId" = post."authorId"
      ORDER BY post.id DESC`);
    const { items, nextCursor } = toPage(rows, (row) => row.id);
    const shown = items.filter((row) => row.shown);
    const mentionsOf = await this.mentions.shownTo(viewer, shown);
    const posts: Post[] = [];
    for (const row of shown)
      posts.push({
        ...toPost(viewer, row, mentionsOf(row), this.addresses),
        ...(await countsOf(this.db, viewer, row)),
      });
    return { items: posts, nextCursor };
  }
}
