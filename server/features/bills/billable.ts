import Big from 'big.js';
import { count, desc, eq, not, sql } from 'drizzle-orm';
import type { Billable } from '../../../core/contracts/billing';
import type { Decimal } from '../../../core/domain/decimal';
import { totalOf } from '../../../core/domain/money';
import { valueOfBillable } from '../../../core/domain/workOrders';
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
  const amountsOn = new Map(orders.map(order => [order.id, [] as Big[]]));
  for (const { lines, unclaimedQty } of work) {
    for (const line of lines) {
      const amount = valueOfBillable(line, unclaimedQty, currency);
      if (amount) {
        amountsOn.get(line.workOrderId)?.push(amount);
      }
    }
  }
  return orders.map(order => {
    const amounts = amountsOn.get(order.id)!;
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
  const { vendorId } = stockTransactions;
  const vendors = await context.tx
    .select({
      partyId: vendorId,
      partyName: lookUp(parties.name, vendorId),
      count: count(),
      amount: sql<Decimal>`sum(${stockTransactions.value})`,
    })
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        eq(stockTransactions.projectId, projectId),
        visibleParty(context, vendorId),
        isAcceptedDelivery,
        isOnNoBill,
      ),
    )
    .groupBy(vendorId);
  return vendors.map(({ partyId, partyName, ...figures }) => ({
    ...figures,
    id: partyId!,
    partyId: partyId!,
    partyName: partyName!,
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
      .sort((a, b) => Big(b.amount).cmp(a.amount) || a.id.localeCompare(b.id))
      .map(source => ({
        ...source,
        taxPct: null,
        withholdingPct: null,
        ...ratesOf.get(source.partyId),
      })),
  };
}
