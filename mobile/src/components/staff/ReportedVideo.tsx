import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { usePostTexts } from '../../i18n/posts';
import { closeHeldVideo, openHeldVideo, renewHeldVideo } from '../../services/held-video';
import { VideoPlayer } from '../posts/VideoPlayer';
import { Button } from '../ui/Button';

/** Loads a player only when asked, since a queue can hold many videos. */
export function ReportedVideo({ path }: { path: string }): ReactElement {
  const t = usePostTexts();
  const {
    data: source,
    mutate,
    isPending,
  } = useMutation({ mutationFn: openHeldVideo, onError: useErrorToast() });
  useEffect(() => source && (() => closeHeldVideo(source)), [source]);
  return source ? (
    <VideoPlayer source={source} renew={() => renewHeldVideo(source)} aspectRatio={1} />
  ) : (
    <Button
      compact
      variant="outline"
      icon="play"
      label={t('playVideo')}
      busy={isPending}
      onPress={() => mutate(path)}
    />
  );
}
