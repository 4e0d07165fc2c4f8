import Big from 'big.js';
import { eq } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Tender, tenderApi } from '../../../core/contracts/tenders';
import { conflict, notFound, Refusal } from '../../../core/domain/refusal';
import { isReasonNeeded } from '../../../core/domain/tenders';
import type { MemberContext } from '../../shared/context';
import {
  deleteOwned,
  findOwned,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { bills } from '../bills';
import { changeOrders } from '../changeOrders';
import { createWorkOrder, lockBilling, workOrders } from '../workOrders';
import { lockOpenTender, readTender } from './queries';
import { tenders } from './tables';

export async function awardTender(
  context: MemberContext,
  { id, partyId, reason, total }: ParsedInputOf<typeof tenderApi.award>,
): Promise<Tender> {
  const { projectId, title } = await lockOpenTender(context, id);
  const tender = await readTender(context, id);
  const place = tender.bids.findIndex(each => each.partyId === partyId);
  const bid = tender.bids[place];
  if (!bid) {
    throw notFound();
  }
  if (total && !Big(total).eq(bid.total)) {
    throw conflict(tender);
  }
  const lines = tender.lines.flatMap(({ boqItemId, qty, offers }) => {
    const rate = offers[place]?.rate;
    return rate ? { boqItemId, qty, rate } : [];
  });
  if (lines.length === 0) {
    throw new Refusal('bidHasNoRates');
  }
  if (isReasonNeeded(bid) && !reason) {
    throw new Refusal('awardNeedsReason', { field: 'reason' });
  }
  const order = await createWorkOrder(context, {
    projectId,
    partyId,
    title,
    lines,
  });
  await updateOwned(context, tenders, id, {
    workOrderId: order.id,
    awardedTo: partyId,
    awardedBy: context.userId,
    awardedAt: context.now,
    awardReason: reason,
  });
  return readTender(context, id);
}

export async function undoAward(
  context: MemberContext,
  { id }: { id: string },
): Promise<Tender> {
  const { workOrderId, awardedTo } = await findOwned(
    context,
    tenders,
    id,
    'lock',
  );
  if (!workOrderId || !awardedTo) {
    throw conflict(await readTender(context, id));
  }
  await lockBilling(context, awardedTo);
  for (const table of [bills, changeOrders]) {
    if (
      await context.tx.$count(
        table,
        owned(context, table, eq(table.workOrderId, workOrderId)),
      )
    ) {
      throw new Refusal('awardIsInUse');
    }
  }
  await updateOwned(context, tenders, id, {
    workOrderId: null,
    awardedTo: null,
    awardedBy: null,
    awardedAt: null,
    awardReason: null,
  });
  await deleteOwned(context, workOrders, workOrderId);
  return readTender(context, id);
}
