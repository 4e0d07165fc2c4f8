import Big from 'big.js';
import { eq, sql } from 'drizzle-orm';
import type { VariationLine } from '../../../core/contracts/changeOrders';
import { variedPlannedQty } from '../../../core/domain/changeOrders';
import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { lineAmount } from '../../../core/domain/money';
import { notFound, Refusal } from '../../../core/domain/refusal';
import { isOpenOrder, qtyOnBills } from '../../../core/domain/workOrders';
import type { CompanyContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import {
  amongIds,
  eqIfGiven,
  findOwned,
  owned,
} from '../../shared/database/records';
import { boqItems } from '../boq';
import { refuseForeign } from '../projects';
import {
  lockBilling,
  readOrderLines,
  refuseUnlessOpen,
  varyOrder,
  workOrders,
} from '../workOrders';

export type PricedLine = Record<
  'boqItemId' | 'qty' | 'rate' | 'amount',
  Decimal
>;

/** The order that was named, or else the party's only open one. */
export async function orderToVary(
  context: CompanyContext,
  {
    projectId,
    partyId,
    workOrderId,
  }: { projectId: string; partyId: string; workOrderId?: string | null },
): Promise<string> {
  const theirs = await context.tx
    .select()
    .from(workOrders)
    .where(
      owned(
        context,
        workOrders,
        eq(workOrders.projectId, projectId),
        eq(workOrders.partyId, partyId),
        eqIfGiven(workOrders.id, workOrderId),
      ),
    );
  const [order, another] = workOrderId ? theirs : theirs.filter(isOpenOrder);
  if (!order || another) {
    throw workOrderId
      ? notFound()
      : new Refusal('chooseOrderToVary', { field: 'workOrderId' });
  }
  return order.id;
}

/** Prices lines at the order's rates as they stand, and refuses what the order could not take. */
export async function priceLines(
  context: CompanyContext,
  workOrderId: string,
  lines: VariationLine[],
): Promise<PricedLine[]> {
  const order = await findOwned(context, workOrders, workOrderId);
  refuseUnlessOpen(order);
  await refuseForeign(
    context,
    order.projectId,
    boqItems,
    lines.map(line => line.boqItemId),
  );
  const orderLines = new Map(
    (await readOrderLines(context, order)).map(line => [line.boqItemId, line]),
  );
  return lines.map(({ boqItemId, qty, rate: givenRate }, place) => {
    const ordered = orderLines.get(boqItemId);
    const rate = ordered?.rate ?? givenRate;
    const item = ordered ? ordered.code || ordered.description : '';
    const left = ordered ? Big(ordered.qty).minus(qtyOnBills(ordered)) : Big(0);
    if (left.plus(qty).lt(0)) {
      throw new Refusal(ordered ? 'omissionBelowBilled' : 'itemNotOnOrder', {
        field: `lines.${place}.qty`,
        params: { item, left: toQuantity(left) },
      });
    }
    if (!rate) {
      throw new Refusal('newItemNeedsRate', { field: `lines.${place}.rate` });
    }
    if (givenRate && !Big(givenRate).eq(rate)) {
      throw new Refusal('rateIsTheOrders', { params: { item, rate } });
    }
    return {
      boqItemId,
      qty: toQuantity(qty),
      rate: toQuantity(rate),
      amount: lineAmount(qty, rate, context.currency),
    };
  });
}

/** Changes the order and the BOQ by the same quantities. */
export async function applyVariation(
  context: CompanyContext,
  workOrderId: string,
  { partyId, lines }: { partyId: string; lines: PricedLine[] },
): Promise<void> {
  const { id, plannedQty } = boqItems;
  const changeOf = new Map(lines.map(line => [line.boqItemId, line.qty]));
  const items = await context.tx
    .select({ id, plannedQty })
    .from(boqItems)
    .where(owned(context, boqItems, amongIds(id, [...changeOf.keys()])))
    .orderBy(id)
    .for('no key update');
  await lockBilling(context, partyId);
  // The order's rates may have changed since the approver's figures were worked out.
  await varyOrder(
    context,
    workOrderId,
    await priceLines(context, workOrderId, lines),
  );
  await context.tx
    .update(boqItems)
    .set({ plannedQty: sql`given."plannedQty"` })
    .from(
      givenRows(
        { id, plannedQty },
        items.map(item => ({
          id: item.id,
          plannedQty: variedPlannedQty(item.plannedQty, changeOf.get(item.id)!),
        })),
      ),
    )
    .where(owned(context, boqItems, eq(id, sql`given.id`)));
}
