import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { stockApi, StockTxn } from '../../../core/contracts/stock';
import { toQuantity } from '../../../core/domain/decimal';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { storeChange } from '../../../core/domain/stock';
import { firstCountAfter } from '../../../core/domain/stockCounts';
import type { MemberContext } from '../../shared/context';
import { findOwned, one } from '../../shared/database/records';
import { emit } from '../../shared/events';
import { readApprovedLines, type CountLine } from './countLines';
import { prepareChecks, tidied } from './entryRules';
import { receiptCancelled } from './events';
import { lockMaterials } from './lockMaterials';
import { readMovements } from './movementQueries';
import { readStanding, rebook } from './rebook';
import { stockTransactions, type MovementRow } from './tables';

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

function shiftBooks(
  counts: CountLine[],
  movements: MovementRow[],
  sign: 1 | -1,
): void {
  for (const movement of movements) {
    const line = firstCountAfter(movement, counts);
    if (line) {
      line.bookQty = toQuantity(
        storeChange(movement).times(sign).plus(line.bookQty),
      );
    }
  }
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
  const standing = await readStanding(context, materialId);
  const cancelled = withItsOtherHalf(mistake, standing);
  const replacements = changes
    ? cancelled.map(row => replacementFor(context, row, changes))
    : [];
  const replacement = replacements.find(({ correctsId }) => correctsId === id);
  if (replacement) {
    (await prepareChecks(context, [replacement]))(replacement, material);
  }
  if (mistake.kind === 'receive') {
    await emit(context, receiptCancelled, mistake);
  }

  const counts = (await readApprovedLines(context, [materialId])).filter(
    line => line.differenceId !== id,
  );
  shiftBooks(counts, cancelled, -1);
  shiftBooks(counts, replacements, 1);
  await rebook(context, material, {
    standing,
    cancelled,
    added: replacements,
    counts,
    reason,
  });
  return one(readMovements(context, [replacement?.id ?? id]));
}
