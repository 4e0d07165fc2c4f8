import Big from 'big.js';
import { eq, getTableColumns, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  OrderLine,
  OrderSummary,
  WorkOrder,
  workOrderApi,
} from '../../../core/contracts/workOrders';
import type { Decimal } from '../../../core/domain/decimal';
import { billableQtyOf, qtyAboveBoq } from '../../../core/domain/workOrders';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { partyRecords } from '../approvals';
import { boqItems } from '../boq';
import { readItemWork } from './measured';
import { workOrderLines, workOrders, type OrderRow } from './tables';

const records = partyRecords(workOrders, eq(workOrders.state, 'approved'));

// What a closed order left unbilled is free to be ordered again.
const orderedQty = sql<Decimal>`trim_scale(sum(case when ${workOrders.isClosed} then ${workOrderLines.billedQty} else ${workOrderLines.qty} end))`;

interface OrderedItem {
  boqItemId: string;
  qty: Decimal;
  plannedQty: Decimal | null;
  orderIds: string[];
}

/** Each item's total over all orders, drafts too. */
export const readOrdered = (
  context: CompanyContext,
  projectIds: string[],
  { where, having }: { where?: SQL; having?: SQL } = {},
): Promise<OrderedItem[]> =>
  context.tx
    .select({
      boqItemId: workOrderLines.boqItemId,
      qty: orderedQty,
      plannedQty: boqItems.plannedQty,
      orderIds: sql<string[]>`json_agg(${workOrders.id})`,
    })
    .from(workOrders)
    .innerJoin(workOrderLines, eq(workOrderLines.workOrderId, workOrders.id))
    .innerJoin(boqItems, eq(boqItems.id, workOrderLines.boqItemId))
    .where(
      owned(
        context,
        workOrders,
        amongIds(workOrders.projectId, projectIds),
        ne(workOrders.state, 'rejected'),
        where,
      ),
    )
    .groupBy(workOrderLines.boqItemId, boqItems.plannedQty)
    .having(having);

/** It tells of other firms' orders, so a contractor gets none. */
async function readOverOrdered(
  context: MemberContext,
  orders: OrderRow[],
): Promise<OrderedItem[]> {
  if (context.role === 'contractor') {
    return [];
  }
  const { boqItemId, workOrderId } = workOrderLines;
  const theirs = await context.tx
    .selectDistinct({ boqItemId })
    .from(workOrderLines)
    .where(
      owned(
        context,
        workOrderLines,
        amongIds(
          workOrderId,
          orders.map(order => order.id),
        ),
      ),
    );
  return readOrdered(
    context,
    orders.map(order => order.projectId),
    {
      where: amongIds(
        boqItemId,
        theirs.map(line => line.boqItemId),
      ),
      having: gt(orderedQty, boqItems.plannedQty),
    },
  );
}

/** In the BOQ's order. */
export async function readOrderLines(
  context: CompanyContext,
  { id, projectId, partyId }: OrderRow,
): Promise<Omit<OrderLine, 'aboveBoqQty'>[]> {
  const { code, description, unit } = boqItems;
  const lines = await context.tx
    .select({ ...getTableColumns(workOrderLines), code, description, unit })
    .from(workOrderLines)
    .innerJoin(boqItems, eq(boqItems.id, workOrderLines.boqItemId))
    .where(owned(context, workOrderLines, eq(workOrderLines.workOrderId, id)))
    .orderBy(boqItems.position, boqItems.id);
  const itemWork = await readItemWork(context, { projectId, partyId });
  const workOn = new Map(itemWork.map(work => [work.boqItemId, work]));
  return lines.map(line => {
    const work = workOn.get(line.boqItemId);
    return {
      ...line,
      measuredQty: work?.measuredQty.toFixed() ?? '0',
      billableQty: billableQtyOf(line, work?.unclaimedQty ?? Big(0)),
    };
  });
}

export async function readWorkOrder(
  context: MemberContext,
  id: string,
): Promise<WorkOrder & OrderRow> {
  const order = await records.read(context, id);
  const overOrdered = await readOverOrdered(context, [order]);
  const excessOf = new Map(
    overOrdered
      .filter(item => item.orderIds.includes(id))
      .map(item => [item.boqItemId, qtyAboveBoq(item.qty, item.plannedQty)]),
  );
  const lines = await readOrderLines(context, order);
  return {
    ...order,
    isAboveBoq: excessOf.size > 0,
    lines: lines.map(line => ({
      ...line,
      aboveBoqQty: excessOf.get(line.boqItemId) ?? null,
    })),
  };
}

export async function listWorkOrders(
  context: MemberContext,
  filter: ParsedInputOf<typeof workOrderApi.list>,
): Promise<Page<OrderSummary>> {
  const { items, nextCursor } = await records.list(context, filter);
  const overOrdered = await readOverOrdered(context, items);
  const flagged = new Set(overOrdered.flatMap(item => item.orderIds));
  return {
    items: items.map(order => ({
      ...order,
      isAboveBoq: flagged.has(order.id),
    })),
    nextCursor,
  };
}
