import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../i18n/common';
import { isRefusal } from '../../services/refusal';
import { palette, radius, space } from '../../theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

type Query = Pick<UseQueryResult, 'isRefetchError' | 'isPlaceholderData' | 'isPaused' | 'error'> & {
  refetch: () => unknown;
};

/** Says when what is shown is not current: it belongs to the last filters, or could not be read again. */
export function StaleNotice({ query }: { query: Query }): ReactElement | null {
  const t = useCommonTexts();
  // The offline banner says it then.
  if (query.isPaused) return null;
  if (query.isPlaceholderData) {
    return (
      <View style={styles.anchor}>
        <Text role="status" variant="tag" style={styles.pill}>
          {t('updating')}
        </Text>
      </View>
    );
  }
  if (!query.isRefetchError || isRefusal(query.error)) return null;
  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={t('notUpdated')}>
        <Button compact variant="secondary" label={t('retry')} onPress={() => void query.refetch()} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  // It floats, so that typing in a search does not move the rows.
  anchor: { height: 0, zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    position: 'absolute',
    top: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
