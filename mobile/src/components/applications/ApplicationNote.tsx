import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';
import { LinkedText } from '../ui/LinkedText';

export function ApplicationNote({ note }: { note: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <View style={styles.quote}>
      <LinkedText selectable variant="small" text={note} />
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: palette.outline },
});
