import Big from 'big.js';
import { eq, isNull, not } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { payoutApi, RunPayment } from '../../../core/contracts/payouts';
import { totalOf } from '../../../core/domain/money';
import { feeFor, splitNet } from '../../../core/domain/payouts';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, lookUp, owned } from '../../shared/database/records';
import { digestOf } from '../../shared/digest';
import { readBeneficiaries } from '../beneficiaries';
import { readCompany } from '../companies';
import { parties } from '../parties';
import { payrollLines, payrollRuns } from '../payroll';
import type { NewPayout } from './addPayouts';
import { readLimits, type CheckedPayment } from './limits';
import { isStanding, payouts } from './tables';

type RunAndMethod = ParsedInputOf<typeof payoutApi.quoteRun>;

interface OpenLine extends CheckedPayment {
  name: string;
  setOff: string;
  isInFlight: boolean;
}

export interface Plan {
  projectId: string;
  payments: (NewPayout & OpenLine)[];
  nothingDue: OpenLine[];
  summary: RunPayment;
}

async function readOpenLines(
  context: MemberContext,
  runId: string,
  projectId: string,
): Promise<OpenLine[]> {
  const { tx, currency } = context;
  const lines = await tx
    .select({
      partyId: payrollLines.partyId,
      net: payrollLines.net,
      name: lookUp(parties.name, payrollLines.partyId),
    })
    .from(payrollLines)
    .where(
      owned(
        context,
        payrollLines,
        eq(payrollLines.runId, runId),
        not(payrollLines.isOffset),
        isNull(payrollLines.settledAt),
      ),
    )
    .orderBy(payrollLines.partyId);
  const sent = await tx
    .select({ partyId: payouts.partyId })
    .from(payouts)
    .where(
      owned(
        context,
        payouts,
        eq(payouts.payrollRunId, runId),
        isStanding(payouts),
      ),
    );
  const sentTo = new Set(sent.map(({ partyId }) => partyId));
  const limitOf = await readLimits(
    context,
    projectId,
    lines.map(({ partyId }) => partyId),
  );
  return lines.map(({ partyId, name, net }) => {
    const { available, payable, hasPayoutInFlight } = limitOf(partyId);
    // Another payout holds all of their balance. It may yet fail, so the line waits for it.
    const isHeldUp = hasPayoutInFlight && Big(payable).eq(0) && Big(net).gt(0);
    return {
      partyId,
      name,
      available,
      ...splitNet(net, payable, currency),
      isInFlight: sentTo.has(partyId) || isHeldUp,
    };
  });
}

export async function planPayment(
  context: MemberContext,
  { id, method }: RunAndMethod,
  hold?: 'hold',
): Promise<Plan> {
  const { projectId, state } = await findOwned(context, payrollRuns, id);
  if (state === 'draft') {
    throw new Refusal('runNotApproved');
  }
  const isByBank = method === 'bank';
  const { payoutFee, currency } = await readCompany(context);
  const lines = await readOpenLines(context, id, projectId);
  const ready = lines.filter(line => !line.isInFlight);
  const nothingDue = ready.filter(line => Big(line.amount).eq(0));
  const due = ready.filter(line => Big(line.amount).gt(0));
  const accounts = await readBeneficiaries(
    context,
    isByBank ? due.map(line => line.partyId) : [],
    hold,
  );
  const isLeftOut = ({ partyId }: OpenLine): boolean =>
    isByBank && !accounts.has(partyId);
  const payments = due
    .filter(line => !isLeftOut(line))
    .map(line => ({
      id: newId(),
      fee: feeFor(line.amount, isByBank ? payoutFee : null, currency),
      sealedAccount: accounts.get(line.partyId)?.sealedAccount,
      ...line,
    }));
  const amount = totalOf(
    payments.map(payment => payment.amount),
    currency,
  );
  const fee = totalOf(
    payments.map(payment => payment.fee),
    currency,
  );
  const terms = payments.map(each => [
    each.partyId,
    each.amount,
    each.fee,
    each.sealedAccount,
  ]);
  return {
    projectId,
    payments,
    nothingDue,
    summary: {
      id,
      state,
      payoutCount: payments.length,
      amount,
      fee,
      total: totalOf([amount, fee], currency),
      setOff: totalOf(
        [...payments, ...nothingDue].map(line => line.setOff),
        currency,
      ),
      nothingDueCount: nothingDue.length,
      withoutBankDetails: due
        .filter(isLeftOut)
        .map(({ partyId, name }) => ({ id: partyId, name })),
      inFlightCount: lines.length - ready.length,
      fingerprint: digestOf(
        context.services,
        'run payment',
        id,
        method,
        JSON.stringify(terms),
      ),
    },
  };
}
