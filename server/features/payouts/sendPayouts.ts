import { and, eq } from 'drizzle-orm';
import { ADMINS } from '../../../core/domain/roles';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { inCompany, inTransaction } from '../../shared/database/tenancy';
import { enqueue, type Job } from '../../shared/jobs';
import type { BankAnswer, PaymentOrder } from '../../shared/ports/payoutRail';
import { raiseAlert } from '../alerts';
import { lockLedger } from '../ledger';
import { applyAnswers } from './applyAnswers';
import { readPaymentOrder } from './paymentOrder';
import { isInFlight, payouts } from './tables';

const PATIENCE_MS = 20_000;

const isLinked = eq(payouts.isLinked, true);

async function startSending(context: CompanyContext): Promise<PaymentOrder> {
  await lockLedger(context);
  await context.tx
    .update(payouts)
    .set({ state: 'processing', sentAt: context.now })
    .where(owned(context, payouts, isLinked, eq(payouts.state, 'pending')));
  return readPaymentOrder(context, isLinked);
}

async function takeAnswers(
  context: CompanyContext,
  answers: BankAnswer[],
): Promise<void> {
  const settled = await applyAnswers(context, answers);
  await raiseAlert(
    context,
    settled
      .filter(({ state }) => state === 'failed')
      .map(({ id, projectId, partyId, amount }) => ({
        kind: 'payoutFailed',
        refId: id,
        projectId,
        to: { roles: ADMINS },
        params: { partyId, amount },
      })),
  );
}

/** `processing` is committed before the bank hears of a payout, so nothing that it may have paid can be cancelled. */
export const sendPayouts: Job<{ companyId: string }> = {
  name: 'sendPayouts',
  async run(services, { companyId }) {
    const { link } = services.ports.payoutRail;
    const order = link && (await inCompany(services, companyId, startSending));
    if (!link || !order?.transfers.length) {
      return;
    }
    const answers = await link
      .send(order, AbortSignal.timeout(PATIENCE_MS))
      .catch((err: Error) => {
        services.log.warn({ err }, 'The bank did not answer');
        return [];
      });
    await inCompany(services, companyId, context =>
      takeAnswers(context, answers),
    );
  },
};

/** Picks up what the bank left unanswered, and what a server was sending when it died. */
export const chasePayouts: Job<unknown> = {
  name: 'chasePayouts',
  schedule: '* * * * *',
  run: services =>
    inTransaction(services, async context => {
      const waiting = await context.tx
        .selectDistinct({ companyId: payouts.companyId })
        .from(payouts)
        .where(and(isLinked, isInFlight(payouts)));
      for (const company of waiting) {
        await enqueue(context, sendPayouts, company, {
          key: `sendPayouts ${company.companyId}`,
        });
      }
    }),
};
