import { onlineManager } from '@tanstack/react-query';
import { PORTS, type Provide } from '../../application/services';
import { SLICES } from '../../application/slice';
import { PHOTOS } from '../../photos/photos';
import { API } from '../http/api';
import { createKeptReads, KEPT_READS } from '../query/keptReads';
import { QUERY_CLIENT } from '../query/queries';
import { createOutbox, OUTBOX } from './outbox';
import { createSender, SENDER } from './sender';

export function provideOffline(provide: Provide): void {
  provide(KEPT_READS, get =>
    createKeptReads(get(PORTS).storage, get(QUERY_CLIENT)),
  );
  provide(OUTBOX, get =>
    createOutbox({
      ...get(PORTS),
      forgetPhotos: get(PHOTOS).forget,
      makeRoom: get(KEPT_READS).makeRoom,
    }),
  );
  provide(SENDER, get =>
    createSender({
      ...get(PORTS),
      api: get(API),
      outbox: get(OUTBOX),
      uploadPhoto: get(PHOTOS).upload,
      isOnline: () => onlineManager.isOnline(),
      kinds: get(SLICES)
        .flatMap(slice => slice.queuedKinds ?? [])
        .map(({ kind }) => kind),
    }),
  );
}
