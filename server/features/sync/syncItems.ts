import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { syncApi, SyncResult } from '../../../core/contracts/sync';
import type { MemberContext } from '../../shared/context';
import type { QueuedRoute } from '../../shared/http/queuedRoute';
import { applySets } from './applySets';
import { checkItem, type CheckedItem } from './checkItem';
import { claimItems, keepVerdicts, replay } from './receipts';
import { refusedResult, type Result } from './results';

export async function syncItems(
  context: MemberContext,
  routes: QueuedRoute[],
  { deviceId, items }: ParsedInputOf<typeof syncApi.send>,
): Promise<SyncResult[]> {
  const seenIds = new Set<string>();
  const sound: CheckedItem[] = [];
  const unsound: Result[] = [];
  for (const item of items) {
    if (seenIds.has(item.id)) {
      continue;
    }
    seenIds.add(item.id);
    const checked = checkItem(context, routes, item);
    if ('route' in checked) {
      sound.push(checked);
    } else {
      unsound.push(refusedResult(item.id, checked));
    }
  }

  const claimed = await claimItems(context, deviceId, sound);
  const judged = await applySets(
    context,
    sound.filter(({ id }) => claimed.has(id)),
  );
  await keepVerdicts(context, judged);
  const replayed = await replay(
    context,
    sound.filter(({ id }) => !claimed.has(id)),
  );
  const byId = new Map(
    [...unsound, ...judged, ...replayed].map(result => [result.id, result]),
  );
  return items.flatMap(({ id }) => byId.get(id) ?? []);
}
