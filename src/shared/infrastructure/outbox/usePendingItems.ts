import { useMemo } from 'react';
import { useStore } from 'zustand';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../../core/contracts/operation';
import type { SyncKind } from '../../../../core/contracts/sync';
import type { Instant } from '../../../../core/domain/calendar';
import type { Loadable } from '../../application/loadable';
import { useService } from '../../application/services';
import { useProject } from '../../application/workspace';
import { isApplied, isMissingFrom, isWaiting, type OutboxItem } from './items';
import { OUTBOX } from './outbox';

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

export const useOutboxItems = (): OutboxItem[] =>
  useStore(useService(OUTBOX).state, ({ items }) => items);

/** The project's queued items that `source` doesn't hold yet, oldest first. */
export function usePendingItems<Op extends Operation>(
  { name }: SyncKind<Op>,
  { readAt = 0 }: Loadable<unknown>,
): PendingItem<Op>[] {
  const items = useOutboxItems();
  const projectId = useProject().id;
  return useMemo(
    () =>
      items
        .filter(
          item =>
            item.op.kind === name &&
            item.projectId === projectId &&
            isMissingFrom(readAt, item),
        )
        .map(viewOf) as PendingItem<Op>[],
    [items, name, projectId, readAt],
  );
}

/** What only this device has: waiting items and those set aside. */
export const useUnsentCount = (): number =>
  useStore(
    useService(OUTBOX).state,
    ({ items }) => items.filter(item => !isApplied(item)).length,
  );
