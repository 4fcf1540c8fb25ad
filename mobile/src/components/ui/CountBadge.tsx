import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, radius } from '../../theme';
import { Text } from './Text';

export function CountBadge({ count, style }: { count: number; style?: ViewStyle }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" ink="onAccent" centered>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
});
