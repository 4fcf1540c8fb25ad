import { MAX_UPLOAD_MB, MAX_VIDEO_SECONDS, MEGABYTE } from '@cantera/domain/media/limits';
import type { UploadTarget } from '@cantera/domain/media/replies';
import { useQueryClient } from '@tanstack/react-query';
import { usePostTexts } from '../i18n/posts';
import { beginUpload, finishUpload, pickVideo, sendPoster, type PickedVideo } from '../services/media';
import { changePost } from '../services/posts';
import { queryKeys } from '../services/query-keys';
import { flashMessage } from '../store/overlays';
import { noteUpload } from '../store/video-uploads';
import { useErrorToast } from './useErrorMessage';

export const VIDEO_LIMITS = { seconds: MAX_VIDEO_SECONDS, megabytes: MAX_UPLOAD_MB.video };

/** Opens the picker, and turns down a video that the server would refuse only after the whole upload. */
export function useChooseVideo(): () => Promise<PickedVideo | undefined> {
  const t = usePostTexts();
  const toastError = useErrorToast();
  return async () => {
    const video = await pickVideo().catch(toastError);
    if (!video) return undefined;
    const tooLong = Math.round(video.seconds) > VIDEO_LIMITS.seconds;
    if (!tooLong && (video.fileSize ?? 0) <= VIDEO_LIMITS.megabytes * MEGABYTE) return video;
    flashMessage({ message: t(tooLong ? 'videoTooLong' : 'videoTooLarge', VIDEO_LIMITS), tone: 'error' });
    return undefined;
  };
}

async function retarget(postId: string, video: PickedVideo): Promise<UploadTarget> {
  const target = await beginUpload('video', video);
  await changePost(postId, { uploadId: target.id });
  return target;
}

/** Sends a post's video, with its progress or failure in the store. Without a target, it is a retry. */
export function useSendVideo(): (postId: string, video: PickedVideo, target?: UploadTarget) => Promise<void> {
  const queries = useQueryClient();
  return async (postId, video, target) => {
    const onProgress = (fraction: number): void => noteUpload(postId, { video, fraction });
    onProgress(0);
    try {
      const upload = target ?? (await retarget(postId, video));
      // A video is worth having without its poster.
      await sendPoster(upload, video).catch(() => undefined);
      await finishUpload(upload, video, onProgress);
      await queries.invalidateQueries({ queryKey: queryKeys.posts });
      noteUpload(postId, undefined);
    } catch (error) {
      noteUpload(postId, { video, fraction: 0, error });
      void queries.invalidateQueries({ queryKey: queryKeys.posts });
    }
  };
}
