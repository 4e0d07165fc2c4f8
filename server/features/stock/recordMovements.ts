import type { stockApi, StockTxn } from '../../../core/contracts/stock';
import type { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { withoutRefusals, type Captured } from '../../shared/http/queuedRoute';
import { attachPhotos } from '../photos';
import { postMovements } from './postMovements';

export async function recordMovements(
  context: MemberContext,
  items: Captured<typeof stockApi.record>[],
): Promise<(StockTxn | Refusal)[]> {
  const outcomes = await postMovements(
    context,
    items.map(({ input, id, capturedAt, isClockAhead }) => ({
      ...input,
      id,
      capturedAt,
      isClockAhead,
      photoIds: input.photoIds ?? [],
      isAlreadyIssued: Boolean(
        input.isAlreadyIssued || input.toPartyId || input.boqItemId,
      ),
    })),
  );
  await attachPhotos(context, 'stockTxn', withoutRefusals(outcomes));
  return outcomes;
}
