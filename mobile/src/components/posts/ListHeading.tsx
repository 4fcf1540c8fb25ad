import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from '../ui/Text';

export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.md, paddingTop: space.md } });
