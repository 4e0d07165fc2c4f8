import { useMemo } from 'react';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../../core/contracts/operation';
import type { SyncKind } from '../../../../core/contracts/sync';
import type { Instant } from '../../../../core/domain/calendar';
import { hasSameItems } from '../../application/hasSameItems';
import type { Loadable } from '../../application/loadable';
import { useProject } from '../../application/workspace';
import { isMissingFrom, isWaiting, type OutboxItem } from './items';
import { useOutbox, type Urgency } from './useOutbox';

export interface PendingItem<Op extends Operation> {
  id: string;
  input: InputOf<Op>;
  createdAt: Instant;
  /** False once the server has it, which is also when `record` comes. */
  isPending: boolean;
  record: OutputOf<Op> | null;
}

// An unchanged item stays the same object, so a memoised row needn't draw again.
const views = new WeakMap<OutboxItem, PendingItem<Operation>>();

function viewOf(item: OutboxItem): PendingItem<Operation> {
  const view = views.get(item) ?? {
    id: item.id,
    input: item.op.payload,
    createdAt: item.createdAt,
    isPending: isWaiting(item),
    record: item.verdict?.record ?? null,
  };
  views.set(item, view);
  return view;
}

/** Gives the same list for as long as the wanted items stay the same. */
function selectViews(
  isWanted: (item: OutboxItem) => boolean,
): (items: OutboxItem[]) => PendingItem<Operation>[] {
  let lastItems: OutboxItem[] = [];
  let lastViews: PendingItem<Operation>[] = [];
  return items => {
    if (items !== lastItems) {
      const found = items.filter(isWanted).map(viewOf);
      lastItems = items;
      lastViews = hasSameItems(found, lastViews) ? lastViews : found;
    }
    return lastViews;
  };
}

interface Options<Op extends Operation> extends Urgency {
  /** Keeps only the items with this value in this field. */
  where?: [field: keyof InputOf<Op> & string, value: unknown];
}

/** The project's queued items that `source` doesn't hold yet, oldest first. */
export function usePendingItems<Op extends Operation>(
  { name }: SyncKind<Op>,
  { readAt = 0 }: Loadable<unknown>,
  { where, ...urgency }: Options<Op> = {},
): PendingItem<Op>[] {
  const projectId = useProject().id;
  const [field, value] = where ?? [];
  const select = useMemo(
    () =>
      selectViews(
        item =>
          item.op.kind === name &&
          (!field || item.op.payload[field] === value) &&
          item.projectId === projectId &&
          isMissingFrom(readAt, item),
      ),
    [name, field, value, projectId, readAt],
  );
  return useOutbox(select, urgency) as PendingItem<Op>[];
}

/** The item queued last, if it is wanted. A row can show it before its list has caught up. */
export function useNewestItem<Op extends Operation>(
  { name }: SyncKind<Op>,
  isWanted: (item: PendingItem<Op>) => boolean,
): PendingItem<Op> | undefined {
  return useOutbox(items => {
    const item = items.at(-1);
    const view =
      item?.op.kind === name &&
      isWaiting(item) &&
      (viewOf(item) as PendingItem<Op>);
    return view && isWanted(view) ? view : undefined;
  });
}
