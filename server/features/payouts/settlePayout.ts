import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Payout, payoutApi } from '../../../core/contracts/payouts';
import { PAYOUT_WORKFLOW } from '../../../core/domain/payouts';
import { Refusal } from '../../../core/domain/refusal';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { updateOwned } from '../../shared/database/records';
import { verifyPinOrDevice } from '../accounts';
import { lockLedger } from '../ledger';
import { applyAnswers } from './applyAnswers';
import { readPayout } from './queries';
import { payouts } from './tables';

async function lockFor(
  context: MemberContext,
  id: string,
  action: keyof typeof PAYOUT_WORKFLOW,
): Promise<Payout> {
  await lockLedger(context);
  const payout = await readPayout(context, id);
  nextState(PAYOUT_WORKFLOW, payout, action, context.role);
  return payout;
}

export async function settlePayout(
  context: MemberContext,
  {
    id,
    outcome,
    providerRef,
    reason,
    ...confirmation
  }: ParsedInputOf<typeof payoutApi.settle>,
): Promise<Payout> {
  await verifyPinOrDevice(context, confirmation);
  const { reference, isLinked } = await lockFor(context, id, outcome);
  // The bank may be paying it this moment. Freeing the amount would let it go out again.
  if (
    outcome === 'failed' &&
    isLinked &&
    context.services.ports.payoutRail.link
  ) {
    throw new Refusal('onlyBankCanFail');
  }
  await applyAnswers(context, [{ reference, outcome, providerRef, reason }]);
  return readPayout(context, id);
}

export async function cancelPayout(
  context: MemberContext,
  { id }: { id: string },
): Promise<Payout> {
  const { reference } = await lockFor(context, id, 'cancel');
  await applyAnswers(context, [{ reference, outcome: 'failed' }]);
  await updateOwned(context, payouts, id, { isCancelled: true });
  return readPayout(context, id);
}
