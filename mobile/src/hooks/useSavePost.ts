import type { PostInput } from '@cantera/domain/posts/inputs';
import { useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { beginUpload, type PickedVideo } from '../services/media';
import { changePost, publishPost, type ShownPost } from '../services/posts';
import { queryKeys } from '../services/query-keys';
import { changeCachedPost, rememberPost } from './usePosts';
import { useSendVideo } from './usePostVideo';

/** A new video, the one that the post already has, or none. */
export type DraftVideo = PickedVideo | 'kept' | null;

/** Publishes a post, or changes the one given. It resolves once the post exists, while a new video is still on its way. */
export function useSavePost(
  postId?: string,
): (text: PostInput['text'], video: DraftVideo) => Promise<ShownPost> {
  const queries = useQueryClient();
  const draftId = useId();
  const sendVideo = useSendVideo();
  return async (text, video) => {
    const picked = video === 'kept' ? null : video;
    const target = picked && (await beginUpload('video', picked));
    const input = { text, uploadId: video === 'kept' ? undefined : (target?.id ?? null) };
    const post = await (postId ? changePost(postId, input) : publishPost(input, draftId));
    rememberPost(queries, post);
    changeCachedPost(queries, post.id, () => post);
    void queries.invalidateQueries({ queryKey: queryKeys.postLists });
    if (picked && target) void sendVideo(post.id, picked, target);
    return post;
  };
}
