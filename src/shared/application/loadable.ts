import type { Problem } from '../../../core/contracts/problem';

/** Server data as a screen sees it. Cached data and a problem can be there together. */
export interface Loadable<Data> {
  data: Data | undefined;
  problem: Problem | null;
  isRefreshing: boolean;
  refresh(): void;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  hasMore?: boolean;
  loadMore?(): void;
}
