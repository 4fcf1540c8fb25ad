import type { ReactElement } from 'react';
import { useChooseVideo, useSendVideo } from '../../hooks/usePostVideo';
import { useCommonTexts } from '../../i18n/common';
import { usePostTexts } from '../../i18n/posts';
import type { ShownPost } from '../../services/posts';
import { isRefusal, replyOf } from '../../services/refusal';
import { noteUpload, useVideoUploads } from '../../store/video-uploads';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** What the author sees of a video that is not ready: its progress, or why it stopped and Retry. */
export function UploadState({ post }: { post: ShownPost }): ReactElement {
  const t = usePostTexts();
  const common = useCommonTexts();
  const chooseVideo = useChooseVideo();
  const sendVideo = useSendVideo();
  const upload = useVideoUploads((uploads) => uploads[post.id]);

  if (upload && !upload.error) {
    return (
      <Column gap="sm">
        <Text
          variant="small"
          ink="muted"
        >{`${t('uploading')} · ${Math.round(upload.fraction * 100)} %`}</Text>
        <ProgressBar fraction={upload.fraction} label={t('uploading')} />
      </Column>
    );
  }

  // The file is asked for again if the app has been closed since, or if the server could not use it.
  const retry = async (): Promise<void> => {
    const video = upload && !isRefusal(upload.error) ? upload.video : await chooseVideo();
    if (video) await sendVideo(post.id, video);
  };
  const failed = upload !== undefined || post.videoStatus === 'failed';
  const headline = t(failed ? 'uploadFailed' : 'uploadUnfinished');
  return (
    <Notice
      tone={failed ? 'error' : 'warning'}
      message={[headline, replyOf(upload?.error)?.message].join(' ').trim()}
    >
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={common('retry')}
        onPress={() => void retry()}
      />
      {post.videoStatus === 'ready' && (
        <Button
          compact
          variant="ghost"
          label={t('keepVideo')}
          onPress={() => noteUpload(post.id, undefined)}
        />
      )}
    </Notice>
  );
}
