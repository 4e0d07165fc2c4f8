import { v7 as newId } from 'uuid';
import type { Decimal } from '../../../core/domain/decimal';
import {
  applyOldestFirst,
  type PayoutMethod,
} from '../../../core/domain/payouts';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { enqueue } from '../../shared/jobs';
import { openAccount } from '../beneficiaries';
import type { CheckedPayment } from './limits';
import { postPaid } from './postPaid';
import { newPayoutReference } from './references';
import { sendPayouts } from './sendPayouts';
import { payouts } from './tables';
import { readUnpaidEntries } from './unpaidEntries';

interface Occasion {
  projectId: string;
  method: PayoutMethod;
  /** The number of the voucher or cheque. */
  providerRef?: string | null;
  payrollRunId?: string;
}

export interface NewPayout extends CheckedPayment {
  id: string;
  fee: Decimal;
  sealedAccount?: string;
  quoteId?: string;
}

/** One payout to a party, checked under the ledger's lock. By bank they start pending; cash and cheques are paid at once. */
export async function addPayouts(
  context: MemberContext,
  { providerRef, ...occasion }: Occasion,
  payments: readonly NewPayout[],
): Promise<void> {
  const { companyId, currency, now, userId } = context;
  const { link } = context.services.ports.payoutRail;
  const unpaid = await readUnpaidEntries(
    context,
    occasion.projectId,
    payments.map(({ partyId }) => partyId),
  );
  const rows = payments.map(
    ({ id, partyId, amount, fee, available, sealedAccount, quoteId }) => ({
      ...occasion,
      id,
      partyId,
      amount,
      fee,
      sealedAccount,
      quoteId,
      state: 'pending' as const,
      reference: newPayoutReference(),
      settles: applyOldestFirst(
        amount,
        unpaid.get(partyId) ?? [],
        available,
        currency,
      ),
      isLinked: Boolean(
        sealedAccount &&
        link?.isInReach(openAccount(context, partyId, sealedAccount)),
      ),
      createdBy: userId,
      createdAt: now,
    }),
  );
  if (occasion.method === 'bank') {
    await insertMany(context, payouts, rows);
    if (rows.some(row => row.isLinked)) {
      await enqueue(context, sendPayouts, { companyId });
    }
    return;
  }
  const paid = rows.map(row => ({
    ...row,
    state: 'paid' as const,
    providerRef,
    ledgerEntryId: newId(),
    settledBy: userId,
    settledAt: now,
  }));
  await insertMany(context, payouts, paid);
  await postPaid(context, paid);
}
