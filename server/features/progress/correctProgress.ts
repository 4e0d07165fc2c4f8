import Big from 'big.js';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  progressApi,
  ProgressEntry,
} from '../../../core/contracts/progress';
import { toQuantity } from '../../../core/domain/decimal';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, one, updateOwned } from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { boqItems } from '../boq';
import { readProgressEntry } from './queries';
import { progressEntries } from './tables';

/** Told after the negative entry is written, with the item locked. A listener refuses by throwing. */
export const progressCorrected =
  defineEvent<ProgressEntry>('progressCorrected');

/** The correction takes the mistake's date and party, so that every period and bill nets out. */
export async function correctProgress(
  context: MemberContext,
  { id, qty, reason }: ParsedInputOf<typeof progressApi.correct>,
): Promise<ProgressEntry> {
  const mistake = await findOwned(context, progressEntries, id, 'lock');
  if (mistake.correctsId) {
    throw new Refusal('correctionIsFinal');
  }
  const left = Big(mistake.qty).minus(mistake.correctedQty);
  if (left.lt(qty)) {
    throw new Refusal('correctionTooLarge', {
      field: 'qty',
      params: { left: toQuantity(left) },
    });
  }
  const { projectId, boqItemId, partyId, date } = mistake;
  const item = await findOwned(context, boqItems, boqItemId, 'lock');
  await updateOwned(context, boqItems, item.id, {
    installedQty: toQuantity(Big(item.installedQty).minus(qty)),
  });
  await updateOwned(context, progressEntries, id, {
    correctedQty: toQuantity(Big(mistake.correctedQty).plus(qty)),
  });
  const written = await one(
    context.tx
      .insert(progressEntries)
      .values({
        projectId,
        boqItemId,
        partyId,
        date,
        reason,
        qty: toQuantity(Big(qty).neg()),
        correctsId: id,
        createdBy: context.userId,
        capturedAt: context.now,
        receivedAt: context.now,
      })
      .returning(),
  );
  const correction = await readProgressEntry(context, written.id);
  await emit(context, progressCorrected, correction);
  return correction;
}
