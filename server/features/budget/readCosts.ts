import type { WorkValues } from '../../../core/domain/completion';
import {
  CATEGORY_OF_PARTY,
  figureCosts,
  type CostFact,
  type CostFigures,
} from '../../../core/domain/cost';
import type { CompanyContext } from '../../shared/context';
import { amongIds, one, owned } from '../../shared/database/records';
import { readAccrued } from '../accruals';
import { parties } from '../parties';
import type { ProjectRow } from '../projects';
import {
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
  const { unbilled, wages } = await readAccrued(context, projectId);
  const partyIds = unbilled.map(party => party.partyId);
  const firms = await context.tx
    .select({ id: parties.id, type: parties.type })
    .from(parties)
    .where(owned(context, parties, amongIds(parties.id, partyIds)));
  const typeOf = new Map(firms.map(({ id, type }) => [id, type]));
  return [
    ...unbilled.map(({ partyId, orders, receipts, measured }) => ({
      category: CATEGORY_OF_PARTY[typeOf.get(partyId)!],
      unbilledOrders: orders,
      unbilledReceipts: receipts,
      unbilledWork: measured,
    })),
    { category: 'labour', unrunWages: wages.amount },
  ];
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
