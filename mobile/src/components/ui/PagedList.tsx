import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';
import type { Pages } from '../../hooks/usePages';
import { useCommonTexts } from '../../i18n/common';
import { palette, space } from '../../theme';
import { Button } from './Button';
import { RowContext, useHeldRows, type Hold, type RowState } from './held-rows';
import { useListWindow } from './list-window';
import { NotLoaded, showableData } from './Loaded';
import { Skeleton } from './Skeleton';
import { StaleNotice } from './StaleNotice';

const SCREENFUL = { costly: 3, panels: 5, rows: 10 };

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  query: Pages<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactNode;
  /** Leaves room around each item, for panels. Rows run edge to edge. */
  spaced?: boolean;
  /** Each row downloads something large, so few are drawn ahead. */
  costly?: boolean;
  /** How many rows a tall header leaves in view. The web draws those first. */
  underHeader?: number;
}

interface RowProps<Item> extends Pick<Props<Item>, 'renderItem' | 'spaced'> {
  item: Item;
  index: number;
  state: RowState | undefined;
  hold: Hold<Item>;
}

function HeldRow<Item>({ item, index, state, hold, spaced, renderItem }: RowProps<Item>): ReactElement {
  const row = useMemo(
    () => ({ ...state, hold: (next: RowState | null) => hold(item, index, next) }),
    [state, hold, item, index],
  );
  return (
    <RowContext value={row}>
      {spaced ? <View style={styles.spaced}>{renderItem(item)}</View> : renderItem(item)}
    </RowContext>
  );
}

/** The web's list draws every row again each time that it adds one. */
const PagedRow = memo(HeldRow) as typeof HeldRow;

/**
 * A virtualised list with its loading, empty, error and stale states, pull to refresh and further pages.
 * Other filters start at the top. A row that was acted on through `useRowAction` stays until the list is left.
 */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  spaced,
  costly,
  underHeader,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactElement {
  const t = useCommonTexts();
  const [pulled, setPulled] = useState(false);
  const data = showableData(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const isFocused = useIsFocused();
  const { rows, stateOf, hold, release } = useHeldRows(items, `${query.listKey} ${isFocused}`);
  const drawnAhead = useListWindow(rows, spaced ? SCREENFUL.panels : SCREENFUL.rows, underHeader);
  const drawn = costly ? { data: rows, initialNumToRender: SCREENFUL.costly, windowSize: 5 } : drawnAhead;
  const isAtEnd = rows.length > 0 && drawn.data.length === rows.length;
  const list = useRef<FlatList<Item>>(null);
  const shownKey = useRef(query.listKey);
  useEffect(() => {
    // Not when the list opens, since scrolling makes a browser lay the page out there and then.
    if (shownKey.current !== query.listKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownKey.current = query.listKey;
  }, [query.listKey]);

  const refresh = (): void => {
    release();
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };
  const fetchMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  // Asking for a page would cancel a refetch. A covered list has no height on the web, and so seems to be at its end.
  const mayFetchMore = isFocused && isAtEnd && !query.isFetching && !query.isFetchNextPageError;
  const more = query.isFetchNextPageError ? (
    <Button variant="ghost" label={t('retry')} onPress={fetchMore} />
  ) : (
    query.isFetchingNextPage && <Skeleton rows={1} />
  );

  return (
    <>
      <StaleNotice query={query} />
      <FlatList
        ref={list}
        {...drawn}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <PagedRow {...{ item, index, hold, spaced, renderItem }} state={stateOf(item)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<>{data ? empty : <NotLoaded query={query} rows={underHeader} />}</>}
        ListFooterComponent={<>{isAtEnd && (query.hasNextPage ? more : footer)}</>}
        onEndReached={mayFetchMore ? fetchMore : undefined}
        refreshControl={
          <RefreshControl
            refreshing={pulled && !query.isPaused}
            onRefresh={refresh}
            tintColor={palette.accent}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  spaced: { paddingHorizontal: space.md, paddingTop: 12 },
});
