import { useNavigation } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { usePostTexts } from '../../i18n/posts';
import { onServer } from '../../services/server-address';
import { palette, radius } from '../../theme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** A portrait clip is letterboxed, so that its seek bar fits on a small phone. */
const TALLEST = 4 / 5;
const WIDEST = 16 / 9;

interface Props {
  path: string;
  aspectRatio: number;
}

function Playback({ path, aspectRatio, onRetry }: Props & { onRetry: () => void }): ReactElement {
  const t = usePostTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const player = useVideoPlayer(onServer(path));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);
  if (status === 'error') {
    return (
      <Notice tone="error" message={t('playbackFailed')}>
        <Button compact variant="secondary" label={common('retry')} onPress={onRetry} />
      </Notice>
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio: Math.min(WIDEST, Math.max(TALLEST, aspectRatio)) }]}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
    </View>
  );
}

/** The platform's own controls give the seek bar. */
export function VideoPlayer(props: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return <Playback key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: palette.videoGround },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
