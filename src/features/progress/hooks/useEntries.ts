import { useMemo } from 'react';
import {
  progressApi,
  progressKind,
  type ProgressEntry,
} from '../../../../core/contracts/progress';
import { loggedQuantity } from '../../../../core/domain/measurement';
import type { LoadableList } from '../../../shared/application/loadable';
import { useWorkspace } from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { usePagedList } from '../../../shared/infrastructure/query';
import { useFirms } from '../../parties';

export type ShownEntry = Pick<ProgressEntry, 'id' | 'qty' | 'date'> &
  Partial<ProgressEntry> & { isPending?: boolean };

/** An item's history, under the entries that this device has queued for it. */
export function useEntries(boqItemId: string): LoadableList<ShownEntry> {
  const { user } = useWorkspace();
  const firms = useFirms().data;
  const list = usePagedList(progressApi.list, { boqItemId });
  const queued = usePendingItems(progressKind, list, {
    where: ['boqItemId', boqItemId],
    shouldYield: true,
  });
  const data = useMemo(() => {
    const listed = new Set(list.data?.map(({ id }) => id));
    const added = queued
      .filter(({ id }) => !listed.has(id))
      .map(
        ({ id, input, record, isPending }): ShownEntry =>
          record ?? {
            id,
            isPending,
            qty: loggedQuantity(input),
            date: input.date,
            measurements: input.measurements,
            photoIds: input.photoIds ?? undefined,
            partyName: firms?.find(firm => firm.id === input.partyId)?.name,
            createdByName: user.name,
          },
      )
      .reverse();
    return added.length > 0 ? [...added, ...(list.data ?? [])] : list.data;
  }, [list.data, queued, firms, user.name]);
  return { ...list, data };
}
