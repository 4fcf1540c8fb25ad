import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';
import type { Pages } from '../../hooks/usePages';
import { useCommonTexts } from '../../i18n/common';
import { palette, space } from '../../theme';
import { Button } from './Button';
import { Loaded, showableData } from './Loaded';
import { Skeleton } from './Skeleton';

const SCREENFUL = { panels: 5, rows: 10 };

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  query: Pages<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactNode;
  /** Leaves room around each item, for panels. Rows run edge to edge. */
  spaced?: boolean;
}

/** A virtualised list with its loading, empty and error states, pull to refresh and further pages. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  spaced,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactElement {
  const t = useCommonTexts();
  const [pulled, setPulled] = useState(false);
  const data = showableData(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  const refresh = (): void => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };
  const fetchMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const more = query.isFetchNextPageError ? (
    <Button variant="ghost" label={t('retry')} onPress={fetchMore} />
  ) : (
    query.isFetchingNextPage && <Skeleton rows={1} />
  );

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) =>
        spaced ? <View style={styles.spaced}>{renderItem(item)}</View> : renderItem(item)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={<>{items.length > 0 && (query.hasNextPage ? more : footer)}</>}
      onEndReached={fetchMore}
      refreshControl={
        <RefreshControl
          refreshing={pulled && !query.isPaused}
          onRefresh={refresh}
          tintColor={palette.accent}
        />
      }
      keyboardShouldPersistTaps="handled"
      initialNumToRender={spaced ? SCREENFUL.panels : SCREENFUL.rows}
      windowSize={9}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  spaced: { paddingHorizontal: space.md, paddingTop: 12 },
});
