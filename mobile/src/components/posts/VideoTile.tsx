import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostTexts } from '../../i18n/posts';
import type { ShownPost } from '../../services/posts';
import { palette, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function clockTime(seconds: number): string {
  const whole = Math.max(1, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Stands for a video in a list, which then loads no player and spends no data. */
export function VideoTile({ post, onPress }: { post: ShownPost; onPress: () => void }): ReactElement {
  const t = usePostTexts();
  const length = clockTime(post.videoSeconds ?? 0);
  return (
    <Touchable aria-label={`${t('playVideo')} (${length})`} onPress={onPress} style={styles.tile}>
      <LinearGradient colors={palette.headerGradient} end={{ x: 1, y: 1 }} style={StyleSheet.absoluteFill} />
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
  length: { position: 'absolute', right: 12, bottom: space.sm },
});
