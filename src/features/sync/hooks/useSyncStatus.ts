import { useCallback, useSyncExternalStore } from 'react';
import { useNavigator } from '../../../shared/application/navigation';
import { useService } from '../../../shared/application/services';
import {
  isSetAside,
  isWaiting,
} from '../../../shared/infrastructure/outbox/items';
import { SENDER } from '../../../shared/infrastructure/outbox/sender';
import { useOutboxItems } from '../../../shared/infrastructure/outbox/useOutbox';
import { useIsOnline } from '../../../shared/infrastructure/query';

// One failed send is everyday life on a site, and no reason to say anything.
const FAILURES_WORTH_TELLING = 2;

export interface SyncStatus {
  connection: 'online' | 'offline' | 'noServer';
  waitingCount: number;
  setAsideCount: number;
  openSync(): void;
}

export function useSyncStatus(): SyncStatus {
  const navigator = useNavigator();
  const items = useOutboxItems({ shouldYield: true });
  const { actor } = useService(SENDER);
  const whileOnline = useSyncExternalStore(
    useCallback(onChange => actor.subscribe(onChange).unsubscribe, [actor]),
    () =>
      actor.getSnapshot().context.failures < FAILURES_WORTH_TELLING
        ? 'online'
        : 'noServer',
  );
  return {
    connection: useIsOnline() ? whileOnline : 'offline',
    waitingCount: items.filter(isWaiting).length,
    setAsideCount: items.filter(isSetAside).length,
    openSync: () => navigator.navigate('Sync'),
  };
}
