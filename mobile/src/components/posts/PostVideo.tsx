import type { ReactElement } from 'react';
import { fetchPost, type ShownPost } from '../../services/posts';
import { onServer } from '../../services/server-address';
import { VideoPlayer } from './VideoPlayer';

export function PostVideo({ post }: { post: ShownPost }): ReactElement | null {
  const { id, videoKey, videoUrl, videoAspectRatio } = post;
  if (!videoUrl) return null;
  return (
    <VideoPlayer
      key={videoKey}
      source={{ uri: onServer(videoUrl) }}
      renew={async () => ({ uri: onServer((await fetchPost(id)).videoUrl ?? videoUrl) })}
      aspectRatio={videoAspectRatio ?? 1}
    />
  );
}
