import { useState } from 'react';

export interface Selection<Item> {
  /** Those chosen that are still in the list. */
  chosen: Item[];
  /** What "all" takes: the first of the list, up to the limit. */
  all: Item[];
  isListed: (item: Item) => boolean;
  has: (item: Item) => boolean;
  /** Gives false, and changes nothing, past the limit. */
  toggle: (item: Item) => boolean;
  choose: (items: Item[]) => void;
}

/** A choice of up to `most` items of a list. It is dropped when `listKey` changes. */
export function useSelection<Item extends { id: string }>(
  items: Item[],
  listKey: string,
  most: number,
): Selection<Item> {
  const [kept, setKept] = useState({ listKey, ids: new Set<string>() });
  const choose = (next: Item[]): void => setKept({ listKey, ids: new Set(next.map(({ id }) => id)) });
  if (kept.listKey !== listKey) choose([]);
  const has = ({ id }: Item): boolean => kept.ids.has(id);
  const chosen = items.filter(has);
  return {
    chosen,
    all: items.slice(0, most),
    has,
    choose,
    isListed: (item) => items.some(({ id }) => id === item.id),
    toggle: (item) => {
      if (!has(item) && chosen.length >= most) return false;
      choose(has(item) ? chosen.filter(({ id }) => id !== item.id) : [...chosen, item]);
      return true;
    },
  };
}
