import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostTexts } from '../../i18n/posts';
import type { ShownPost } from '../../services/posts';
import { onServer } from '../../services/server-address';
import { palette, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function clockTime(seconds: number): string {
  const whole = Math.max(1, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Stands for a video in a list, which then loads only its poster. */
export function VideoTile({ post, onPress }: { post: ShownPost; onPress: () => void }): ReactElement {
  const t = usePostTexts();
  const { posterUrl } = post;
  // A list kept on the device can hold an address that has lapsed.
  const [lapsedUrl, setLapsedUrl] = useState<string>();
  const length = clockTime(post.videoSeconds ?? 0);
  return (
    <Touchable aria-label={`${t('playVideo')} (${length})`} onPress={onPress} style={styles.tile}>
      <LinearGradient colors={palette.headerGradient} end={{ x: 1, y: 1 }} style={StyleSheet.absoluteFill} />
      {posterUrl && posterUrl !== lapsedUrl && (
        <Photo url={onServer(posterUrl)} onError={() => setLapsedUrl(posterUrl)} />
      )}
      <View style={styles.play}>
        <Icon name="play" size={24} ink="onAccent" />
      </View>
      <Text variant="tag" style={styles.length}>
        {length}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  play: {
    padding: 12,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  length: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: palette.ground,
  },
});
