import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { MediaClaims } from '../media/media-claims';
import { Post } from './entities/post.entity';

/** Changes a post's video. One that plays stays until its successor is ready, so a refused upload loses nothing. */
@Injectable()
export class PostVideos {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly media: MediaClaims,
  ) {
    media.onReady((key) => this.promote(key));
  }

  /** Joins the caller's transaction, which has locked the author. Gives false if the new video has to wait. */
  async replace(post: Post, videoKey: string | null, plays: boolean): Promise<boolean> {
    if (videoKey && videoKey === post.nextVideoKey) return false;
    const claimed = videoKey && (await this.media.claim(post.authorId, 'video', videoKey, 'uploadId'));
    const waits = plays && claimed && !claimed.ready;
    await this.db.orm.update(
      Post,
      post.id,
      waits ? { nextVideoKey: videoKey } : { videoKey, nextVideoKey: null },
    );
    if (post.nextVideoKey) await this.media.discard(post.nextVideoKey);
    if (post.videoKey && !waits) await this.media.discard(post.videoKey);
    return !waits;
  }

  private async promote(videoKey: string): Promise<void> {
    const post = await this.db.orm.findOneBy(Post, { nextVideoKey: videoKey });
    if (!post) return;
    await this.db.orm.update(Post, post.id, { videoKey, nextVideoKey: null, editedAt: this.clock.now() });
    if (post.videoKey) await this.media.discard(post.videoKey);
  }
}
