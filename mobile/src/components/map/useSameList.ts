import { useRef } from 'react';

/** The same array as last time while its items are the same, so that what is built on it is kept. */
export function useSameList<Item>(
  items: readonly Item[],
  same: (a: Item, b: Item) => boolean = Object.is,
): readonly Item[] {
  const kept = useRef(items);
  const unchanged =
    kept.current === items ||
    (kept.current.length === items.length &&
      kept.current.every((item, at) => same(item, items[at] as Item)));
  if (!unchanged) {
    kept.current = items;
  }
  return kept.current;
}
