import { useState, type ReactElement } from 'react';
import { usePostTexts } from '../../i18n/posts';
import { VideoPlayer } from '../posts/VideoPlayer';
import { Button } from '../ui/Button';

/** Loads a player only when asked, since a queue can hold many videos. */
export function ReportedVideo({ path }: { path: string }): ReactElement {
  const t = usePostTexts();
  const [opened, setOpened] = useState(false);
  return opened ? (
    <VideoPlayer path={path} aspectRatio={1} />
  ) : (
    <Button compact variant="outline" icon="play" label={t('playVideo')} onPress={() => setOpened(true)} />
  );
}
