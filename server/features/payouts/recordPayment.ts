import { eq } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Payout, payoutApi } from '../../../core/contracts/payouts';
import { toMoney } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { verifyPinOrDevice } from '../accounts';
import { lockLedger } from '../ledger';
import { addPayouts } from './addPayouts';
import { checkPayment } from './limits';
import { readPayout } from './queries';
import { isStanding, payouts } from './tables';

export async function recordPayment(
  context: MemberContext,
  input: ParsedInputOf<typeof payoutApi.record>,
): Promise<Payout> {
  const { projectId, partyId, amount, method, providerRef } = input;
  await verifyPinOrDevice(context, input);
  await lockLedger(context);
  const isSamePayment = owned(
    context,
    payouts,
    isStanding(payouts),
    eq(payouts.partyId, partyId),
    eq(payouts.projectId, projectId),
    eq(payouts.providerRef, providerRef),
    eq(payouts.amount, amount),
  );
  if (await context.tx.$count(payouts, isSamePayment)) {
    throw new Refusal('paymentRecordedBefore', { field: 'providerRef' });
  }
  const payment = await checkPayment(context, input);
  const id = newId();
  await addPayouts(context, { projectId, method, providerRef }, [
    { ...payment, id, fee: toMoney('0', context.currency) },
  ]);
  return readPayout(context, id);
}
