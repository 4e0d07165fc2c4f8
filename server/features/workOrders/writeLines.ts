import Big from 'big.js';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { NewOrderLine } from '../../../core/contracts/workOrders';
import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { lineAmount, toMoney } from '../../../core/domain/money';
import type { CompanyContext } from '../../shared/context';
import { givenRows, insertMany } from '../../shared/database/bulk';
import { owned, ownedById } from '../../shared/database/records';
import { boqItems } from '../boq';
import { refuseForeign } from '../projects';
import { lockOrder } from './locks';
import { workOrderLines, workOrders, type OrderRow } from './tables';

export const linesOf = (context: CompanyContext, id: string): SQL | undefined =>
  owned(context, workOrderLines, eq(workOrderLines.workOrderId, id));

async function addUp(context: CompanyContext, id: string): Promise<void> {
  const totalOf = (column: AnyPgColumn): SQL =>
    sql`(select sum(${column}) from ${workOrderLines} where ${linesOf(context, id)})`;
  await context.tx
    .update(workOrders)
    .set({
      amount: totalOf(workOrderLines.amount),
      billedAmount: totalOf(workOrderLines.billedAmount),
    })
    .where(ownedById(context, workOrders, id));
}

/** Adds these lines. One that the order already has takes the new quantity. */
export async function putLines(
  context: CompanyContext,
  order: OrderRow,
  lines: NewOrderLine[],
): Promise<void> {
  await refuseForeign(
    context,
    order.projectId,
    boqItems,
    lines.map(line => line.boqItemId),
  );
  await insertMany(
    context,
    workOrderLines,
    lines.map(({ boqItemId, qty, rate }) => ({
      workOrderId: order.id,
      boqItemId,
      qty: toQuantity(qty),
      rate: toQuantity(rate),
      amount: lineAmount(qty, rate, context.currency),
      billedAmount: toMoney('0', context.currency),
    })),
    sql`on conflict (company_id, work_order_id, boq_item_id) do update set qty = excluded.qty, amount = excluded.amount`,
  );
  await addUp(context, order.id);
}

/** Adds to an order's quantities; an omission is negative. The caller has checked the changes under `lockBilling`. */
export async function varyOrder(
  context: CompanyContext,
  id: string,
  changes: NewOrderLine[],
): Promise<void> {
  const order = await lockOrder(context, id);
  const lines = await context.tx
    .select()
    .from(workOrderLines)
    .where(linesOf(context, id));
  const qtyOf = new Map(lines.map(line => [line.boqItemId, line.qty]));
  await putLines(
    context,
    order,
    changes.map(change => ({
      ...change,
      qty: toQuantity(Big(change.qty).plus(qtyOf.get(change.boqItemId) ?? 0)),
    })),
  );
}

/** Where a bill's quantities count: nowhere, on an open bill, or on a posted one. */
type Stage = 'free' | 'pending' | 'billed';

/** Keeps an order in step with one of its bills. The caller holds `lockBilling`. */
export async function moveQuantities(
  context: CompanyContext,
  id: string,
  lines: readonly { boqItemId: string; qty: Decimal; amount?: Decimal }[],
  { from, to }: { from: Stage; to: Stage },
): Promise<void> {
  const signOf = (stage: Stage): number =>
    Number(stage === to) - Number(stage === from);
  const { boqItemId, qty, amount, pendingQty, billedQty, billedAmount } =
    workOrderLines;
  await context.tx
    .update(workOrderLines)
    .set({
      pendingQty: sql`trim_scale(${pendingQty} + given.qty * ${signOf('pending')})`,
      billedQty: sql`trim_scale(${billedQty} + given.qty * ${signOf('billed')})`,
      billedAmount: sql`${billedAmount} + given.amount * ${signOf('billed')}`,
    })
    .from(
      givenRows(
        { boqItemId, qty, amount },
        lines.map(line => ({
          boqItemId: line.boqItemId,
          qty: line.qty,
          amount: line.amount ?? '0',
        })),
      ),
    )
    .where(sql`${linesOf(context, id)} and ${boqItemId} = given."boqItemId"`);
  await addUp(context, id);
}
