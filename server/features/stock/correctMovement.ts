import Big from 'big.js';
import { eq, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { stockApi, StockTxn } from '../../../core/contracts/stock';
import type { Decimal } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { storeChange } from '../../../core/domain/stock';
import { rewrite } from '../../../core/domain/stockBook';
import type { MemberContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { amongIds, findOwned, one, owned } from '../../shared/database/records';
import { emit } from '../../shared/events';
import { isStanding } from './conditions';
import { prepareChecks, tidied } from './entryRules';
import { receiptCancelled } from './events';
import { lockMaterials, watchLevel } from './lockMaterials';
import { readMovements } from './movementQueries';
import { stockTransactions, type MovementRow } from './tables';
import { writeMovements } from './writeMovements';

type Changes = Omit<ParsedInputOf<typeof stockApi.correct>, 'id' | 'reason'>;

/** Wastage on site is a return and a wastage in a row, which stand or fall together. */
function withItsOtherHalf(
  mistake: MovementRow,
  standing: MovementRow[],
): MovementRow[] {
  const step = mistake.kind === 'return' ? 1 : -1;
  return standing.filter(
    ({ seq }) =>
      seq === mistake.seq ||
      (mistake.purpose === 'siteWastage' && seq === mistake.seq + step),
  );
}

function replacementFor(
  context: MemberContext,
  mistake: MovementRow,
  changes: Changes,
): MovementRow {
  const isDelivery = mistake.vendorId !== null;
  const isInStore = mistake.kind === 'wastage' && mistake.purpose === null;
  const replacement = tidied({
    ...mistake,
    ...changes,
    ...(isInStore && { toPartyId: null, boqItemId: null }),
    rate: changes.rate ?? mistake.rate,
    vendorId: (isDelivery && changes.vendorId) || mistake.vendorId,
    qualityGrade: (isDelivery && changes.qualityGrade) || mistake.qualityGrade,
    id: newId(),
    correctsId: mistake.id,
    costAdjustment: '0',
    createdBy: context.userId,
    receivedAt: context.now,
  });
  if (
    replacement.kind === 'issue' &&
    !replacement.toPartyId &&
    !replacement.boqItemId
  ) {
    throw new Refusal('destinationMissing', { field: 'toPartyId' });
  }
  return replacement;
}

/** A count that came later has already put the quantity right, and would do so twice. */
function refuseIfCountedSince(
  mistake: MovementRow,
  replacement: MovementRow | undefined,
  standing: MovementRow[],
): void {
  const changeBy = (count: MovementRow, movement?: MovementRow): Big =>
    movement && movement.date <= count.date ? storeChange(movement) : Big(0);
  const count = standing.find(
    later =>
      later.purpose === 'count' &&
      later.seq > mistake.seq &&
      (later.date > mistake.date || later.capturedAt >= mistake.capturedAt) &&
      !changeBy(later, mistake).eq(changeBy(later, replacement)),
  );
  if (count && mistake.purpose !== 'siteWastage') {
    throw new Refusal('settledByCount', { params: { date: count.date } });
  }
}

async function adjustCosts(
  context: MemberContext,
  kept: MovementRow[],
  costs: Map<MovementRow, Decimal>,
): Promise<void> {
  const adjusted = kept.flatMap(row => {
    const costAdjustment = toMoney(
      Big(costs.get(row)!).minus(row.value),
      context.currency,
    );
    return Big(costAdjustment).eq(row.costAdjustment)
      ? []
      : { id: row.id, costAdjustment };
  });
  const { id, costAdjustment } = stockTransactions;
  await context.tx
    .update(stockTransactions)
    .set({ costAdjustment: sql`given."costAdjustment"` })
    .from(givenRows({ id, costAdjustment }, adjusted))
    .where(owned(context, stockTransactions, eq(id, sql`given.id`)));
}

/**
 * Cancels a movement and, given changes, puts a right one in its place. Only the outcome is checked,
 * so a receipt can be corrected after some of it was issued. Posted values stay as they are.
 */
export async function correctMovement(
  context: MemberContext,
  { id, reason }: { id: string; reason: string },
  changes?: Changes,
): Promise<StockTxn> {
  const { materialId } = await findOwned(context, stockTransactions, id);
  const material = await one(lockMaterials(context, [materialId]));
  const mistake = await findOwned(context, stockTransactions, id, 'lock');
  if (mistake.cancelledAt) {
    throw conflict(await one(readMovements(context, [id])));
  }
  if (mistake.purpose === 'count' && (changes || context.role !== 'admin')) {
    throw new Refusal('countDifferenceIsFixed');
  }
  const standing = await context.tx
    .select()
    .from(stockTransactions)
    .where(
      owned(
        context,
        stockTransactions,
        eq(stockTransactions.materialId, materialId),
        isStanding,
      ),
    )
    .orderBy(stockTransactions.seq);
  const cancelled = withItsOtherHalf(mistake, standing);
  const replacements = changes
    ? cancelled.map(row => replacementFor(context, row, changes))
    : [];
  const replacement = replacements.find(({ correctsId }) => correctsId === id);
  if (replacement) {
    (await prepareChecks(context, [replacement]))(replacement, material);
  }
  refuseIfCountedSince(mistake, replacement, standing);
  if (mistake.kind === 'receive') {
    await emit(context, receiptCancelled, mistake);
  }

  const kept = standing.filter(row => !cancelled.includes(row));
  const costs = rewrite(
    { material, history: [], currency: context.currency },
    [...kept, ...replacements].sort((a, b) => a.seq - b.seq),
  );
  watchLevel(material);
  await context.tx
    .update(stockTransactions)
    .set({
      cancelledAt: context.now,
      cancelledBy: context.userId,
      cancelReason: reason,
    })
    .where(
      owned(
        context,
        stockTransactions,
        amongIds(
          stockTransactions.id,
          cancelled.map(row => row.id),
        ),
      ),
    );
  await adjustCosts(context, kept, costs);
  await writeMovements(
    context,
    [material],
    replacements.map(row => ({ ...row, value: costs.get(row)! })),
  );
  return one(readMovements(context, [replacement?.id ?? id]));
}
