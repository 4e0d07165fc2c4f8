import { eq, ne, sql } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { tenderApi } from '../../../core/contracts/tenders';
import { toQuantity } from '../../../core/domain/decimal';
import { Refusal } from '../../../core/domain/refusal';
import { MOST_BIDS } from '../../../core/domain/tenders';
import type { CompanyContext } from '../../shared/context';
import { amongIds, findOwned, one, owned } from '../../shared/database/records';
import { parties, refuseWorker } from '../parties';
import { lockOpenTender } from './queries';
import { bids, tenderLines } from './tables';

export async function saveBid(
  context: CompanyContext,
  { id, partyId, rates }: ParsedInputOf<typeof tenderApi.putBid>,
  earlierRates: 'dropped' | 'kept',
): Promise<void> {
  const { tx } = context;
  await lockOpenTender(context, id);
  refuseWorker(await findOwned(context, parties, partyId));
  const isTendered = owned(
    context,
    tenderLines,
    eq(tenderLines.tenderId, id),
    amongIds(
      tenderLines.boqItemId,
      rates.map(line => line.boqItemId),
    ),
  );
  if ((await tx.$count(tenderLines, isTendered)) < rates.length) {
    throw new Refusal('itemNotTendered', { status: 404 });
  }
  const isRival = owned(
    context,
    bids,
    eq(bids.tenderId, id),
    ne(bids.partyId, partyId),
  );
  if ((await tx.$count(bids, isRival)) >= MOST_BIDS) {
    throw new Refusal('tooManyBids', { params: { limit: MOST_BIDS } });
  }
  const given = rates.flatMap(({ boqItemId, rate }) =>
    rate ? [[boqItemId, toQuantity(rate)]] : [],
  );
  if (given.length === 0) {
    throw new Refusal('bidHasNoRates');
  }
  await tx
    .insert(bids)
    .values({ tenderId: id, partyId, rates: Object.fromEntries(given) })
    .onConflictDoUpdate({
      target: [bids.companyId, bids.tenderId, bids.partyId],
      set: {
        rates:
          earlierRates === 'kept'
            ? sql`${bids.rates} || excluded.rates`
            : sql`excluded.rates`,
      },
    });
}

export async function withdrawBid(
  context: CompanyContext,
  { id, partyId }: ParsedInputOf<typeof tenderApi.removeBid>,
): Promise<void> {
  await lockOpenTender(context, id);
  await one(
    context.tx
      .delete(bids)
      .where(
        owned(context, bids, eq(bids.tenderId, id), eq(bids.partyId, partyId)),
      )
      .returning({ partyId: bids.partyId }),
  );
}
