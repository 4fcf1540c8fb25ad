import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '../../theme';
import { Text } from '../ui/Text';

export function ApplicationNote({ note }: { note: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <Text selectable variant="small" style={styles.quote}>
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: palette.outline },
});
