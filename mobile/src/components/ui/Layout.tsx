import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gap !== 'none' && gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
