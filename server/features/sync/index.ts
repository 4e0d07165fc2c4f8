import { syncApi } from '../../../core/contracts/sync';
import { on } from '../../shared/events';
import type { QueuedRoute } from '../../shared/http/queuedRoute';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { accountErased } from '../erasure';
import { dropReceipts } from './receipts';
import { syncItems } from './syncItems';

/** Adds `/sync`, which takes every kind that these slices serve with `handleQueued`. */
export function withSync(slices: ServerSlice[]): ServerSlice[] {
  const kinds = slices
    .flatMap(slice => slice.routes)
    .filter((route): route is QueuedRoute => 'kind' in route);
  const send = handle(syncApi.send, async (context, input) => ({
    results: await syncItems(context, kinds, input),
  }));
  return [
    ...slices,
    { routes: [send], listeners: [on(accountErased, dropReceipts)] },
  ];
}
