import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import { Panel } from './Panel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Figure {
  label: string;
  value: string | number;
  onPress?: () => void;
}

export function FigureStrip({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Panel gap="none" style={styles.strip}>
      {figures.map(({ label, value, onPress }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            {...(onPress && { onPress })}
            style={[styles.cell, index > 0 && styles.divided, figures.length > 3 && styles.crowded]}
          >
            <Text variant="heading">{value}</Text>
            <Text variant="caption" ink="muted" centered>
              {label}
            </Text>
          </Cell>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 12 },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  // A long label takes room from its neighbours.
  crowded: { flexBasis: 'auto' },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.hairline },
});
