import { startTransition, useEffect, useState } from 'react';
import type { ListWindow } from './list-window';

const ROWS_A_STEP = 20;
const MOST_ROWS_KEPT = 200;

/**
 * The list would draw each row in the frame that needs it, which then comes late. Here rows are drawn ahead, in
 * transitions, which yield to frames, and they stay. Only past `MOST_ROWS_KEPT` do they come and go with the scroll.
 */
export function useListWindow<Item>(
  rows: Item[],
  screenful: number,
  underHeader = screenful,
): ListWindow<Item> {
  const [drawn, setDrawn] = useState(underHeader);
  const wanted = Math.max(underHeader, Math.min(rows.length, MOST_ROWS_KEPT));
  useEffect(() => {
    if (drawn !== wanted) startTransition(() => setDrawn(Math.min(wanted, drawn + ROWS_A_STEP)));
  }, [drawn, wanted]);
  return drawn === MOST_ROWS_KEPT
    ? { data: rows, initialNumToRender: drawn, windowSize: 9 }
    : {
        data: drawn < rows.length ? rows.slice(0, drawn) : rows,
        initialNumToRender: drawn,
        windowSize: MOST_ROWS_KEPT,
        maxToRenderPerBatch: MOST_ROWS_KEPT,
      };
}
