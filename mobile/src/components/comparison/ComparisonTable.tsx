import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComparisonTexts } from '../../i18n/comparison';
import { palette, TOUCH_TARGET } from '../../theme';
import { showableData } from '../ui/Loaded';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { columns, FACTS } from './columns';
import { ROW_KEYS } from './row-keys';

type ListProps<Item extends { id: string }> = ComponentProps<typeof PagedList<Item>>;

interface Props<Item extends { id: string }> extends Pick<
  ListProps<Item>,
  'query' | 'renderItem' | 'empty' | 'footer'
> {
  label: string;
  /** Heads the column of checkboxes. With it come the applicants' columns: that one, and fit. */
  choice?: ReactNode;
  /** How many buttons end each row. */
  actions: number;
}

/** People side by side, for a wide window. Draw each item with `ComparisonRow`. */
export function ComparisonTable<Item extends { id: string }>({
  label,
  choice,
  actions,
  footer,
  ...list
}: Props<Item>): ReactElement {
  const t = useComparisonTexts();
  const hasRows = Boolean(showableData(list.query)?.pages[0]?.items.length);
  const facts = FACTS.filter((fact) => choice !== undefined || fact !== 'fit');
  return (
    <View {...ROW_KEYS} role="table" aria-label={label} style={styles.table}>
      <View role="row" style={[columns.row, styles.heading]}>
        {choice !== undefined && (
          <View role="cell" style={columns.choice}>
            {hasRows && choice}
          </View>
        )}
        {(['name', ...facts] as const).map((column) => (
          <View key={column} role="columnheader" style={columns[column]}>
            <Text variant="tag" ink="muted" numberOfLines={1}>
              {t(column)}
            </Text>
          </View>
        ))}
        <View role="cell" aria-label={t('actions')} style={{ width: actions * TOUCH_TARGET }} />
      </View>
      <PagedList
        {...list}
        empty={<WholeRow>{list.empty}</WholeRow>}
        footer={footer && <WholeRow>{footer}</WholeRow>}
      />
    </View>
  );
}

function WholeRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="row">
      <View role="cell">{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, minWidth: 0 },
  heading: { minHeight: TOUCH_TARGET, alignContent: 'center', backgroundColor: palette.panel },
});
