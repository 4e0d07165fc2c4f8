import Big from 'big.js';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { payoutApi, RunPayment } from '../../../core/contracts/payouts';
import { planSetOff } from '../../../core/domain/payouts';
import { conflict } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { verifyPinOrDevice } from '../accounts';
import { postWithRecoveries, readOpenAdvances } from '../advances';
import { payrollRuns } from '../payroll';
import { addPayouts } from './addPayouts';
import { lockSoundLedger } from './lockSoundLedger';
import { planPayment, type Plan } from './planRunPayment';
import { markLinesSettled } from './postPaid';

async function recoverSetOffs(
  context: MemberContext,
  { projectId, payments, nothingDue, summary }: Plan,
): Promise<void> {
  const lines = [...payments, ...nothingDue].filter(line =>
    Big(line.setOff).gt(0),
  );
  const advances = await readOpenAdvances(
    context,
    projectId,
    lines.map(line => line.partyId),
  );
  await postWithRecoveries(
    context,
    [],
    lines.map(line => ({
      projectId,
      partyId: line.partyId,
      source: 'payrollRun',
      refId: summary.id,
      plan: planSetOff(
        advances.get(line.partyId) ?? [],
        line,
        context.currency,
      ),
    })),
  );
}

export const quoteRun = async (
  context: MemberContext,
  input: ParsedInputOf<typeof payoutApi.quoteRun>,
): Promise<RunPayment> => (await planPayment(context, input)).summary;

export async function payRun(
  context: MemberContext,
  input: ParsedInputOf<typeof payoutApi.payRun>,
): Promise<RunPayment> {
  const { id, method, providerRef } = input;
  await verifyPinOrDevice(context, input);
  await lockSoundLedger(context);
  const plan = await planPayment(context, input, 'hold');
  const { projectId, payments, nothingDue, summary } = plan;
  if (payments.length + nothingDue.length === 0) {
    throw conflict(summary, 'nobodyToPay');
  }
  if (summary.fingerprint !== input.fingerprint) {
    throw conflict(summary, 'runPaymentChanged');
  }
  await recoverSetOffs(context, plan);
  await addPayouts(
    context,
    { projectId, method, providerRef, payrollRunId: id },
    payments,
  );
  await markLinesSettled(context, id, nothingDue, context.now);
  const { state } = await findOwned(context, payrollRuns, id);
  return { ...summary, state };
}
