import type { FlatListProps } from 'react-native';

export type ListWindow<Item> = { data: Item[] } & Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'windowSize' | 'maxToRenderPerBatch'
>;

/** A `FlatList`'s props for which rows to draw, and when. A phone scrolls on its own thread, whatever is being drawn. */
export function useListWindow<Item>(
  rows: Item[],
  screenful: number,
  _underHeader?: number,
): ListWindow<Item> {
  return { data: rows, initialNumToRender: screenful, windowSize: 9 };
}
