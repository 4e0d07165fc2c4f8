import Big from 'big.js';
import type { Decimal } from '../../../core/domain/decimal';
import type { NewEntry } from '../ledger';

/** Posts a change in how much of an advance is due: an instalment above zero, a deferral below. */
export const timingEntry = (
  {
    projectId,
    partyId,
    source,
    refId,
  }: Pick<NewEntry, 'projectId' | 'partyId' | 'source' | 'refId'>,
  fallsDue: Decimal,
): NewEntry => ({
  projectId,
  partyId,
  source,
  refId,
  kind: 'advance',
  purpose: Big(fallsDue).lt(0) ? 'deferral' : 'instalment',
  amount: fallsDue,
});
