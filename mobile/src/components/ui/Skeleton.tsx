import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { palette, radius, space } from '../../theme';
import { Column, Row } from './Layout';

export function Skeleton({ rows = 6 }: { rows?: number }): ReactElement {
  const t = useCommonTexts();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const shimmer = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    shimmer.start();
    return () => shimmer.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.list, { opacity }]}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md">
          <View style={[styles.block, styles.avatar]} />
          <Column grow gap="sm">
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.line]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, gap: space.lg },
  block: { backgroundColor: palette.tile, borderRadius: radius.pill },
  avatar: { width: 48, height: 48 },
  title: { width: '55%', height: 14 },
  line: { width: '85%', height: 12 },
});
