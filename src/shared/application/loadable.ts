import type { TFunction } from 'i18next';
import { describeRefusal, type Problem } from '../../../core/contracts/problem';
import { notFound } from '../../../core/domain/refusal';

/** Server data as a screen sees it. Cached data and a problem can be there together. */
export interface Loadable<Data> {
  data: Data | undefined;
  /** When the server gave `data`, in milliseconds. */
  readAt?: number;
  problem: Problem | null;
  isRefreshing: boolean;
  refresh(): void;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  hasMore?: boolean;
  loadMore?(): void;
}

/** One record of a list that is held whole, so that its screen opens offline too. */
export function pickById<Item extends { id: string }>(
  list: Loadable<Item[]>,
  id: string | null | undefined,
  t: TFunction,
): Loadable<Item> {
  const data = list.data?.find(item => item.id === id);
  const isMissing = list.data && !data && !list.isRefreshing;
  return {
    ...list,
    data,
    problem:
      list.problem ?? (isMissing ? describeRefusal(notFound(), t) : null),
  };
}
