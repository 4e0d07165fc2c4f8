import Big from 'big.js';
import { eq } from 'drizzle-orm';
import type { ProgressEntry } from '../../../core/contracts/progress';
import { sum, toQuantity } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import { Refusal } from '../../../core/domain/refusal';
import { qtyOnBills, type OrderedWork } from '../../../core/domain/workOrders';
import type { CompanyContext } from '../../shared/context';
import { amongIds, eqIfGiven, owned } from '../../shared/database/records';
import { progressTotals } from '../progress';
import { lockBilling } from './locks';
import { workOrderLines, workOrders } from './tables';

interface Scope {
  projectId: string;
  partyId?: string | null;
  partyIds?: readonly string[];
  boqItemIds?: readonly string[];
}

/** One party's work on one BOQ item. Several orders may share it. */
export interface ItemWork {
  partyId: string;
  boqItemId: string;
  measuredQty: Big;
  /** Measured, and on no bill, open or posted. */
  unclaimedQty: Big;
  /** Of orders that are or were in force, oldest first. */
  lines: (OrderedWork & { workOrderId: string; isClosed: boolean })[];
}

const keyOf = (row: { partyId: string; boqItemId: string }): string =>
  row.partyId + row.boqItemId;

/** Ordered work, set against the progress logged for its party. */
export async function readItemWork(
  context: CompanyContext,
  scope: Scope,
): Promise<ItemWork[]> {
  const { partyId, isClosed } = workOrders;
  const { workOrderId, boqItemId, qty, rate } = workOrderLines;
  const { billedQty, billedAmount, pendingQty } = workOrderLines;
  const ordered = await context.tx
    .select({
      ...{ workOrderId, boqItemId, qty, rate },
      ...{ billedQty, billedAmount, pendingQty },
      partyId,
      isClosed,
      loggedQty: progressTotals.qty,
    })
    .from(workOrders)
    .innerJoin(workOrderLines, eq(workOrderLines.workOrderId, workOrders.id))
    .leftJoin(
      progressTotals,
      owned(
        context,
        progressTotals,
        eq(progressTotals.boqItemId, workOrderLines.boqItemId),
        eq(progressTotals.partyId, partyId),
      ),
    )
    .where(
      owned(
        context,
        workOrders,
        eq(workOrders.projectId, scope.projectId),
        eq(workOrders.state, 'approved'),
        eqIfGiven(partyId, scope.partyId),
        scope.partyIds && amongIds(partyId, scope.partyIds),
        scope.boqItemIds &&
          amongIds(workOrderLines.boqItemId, scope.boqItemIds),
      ),
    )
    .orderBy(workOrders.number);
  return [...groupBy(ordered, keyOf).values()].map(lines => {
    const measured = Big(lines[0].loggedQty ?? 0);
    return {
      partyId: lines[0].partyId,
      boqItemId: lines[0].boqItemId,
      measuredQty: measured,
      unclaimedQty: measured.minus(sum(lines.map(qtyOnBills))),
      lines,
    };
  });
}

export async function refuseCorrectionBelowBilled(
  context: CompanyContext,
  { projectId, partyId, boqItemId, qty }: ProgressEntry,
): Promise<void> {
  if (!partyId) {
    return;
  }
  await lockBilling(context, partyId);
  const [work] = await readItemWork(context, {
    projectId,
    partyId,
    boqItemIds: [boqItemId],
  });
  if (work?.unclaimedQty.lt(0)) {
    throw new Refusal('correctionBelowBilled', {
      field: 'qty',
      params: { left: toQuantity(work.unclaimedQty.minus(qty)) },
    });
  }
}
