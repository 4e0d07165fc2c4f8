import { eq, type SQL } from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import type { PaymentOrder } from '../../shared/ports/payoutRail';
import { openAccount, readPayingAccount } from '../beneficiaries';
import { readCompany } from '../companies';
import { payouts } from './tables';

/** What the bank is asked to pay. Only a payout that is processing is ever in it. */
export async function readPaymentOrder(
  context: CompanyContext,
  which: SQL,
): Promise<PaymentOrder> {
  const rows = await context.tx
    .select()
    .from(payouts)
    .where(owned(context, payouts, eq(payouts.state, 'processing'), which))
    .orderBy(payouts.id);
  return {
    companyName: (await readCompany(context)).name,
    payingAccount: await readPayingAccount(context),
    currency: context.currency,
    transfers: rows.map(({ reference, amount, partyId, sealedAccount }) => ({
      reference,
      amount,
      beneficiary: openAccount(context, partyId, sealedAccount ?? ''),
    })),
  };
}
