import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import { Scroller } from '../ui/Scroller';

interface Props {
  pane: ReactNode;
  /** For a pane that brings its own margins. */
  flush?: boolean;
  children: ReactNode;
}

/** Puts a pane, such as the offer or the filters, beside a table. */
export function SidePane({ pane, flush, children }: Props): ReactElement {
  return (
    <View style={styles.both}>
      <View style={styles.pane}>
        <Scroller contentContainerStyle={!flush && styles.content}>{pane}</Scroller>
      </View>
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row' },
  pane: { width: '21%', borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: palette.hairline },
  content: { padding: space.md, gap: 12 },
  main: { flex: 1, minWidth: 0 },
});
