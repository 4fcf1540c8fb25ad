import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { palette, radius, space } from '../../theme';
import { Column, Row } from './Layout';
import { Pulse } from './Pulse';

export function Skeleton({ rows = 6 }: { rows?: number }): ReactElement {
  const t = useCommonTexts();
  return (
    <Pulse accessible role="progressbar" aria-busy aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md">
          <View style={[styles.block, styles.avatar]} />
          <Column grow gap="sm">
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.line]} />
          </Column>
        </Row>
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, gap: space.lg },
  block: { backgroundColor: palette.tile, borderRadius: radius.pill },
  avatar: { width: 48, height: 48 },
  title: { width: '55%', height: 14 },
  line: { width: '85%', height: 12 },
});
