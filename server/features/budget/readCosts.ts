import { lessOnAccount } from '../../../core/domain/bills';
import type { WorkValues } from '../../../core/domain/completion';
import {
  CATEGORY_OF_PARTY,
  figureCosts,
  type CostFact,
  type CostFigures,
} from '../../../core/domain/cost';
import type { CompanyContext } from '../../shared/context';
import { amongIds, one, owned } from '../../shared/database/records';
import { readOpenSums } from '../bills';
import { parties } from '../parties';
import type { ProjectRow } from '../projects';
import { refreshAccruals } from './accruals';
import {
  selectAccruedByParty,
  selectFees,
  selectPostedByType,
  selectSplit,
  selectStockOnHand,
} from './costSums';

async function readPosted(
  context: CompanyContext,
  projectId: string,
): Promise<CostFact[]> {
  const rows = await selectPostedByType(context, { projectId });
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
  const accrued = await selectAccruedByParty(context, { projectId });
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
  { id: projectId, budget }: ProjectRow,
  work: WorkValues,
): Promise<CostFigures> {
  const posted = await readPosted(context, projectId);
  const { stockOnHand } = await one(selectStockOnHand(context, { projectId }));
  const { fees } = await one(selectFees(context, { projectId }));
  const [split] = await selectSplit(context, { projectId });
  // Last, since a refresh makes the company's other readers wait for this transaction.
  const unposted = await readUnposted(context, projectId);
  return figureCosts(
    [
      ...posted,
      ...unposted,
      { category: 'materials', stockOnHand },
      { category: 'other', fees },
    ],
    { budget, split, work },
    context.currency,
  );
}
