import Big from 'big.js';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { NewOrderLine } from '../../../core/contracts/workOrders';
import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { lineAmount, toMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import { qtyOnBills } from '../../../core/domain/workOrders';
import type { CompanyContext } from '../../shared/context';
import { givenRows, insertMany } from '../../shared/database/bulk';
import { owned, ownedById } from '../../shared/database/records';
import { refuseForeignItems } from '../boq';
import { lockOrder, refuseUnlessOpen } from './locks';
import { readOrderLines } from './queries';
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
  await refuseForeignItems(context, order.projectId, lines);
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

interface QuantityChange {
  boqItemId: string;
  /** What is added. An omission is negative. */
  qty: Decimal;
  /** For an item that is new to the order. Others keep their rate. */
  rate?: Decimal | null;
}

/** Varies an open order, each item at most once. No line goes below what is on bills, open or posted. */
export async function varyOrder(
  context: CompanyContext,
  id: string,
  changes: QuantityChange[],
): Promise<void> {
  const order = await lockOrder(context, id);
  refuseUnlessOpen(order);
  const lines = await readOrderLines(context, order);
  const lineOf = new Map(lines.map(line => [line.boqItemId, line]));
  const varied = changes.map(({ boqItemId, ...change }) => {
    const line = lineOf.get(boqItemId);
    const qty = Big(line?.qty ?? 0).plus(change.qty);
    const rate = line?.rate ?? change.rate;
    if (line && qty.lt(qtyOnBills(line))) {
      throw new Refusal('omissionBelowBilled', {
        params: {
          item: line.code || line.description,
          left: toQuantity(Big(line.qty).minus(qtyOnBills(line))),
        },
      });
    }
    if (!rate || qty.lt(0)) {
      throw new Refusal('itemNotOnOrder');
    }
    return { boqItemId, qty: toQuantity(qty), rate };
  });
  await putLines(context, order, varied);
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
