import { useMemo } from 'react';
import { boqApi, type BoqItem } from '../../../../core/contracts/boq';
import {
  progressKind,
  type progressApi,
} from '../../../../core/contracts/progress';
import { sum, toQuantity } from '../../../../core/domain/decimal';
import { groupBy } from '../../../../core/domain/groupBy';
import { hasSameItems } from '../../../shared/application/hasSameItems';
import {
  pickById,
  type Loadable,
  type LoadableList,
} from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import {
  usePendingItems,
  type PendingItem,
  type Urgency,
} from '../../../shared/infrastructure/outbox';
import { useWholeList } from '../../../shared/infrastructure/query';

export type ShownBoqItem = BoqItem & { hasPendingProgress?: boolean };
type QueuedEntry = PendingItem<typeof progressApi.log>;

const withQueued = (
  item: BoqItem,
  entries: QueuedEntry[] = [],
): ShownBoqItem =>
  entries.length === 0
    ? item
    : {
        ...item,
        installedQty: toQuantity(
          sum([
            item.installedQty,
            ...entries.map(({ input }) => input.qty ?? '0'),
          ]),
        ),
        hasPendingProgress: entries.some(({ isPending }) => isPending),
      };

// Adding up thousands of entries again on every save would show as a pause.
const lastSums = new WeakMap<BoqItem, [QueuedEntry[], ShownBoqItem]>();

function withQueuedOnce(item: BoqItem, entries?: QueuedEntry[]): ShownBoqItem {
  if (!entries) {
    return item;
  }
  const [summed = [], last = item] = lastSums.get(item) ?? [];
  const shown = hasSameItems(summed, entries)
    ? last
    : withQueued(item, entries);
  lastSums.set(item, [entries, shown]);
  return shown;
}

export const useServerItems = (): LoadableList<BoqItem> =>
  useWholeList(boqApi.list, { projectId: useProject().id });

/** The current project's whole bill with this device's queued progress added, also offline. */
export function useBoqItems(): LoadableList<ShownBoqItem> {
  const list = useServerItems();
  const queued = usePendingItems(progressKind, list);
  const data = useMemo(() => {
    const byItem = groupBy(queued, entry => entry.input.boqItemId);
    return queued.length === 0
      ? list.data
      : list.data?.map(item => withQueuedOnce(item, byItem.get(item.id)));
  }, [list.data, queued]);
  return { ...list, data };
}

type ItemId = string | null | undefined;

/** Without this device's queued progress. */
export const useServerItem = (id: ItemId): Loadable<BoqItem> =>
  pickById(useServerItems(), id, useTranslation().t);

export function useBoqItem(
  id: ItemId,
  urgency?: Urgency,
): Loadable<ShownBoqItem> {
  const found = useServerItem(id);
  const entries = usePendingItems(progressKind, found, {
    ...urgency,
    where: ['boqItemId', id],
  });
  const data = useMemo(
    () => found.data && withQueued(found.data, entries),
    [found.data, entries],
  );
  return { ...found, data };
}
