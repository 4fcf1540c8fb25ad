import { REQUIRED } from '@cantera/domain/input/fields';
import type { PostInput } from '@cantera/domain/posts/inputs';
import { editWindowEnd } from '@cantera/domain/posts/limits';
import type { Post as PostReply } from '@cantera/domain/posts/replies';
import { Injectable } from '@nestjs/common';
import { DailyLimits } from '../common/daily-limits';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { found, invalid, notAllowed, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { MediaClaims } from '../media/media-claims';
import { ContentRemoval } from './content-removal';
import { Post } from './entities/post.entity';
import { Mentions } from './mentions';
import { PostReader } from './post-reader';
import { PostVideos } from './post-videos';

function refuseEmpty(text: string, videoKey: string | null): void {
  if (!text && !videoKey) throw invalid({ text: REQUIRED });
}

const editWindowClosed = (): Problem =>
  new Problem(403, 'edit_window_closed', {
    es: 'El plazo para editar ha terminado.',
    en: 'edit window closed',
  });

@Injectable()
export class PostsService {
  constructor(
    private readonly db: Database,
    private readonly limits: DailyLimits,
    private readonly reader: PostReader,
    private readonly mentions: Mentions,
    private readonly media: MediaClaims,
    private readonly videos: PostVideos,
    private readonly removal: ContentRemoval,
  ) {}

  publish(viewer: Viewer, input: PostInput): Promise<PostReply> {
    const id = newId();
    const text = input.text ?? '';
    const videoKey = input.uploadId ?? null;
    refuseEmpty(text, videoKey);
    return this.db.transaction(async () => {
      await this.limits.spend(viewer.id, 'posts');
      if (videoKey) await this.media.claim(viewer.id, 'video', videoKey, 'uploadId');
      const mentions = await this.mentions.resolve(viewer, text);
      await this.db.orm.insert(Post, {
        id,
        authorId: viewer.id,
        text,
        mentions,
        videoKey,
        createdAt: viewer.now,
        editedAt: null,
      });
      await this.mentions.notify(viewer, mentions, id);
      return this.reader.one(viewer, id);
    });
  }

  /** Sending another upload in place of one that never finished is a retry: it is not an edit, and has no window. */
  change(viewer: Viewer, id: string, input: PostInput): Promise<PostReply> {
    return this.db.transaction(async () => {
      const { videoStatus } = await this.lockOwn(viewer, id);
      const post = found(await this.db.orm.findOneBy(Post, { id }));
      const text = input.text === undefined ? post.text : (input.text ?? '');
      const videoKey = input.uploadId === undefined ? post.videoKey : input.uploadId;
      const unfinished =
        videoStatus === 'uploading' || videoStatus === 'failed' || Boolean(post.nextVideoKey);
      const isRetry = unfinished && Boolean(input.uploadId) && text === post.text;
      if (!isRetry && viewer.now > editWindowEnd(post.createdAt)) throw editWindowClosed();
      refuseEmpty(text, videoKey);

      const plays = videoStatus === 'ready';
      const swapped = videoKey !== post.videoKey && (await this.videos.replace(post, videoKey, plays));
      if (text !== post.text) await this.rewrite(viewer, post, text);
      if (text !== post.text || (swapped && (plays || !isRetry)))
        await this.db.orm.update(Post, id, { editedAt: viewer.now });
      return this.reader.one(viewer, id);
    });
  }

  async remove(viewer: Viewer, id: string): Promise<void> {
    if (await this.db.orm.existsBy(Post, { id, authorId: viewer.id })) await this.removal.thinOut(id);
    await this.db.transaction(async () => {
      await this.lockOwn(viewer, id);
      await this.removal.removePost(id);
    });
  }

  private async lockOwn(viewer: Viewer, id: string): Promise<PostReply> {
    await this.db.lockAccounts(viewer.id);
    const post = await this.reader.one(viewer, id);
    if (post.authorId !== viewer.id) throw notAllowed();
    return post;
  }

  private async rewrite(viewer: Viewer, post: Post, text: string): Promise<void> {
    const mentions = await this.mentions.resolve(viewer, text);
    await this.db.orm.update(Post, post.id, { text, mentions });
    await this.mentions.notifyAfterEdit(
      viewer,
      mentions.filter((id) => !post.mentions.includes(id)),
      post.id,
    );
  }
}
