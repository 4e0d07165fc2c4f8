import Big from 'big.js';
import type { Day } from './calendar';
import type { Numeric } from './decimal';
import { Refusal } from './refusal';
import { isOnRoll, type Employment } from './stints';
import { companyRate, termsOn, type DatedPayTerms } from './wages';

/** All the piece work on a BOQ item, against the progress logged on it. It warns and never blocks. */
export const exceedsMeasured = (item: {
  pieceQty: Numeric;
  installedQty: Numeric;
}): boolean => Big(item.pieceQty).gt(item.installedQty);

export function refuseUnlessOnPieceRate(
  worker: Employment & { terms: readonly DatedPayTerms[] },
  date: Day,
): void {
  if (!isOnRoll(worker, date)) {
    throw new Refusal('notOnRoll', { field: 'date', params: { date } });
  }
  if (!companyRate(termsOn(worker.terms, date), 'piece')) {
    throw new Refusal('notOnPieceRate', {
      field: 'workerId',
      params: { date },
    });
  }
}
