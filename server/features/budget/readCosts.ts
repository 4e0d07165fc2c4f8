import { eq, sql } from 'drizzle-orm';
import { lessOnAccount } from '../../../core/domain/bills';
import type { WorkValues } from '../../../core/domain/completion';
import {
  CATEGORY_OF_PARTY,
  figureCosts,
  type CostFact,
  type CostFigures,
} from '../../../core/domain/cost';
import type { Decimal } from '../../../core/domain/decimal';
import type { CompanyContext } from '../../shared/context';
import { amongIds, one, owned } from '../../shared/database/records';
import { readOpenSums } from '../bills';
import { ledgerBalances } from '../ledger';
import { parties } from '../parties';
import { payouts } from '../payouts';
import type { ProjectRow } from '../projects';
import { materials } from '../stock';
import { refreshAccruals } from './accruals';
import { accruals, budgetSplits } from './tables';

async function readPosted(
  context: CompanyContext,
  projectId: string,
): Promise<CostFact[]> {
  const rows = await context.tx
    .select({
      type: parties.type,
      posted: sql<Decimal>`sum(${ledgerBalances.cost})`,
      paidOut: sql<Decimal>`sum(${ledgerBalances.paidOut})`,
    })
    .from(ledgerBalances)
    .innerJoin(parties, eq(parties.id, ledgerBalances.partyId))
    .where(
      owned(context, ledgerBalances, eq(ledgerBalances.projectId, projectId)),
    )
    .groupBy(parties.type);
  return rows.map(({ type, ...sums }) => ({
    ...sums,
    category: CATEGORY_OF_PARTY[type],
  }));
}

async function readUnposted(
  context: CompanyContext,
  projectId: string,
): Promise<CostFact[]> {
  const { tx, currency } = context;
  const openSums = new Map(
    (await readOpenSums(context, { projectId })).map(sums => [
      sums.partyId,
      sums,
    ]),
  );
  const firms = await tx
    .select({ id: parties.id, type: parties.type })
    .from(parties)
    .where(owned(context, parties, amongIds(parties.id, [...openSums.keys()])));
  await refreshAccruals(context);
  const accrued = await tx
    .select({
      partyId: accruals.partyId,
      amount: sql<Decimal>`sum(${accruals.amount})`,
    })
    .from(accruals)
    .where(owned(context, accruals, eq(accruals.projectId, projectId)))
    .groupBy(accruals.partyId);
  const accruedBy = new Map(
    accrued.map(({ partyId, amount }) => [partyId, amount]),
  );
  const unbilled = firms.map(({ id, type }): CostFact => {
    const open = openSums.get(id)!;
    const { orders, receipts, measured } = lessOnAccount(
      { ...open, measured: accruedBy.get(id) ?? '0' },
      open.onAccount,
      currency,
    );
    return {
      category: CATEGORY_OF_PARTY[type],
      unbilledOrders: orders,
      unbilledReceipts: receipts,
      unbilledWork: measured,
    };
  });
  return [...unbilled, { category: 'labour', unrunWages: accruedBy.get(null) }];
}

export async function readCosts(
  context: CompanyContext,
  { id, budget }: ProjectRow,
  work: WorkValues,
): Promise<CostFigures> {
  const { tx, currency } = context;
  const posted = await readPosted(context, id);
  const { stockOnHand } = await one(
    tx
      .select({
        stockOnHand: sql<Decimal>`coalesce(sum(${materials.stockValue}), 0)`,
      })
      .from(materials)
      .where(owned(context, materials, eq(materials.projectId, id))),
  );
  const { fees } = await one(
    tx
      .select({ fees: sql<Decimal>`coalesce(sum(${payouts.fee}), 0)` })
      .from(payouts)
      .where(
        owned(
          context,
          payouts,
          eq(payouts.projectId, id),
          eq(payouts.state, 'paid'),
        ),
      ),
  );
  const [split] = await tx
    .select()
    .from(budgetSplits)
    .where(owned(context, budgetSplits, eq(budgetSplits.projectId, id)));
  // Last, since a refresh makes the company's other readers wait for this transaction.
  const unposted = await readUnposted(context, id);
  return figureCosts(
    [
      ...posted,
      ...unposted,
      { category: 'materials', stockOnHand },
      { category: 'other', fees },
    ],
    { budget, split, work },
    currency,
  );
}
