import Big from 'big.js';
import {
  ADMIN_APPROVAL,
  TWO_PERSON_APPROVAL,
  type ApprovalWorkflow,
} from './approval';
import type { Decimal } from './decimal';

interface Opening {
  owed: Decimal;
  retentionHeld: Decimal;
  advance: Decimal;
  recoveryPct: Decimal | null;
}

/** Work done before the ledger began and not yet paid for. Retention is the part of it that is held back. */
export const unpaidWorkOf = ({ owed, retentionHeld }: Opening): Big =>
  Big(owed).plus(retentionHeld);

/** Whatever could later be paid out needs two people. */
export const openingWorkflowOf = (opening: Opening): ApprovalWorkflow =>
  unpaidWorkOf(opening).gt(0) ? TWO_PERSON_APPROVAL : ADMIN_APPROVAL;

/** The balance that it starts the party at. An advance recovered by instalments is not due yet. */
export const openingEffectOf = ({
  owed,
  advance,
  recoveryPct,
}: Opening): Decimal =>
  Big(owed)
    .minus(recoveryPct ? 0 : advance)
    .toFixed();
