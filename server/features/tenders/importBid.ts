import { v5 as derivedId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  SheetCommit,
  SheetImported,
} from '../../../core/contracts/sheets';
import type {
  BidPreview,
  ImportedRate,
  tenderApi,
} from '../../../core/contracts/tenders';
import { totalOf } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { previewStore } from '../../shared/sheets/previews';
import { parties, refuseWorker } from '../parties';
import { saveBid } from './bids';
import { readItems } from './queries';
import { readBid } from './readBid';
import { tenders } from './tables';

const previews = previewStore<
  ImportedRate & { tenderId: string; partyId: string }
>('bid');

export async function previewBid(
  context: CompanyContext,
  {
    tenderId,
    partyId,
    file,
    options,
  }: ParsedInputOf<typeof tenderApi.previewBid>,
): Promise<BidPreview> {
  await findOwned(context, tenders, tenderId);
  refuseWorker(await findOwned(context, parties, partyId));
  const tendered = await readItems(context, tenderId);
  const bytes = await file.bytes();
  const { items, ...reading } = await readBid(
    bytes,
    tendered,
    context.currency,
    options,
  );
  const preview = await previews.save(context, {
    ...reading,
    bytes,
    // One sheet may hold several bidders' columns, so it is a repeat only for the same bidder.
    targetId: derivedId(partyId, tenderId),
    items: items.map(item => ({ ...item, tenderId, partyId })),
  });
  return {
    ...preview,
    total: totalOf(
      items.map(item => item.amount),
      context.currency,
    ),
    unpricedCount: tendered.length - items.length,
  };
}

export const commitBid = (
  context: CompanyContext,
  input: SheetCommit,
): Promise<SheetImported> =>
  previews.commit(context, input, (_, rates) => {
    const { tenderId, partyId } = rates[0]!;
    return saveBid(context, { id: tenderId, partyId, rates }, 'kept');
  });
