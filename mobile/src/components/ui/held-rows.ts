import { createContext, useCallback, useMemo, useState } from 'react';

export interface RowResult {
  /** Short, such as "Descartada": it takes the place of the row's buttons. */
  message: string;
  undo?: () => Promise<unknown>;
}

export interface RowState {
  busy?: boolean;
  result?: RowResult;
}

export interface RowHold extends RowState {
  /** Null lets the row leave. */
  hold: (state: RowState | null) => void;
}

export type Hold<Item> = (item: Item, index: number, state: RowState | null) => void;

export const RowContext = createContext<RowHold | undefined>(undefined);

interface Held<Item> extends RowState {
  item: Item;
  index: number;
}

interface HeldRows<Item> {
  rows: Item[];
  stateOf: (item: Item) => RowState | undefined;
  hold: Hold<Item>;
  release: () => void;
}

function withHeld<Item extends { id: string }>(items: Item[], held: Held<Item>[]): Item[] {
  const rows = items.filter(({ id }) => !held.some(({ item }) => item.id === id));
  for (const { item, index } of [...held].sort((a, b) => a.index - b.index))
    rows.splice(index, 0, items.find(({ id }) => id === item.id) ?? item);
  return rows;
}

/** Keeps the rows that were acted on where they are, though the server no longer lists them, until `visit` changes. */
export function useHeldRows<Item extends { id: string }>(items: Item[], visit: string): HeldRows<Item> {
  const [kept, setKept] = useState({ visit, held: [] as Held<Item>[] });
  if (kept.visit !== visit) setKept({ visit, held: [] });
  const { held } = kept;
  return {
    rows: useMemo(() => (held.length > 0 ? withHeld(items, held) : items), [items, held]),
    stateOf: ({ id }) => held.find(({ item }) => item.id === id),
    hold: useCallback(
      (item, index, state) =>
        setKept((now) => {
          if (now.visit !== visit) return now;
          const others = now.held.filter((row) => row.item.id !== item.id);
          return { visit, held: state ? [...others, { ...state, item, index }] : others };
        }),
      [visit],
    ),
    release: () => setKept({ visit, held: [] }),
  };
}
