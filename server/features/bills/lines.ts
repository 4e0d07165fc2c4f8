import Big from 'big.js';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { BillLine, ClaimedLine } from '../../../core/contracts/bills';
import { toQuantity, type Decimal } from '../../../core/domain/decimal';
import { notFound, Refusal } from '../../../core/domain/refusal';
import { valueOfNext } from '../../../core/domain/workOrders';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { findOwned, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import {
  moveQuantities,
  readOrderLines,
  refuseUnlessOpen,
  workOrderLines,
  workOrders,
} from '../workOrders';
import { billLines, type BillRow } from './tables';

export const linesOf = (context: CompanyContext, id: string): SQL | undefined =>
  owned(context, billLines, eq(billLines.billId, id));

/** Looked up by key: PostgreSQL takes a new bill and order for one line each, and would join them every line against every line. */
export const ofItsOrderLine = (
  workOrderId: string,
  figure: 'billedQty' | 'billedAmount',
): SQL =>
  sql`(select ${workOrderLines[figure]} from ${workOrderLines}
    where ${workOrderLines.workOrderId} = ${workOrderId} and ${workOrderLines.boqItemId} = ${billLines.boqItemId})`;

export async function readLines(
  context: CompanyContext,
  { id, workOrderId }: BillRow,
): Promise<(BillLine & { claimedAmount: Decimal })[]> {
  if (!workOrderId) {
    return [];
  }
  const { boqItemId, rate, claimedQty, qty, reason } = billLines;
  const { code, description, unit } = boqItems;
  const rows = await context.tx
    .select({
      ...{ boqItemId, rate, claimedQty, qty, reason, code, description, unit },
      billedQty: sql<Decimal>`coalesce(${billLines.previousQty}, ${ofItsOrderLine(workOrderId, 'billedQty')}, 0)`,
      billedAmount: sql<Decimal>`coalesce(${billLines.previousAmount}, ${ofItsOrderLine(workOrderId, 'billedAmount')}, 0)`,
    })
    .from(billLines)
    .innerJoin(boqItems, eq(boqItems.id, boqItemId))
    .where(linesOf(context, id))
    .orderBy(boqItems.position, boqItems.id);
  return rows.map(row => ({
    ...row,
    previousQty: row.billedQty,
    toDateQty: toQuantity(Big(row.billedQty).plus(row.qty)),
    amount: valueOfNext(row.qty, row, context.currency),
    claimedAmount: valueOfNext(row.claimedQty, row, context.currency),
  }));
}

type WantedLine = Pick<BillLine, 'boqItemId' | 'claimedQty' | 'qty' | 'reason'>;

/** A claim that has not changed keeps what was certified of it. */
export function asClaimed(
  claims: ClaimedLine[],
  before: WantedLine[] = [],
): WantedLine[] {
  const earlier = new Map(before.map(line => [line.boqItemId, line]));
  return claims
    .filter(({ qty }) => Big(qty).gt(0))
    .map(({ boqItemId, qty }) => {
      const line = earlier.get(boqItemId);
      return line && Big(line.claimedQty).eq(qty)
        ? line
        : { boqItemId, claimedQty: qty, qty, reason: null };
    });
}

/** Replaces a bill's lines; with null, by all unbilled measured work. The caller holds `lockBilling`. */
export async function putLines(
  context: CompanyContext,
  bill: BillRow & { lines: BillLine[] },
  wanted: WantedLine[] | null,
): Promise<void> {
  const order = await findOwned(context, workOrders, bill.workOrderId!);
  if (order.partyId !== bill.partyId || order.projectId !== bill.projectId) {
    throw notFound();
  }
  refuseUnlessOpen(order);
  if (bill.lines.length) {
    await context.tx.delete(billLines).where(linesOf(context, bill.id));
    await moveQuantities(context, order.id, bill.lines, {
      from: 'pending',
      to: 'free',
    });
  }
  const ordered = await readOrderLines(context, order);
  const orderLineOf = new Map(ordered.map(line => [line.boqItemId, line]));
  const lines =
    wanted ??
    asClaimed(
      ordered.map(line => ({ ...line, qty: line.billableQty })),
      bill.lines,
    );
  const stranger = lines.find(line => !orderLineOf.has(line.boqItemId));
  if (stranger) {
    await findOwned(context, boqItems, stranger.boqItemId);
    throw new Refusal('itemNotOnOrder', { field: 'lines' });
  }
  const rows = lines.map(({ boqItemId, claimedQty, qty, reason }) => {
    const { billableQty, rate, code, description, unit } =
      orderLineOf.get(boqItemId)!;
    if (Big(qty).gt(billableQty)) {
      throw new Refusal('overBilled', {
        params: { item: code || description, left: billableQty, unit },
      });
    }
    return {
      billId: bill.id,
      boqItemId,
      rate,
      reason,
      claimedQty: toQuantity(claimedQty),
      qty: toQuantity(qty),
    };
  });
  await insertMany(context, billLines, rows);
  await moveQuantities(context, order.id, rows, {
    from: 'free',
    to: 'pending',
  });
}
