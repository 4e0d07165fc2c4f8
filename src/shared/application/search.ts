import { useDeferredValue, useMemo, useState } from 'react';
import type { LoadableList } from './loadable';

export interface SearchedList<Item> extends LoadableList<Item> {
  search: string;
  setSearch(text: string): void;
}

/** Narrows a list that is held whole to the items with every word typed. `textOf` must be stable. */
export function useSearchedList<Item>(
  list: LoadableList<Item>,
  textOf: (item: Item) => string,
): SearchedList<Item> {
  const [search, setSearch] = useState('');
  const settled = useDeferredValue(search).trim().toLowerCase();
  const data = useMemo(() => {
    const words = settled.split(/\s+/);
    const hasEveryWord = (text: string): boolean =>
      words.every(word => text.includes(word));
    return settled
      ? list.data?.filter(item => hasEveryWord(textOf(item).toLowerCase()))
      : list.data;
  }, [list.data, settled, textOf]);
  return { ...list, data, search, setSearch };
}
