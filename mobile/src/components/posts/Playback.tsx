import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoSourceObject } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface Place {
  second: number;
  playing: boolean;
}

interface Props {
  source: VideoSourceObject;
  /** Where an earlier player stopped. */
  resume?: Place;
  onError: (place: Place) => void;
  onUndecodable: () => void;
}

/** One try at playing a source. The platform's own controls give the seek bar. */
export function Playback({ source, resume, onError, onUndecodable }: Props): ReactElement {
  const navigation = useNavigation();
  const player = useVideoPlayer(source);
  const view = useRef<VideoView>(null);
  const toResume = useRef(resume);
  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error')
      onError(toResume.current ?? { second: player.currentTime, playing: player.playing });
    if (status !== 'readyToPlay') return;
    // A browser that lacks the codec reports no error: it plays the sound under a picture of no size.
    if ((view.current?.nativeRef.current as { videoWidth?: number } | null)?.videoWidth === 0)
      return onUndecodable();
    if (toResume.current?.second) player.seekBy(toResume.current.second);
    if (toResume.current?.playing) player.play();
    toResume.current = undefined;
  });

  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
