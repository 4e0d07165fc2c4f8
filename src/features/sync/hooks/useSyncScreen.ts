import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Instant } from '../../../../core/domain/calendar';
import type { LoadableList } from '../../../shared/application/loadable';
import type { QueuedKind } from '../../../shared/application/queuedKinds';
import { useService } from '../../../shared/application/services';
import { useSlices } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { OUTBOX } from '../../../shared/infrastructure/outbox';
import {
  isSetAside,
  isWaiting,
  type OutboxItem,
} from '../../../shared/infrastructure/outbox/items';
import { SENDER } from '../../../shared/infrastructure/outbox/sender';
import { useOutboxItems } from '../../../shared/infrastructure/outbox/useOutbox';
import { useAction } from '../../../shared/infrastructure/query';
import type { Action } from '../../../shared/ui';
import { useSiteDataTime } from './useSiteReads';
import { useSyncStatus, type SyncStatus } from './useSyncStatus';

export interface SyncRow {
  id: string;
  item: OutboxItem;
  look: QueuedKind | undefined;
}

interface SyncViewModel extends SyncStatus {
  dataTime: Instant | null;
  rows: LoadableList<SyncRow>;
  actions: Action[];
  sendAgain(row: SyncRow): void;
  discard(row: SyncRow): void;
}

export function useSyncScreen(): SyncViewModel {
  const { t } = useTranslation();
  const slices = useSlices();
  const client = useQueryClient();
  const outbox = useService(OUTBOX);
  const sender = useService(SENDER);
  const status = useSyncStatus();
  const items = useOutboxItems();
  const { run } = useAction();
  const refreshing = useAction();

  const rows = useMemo(() => {
    const looks = slices.flatMap(slice => slice.queuedKinds ?? []);
    return [...items.filter(isSetAside), ...items.filter(isWaiting)].map(
      item => ({
        id: item.id,
        item,
        look: looks.find(({ kind }) => kind.name === item.op.kind),
      }),
    );
  }, [items, slices]);

  const remove = (gone: OutboxItem[]): Promise<void> =>
    outbox.remove(outbox.state.getState().owner, gone);
  const refresh = (): void => {
    sender.hurry();
    void refreshing.run(
      () => client.refetchQueries({ type: 'active' }, { throwOnError: true }),
      { doneText: t('sync.refreshed') },
    );
  };
  const refused = items.filter(item => item.verdict?.status === 'refused');
  const conflicts = items.filter(item => item.verdict?.status === 'conflict');
  const discardQuestion = {
    title: t('sync.discardTitle'),
    text: t('sync.discardText'),
    confirmLabel: t('sync.discard'),
    isDanger: true,
  };

  return {
    ...status,
    dataTime: useSiteDataTime(),
    rows: {
      data: rows,
      problem: null,
      isRefreshing: refreshing.isBusy,
      refresh,
    },
    actions: [
      status.connection !== 'offline' && {
        label: t('sync.syncNow'),
        onPress: refresh,
      },
      refused.length > 1 && {
        label: t('sync.sendAllAgain'),
        onPress: () => void run(() => outbox.requeue(refused)),
      },
      conflicts.length > 1 && {
        label: t('sync.dismissAll'),
        onPress: () => void run(() => remove(conflicts)),
      },
    ].filter(action => action !== false),
    sendAgain: ({ item }) => void run(() => outbox.requeue([item])),
    discard: ({ item }) =>
      void run(() => remove([item]), {
        confirm: conflicts.includes(item) ? undefined : discardQuestion,
      }),
  };
}
