import Big from 'big.js';
import { count, desc, eq, not, sql } from 'drizzle-orm';
import type { Billable } from '../../../core/contracts/billing';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { totalOf } from '../../../core/domain/money';
import { billableQtyOf, valueOfNext } from '../../../core/domain/workOrders';
import type { MemberContext } from '../../shared/context';
import { lookUp, owned, visibleParty } from '../../shared/database/records';
import { parties } from '../parties';
import { isAcceptedDelivery, stockTransactions } from '../stock';
import { readItemWork, workOrders } from '../workOrders';
import { isOnNoBill } from './receipts';
import { bills } from './tables';

type Source = Omit<Billable, 'taxPct' | 'withholdingPct'>;

async function readOpenOrders(
  context: MemberContext,
  projectId: string,
): Promise<Source[]> {
  const { currency } = context;
  const orders = await context.tx
    .select({
      id: workOrders.id,
      partyId: workOrders.partyId,
      partyName: lookUp(parties.name, workOrders.partyId),
      orderNumber: workOrders.number,
      orderTitle: workOrders.title,
    })
    .from(workOrders)
    .where(
      owned(
        context,
        workOrders,
        eq(workOrders.projectId, projectId),
        eq(workOrders.state, 'approved'),
        not(workOrders.isClosed),
        visibleParty(context, workOrders.partyId),
      ),
    );
  const work = await readItemWork(context, {
    projectId,
    partyId: context.role === 'contractor' ? context.partyId : null,
  });
  const billable = work
    .flatMap(({ lines, unclaimedQty }) =>
      lines.map(line => ({ line, qty: billableQtyOf(line, unclaimedQty) })),
    )
    .filter(({ qty }) => Big(qty).gt(0));
  const billableOn = groupBy(billable, ({ line }) => line.workOrderId);
  return orders.map(order => {
    const amounts = (billableOn.get(order.id) ?? []).map(({ line, qty }) =>
      valueOfNext(qty, line, currency),
    );
    return {
      ...order,
      workOrderId: order.id,
      count: amounts.length,
      amount: totalOf(amounts, currency),
    };
  });
}

async function readVendors(
  context: MemberContext,
  projectId: string,
): Promise<Source[]> {
  const vendors = await context.tx
    .select({
      partyId: parties.id,
      partyName: parties.name,
      count: count(),
      amount: sql<Decimal>`sum(${stockTransactions.value})`,
    })
    .from(stockTransactions)
    .innerJoin(parties, eq(parties.id, stockTransactions.vendorId))
    .where(
      owned(
        context,
        stockTransactions,
        eq(stockTransactions.projectId, projectId),
        visibleParty(context, parties.id),
        isAcceptedDelivery,
        isOnNoBill,
      ),
    )
    .groupBy(parties.id, parties.name);
  return vendors.map(vendor => ({
    ...vendor,
    id: vendor.partyId,
    workOrderId: null,
    orderNumber: null,
    orderTitle: null,
  }));
}

/** The largest sum comes first. */
export async function listBillable(
  context: MemberContext,
  { projectId }: { projectId: string },
): Promise<{ items: Billable[] }> {
  const sources = [
    ...(await readOpenOrders(context, projectId)),
    ...(await readVendors(context, projectId)),
  ];
  const { partyId, taxPct, withholdingPct } = bills;
  const latest = await context.tx
    .selectDistinctOn([partyId], { partyId, taxPct, withholdingPct })
    .from(bills)
    .where(
      owned(
        context,
        bills,
        eq(bills.projectId, projectId),
        eq(bills.state, 'posted'),
      ),
    )
    .orderBy(partyId, desc(bills.number));
  const ratesOf = new Map(latest.map(bill => [bill.partyId, bill]));
  return {
    items: sources
      .sort((a, b) => Big(b.amount).cmp(a.amount))
      .map(source => ({
        ...source,
        taxPct: null,
        withholdingPct: null,
        ...ratesOf.get(source.partyId),
      })),
  };
}
