import { eq, lt, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  Payout,
  payoutApi,
  PayoutQuote,
} from '../../../core/contracts/payouts';
import { maskAccount } from '../../../core/domain/bankAccount';
import { totalOf } from '../../../core/domain/money';
import { feeFor, QUOTE_MINUTES } from '../../../core/domain/payouts';
import { conflict, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, one, owned } from '../../shared/database/records';
import { inTransaction } from '../../shared/database/tenancy';
import type { Job } from '../../shared/jobs';
import { verifyPinOrDevice } from '../accounts';
import { openAccount, readBeneficiaries } from '../beneficiaries';
import { readCompany } from '../companies';
import { addPayouts } from './addPayouts';
import { checkPayment } from './limits';
import { lockSoundLedger } from './lockSoundLedger';
import { readPayout } from './queries';
import { payoutQuotes, payouts } from './tables';

export async function quotePayout(
  context: MemberContext,
  input: ParsedInputOf<typeof payoutApi.quote>,
): Promise<PayoutQuote> {
  const { partyId, amount } = await checkPayment(context, input);
  const beneficiary = (await readBeneficiaries(context, [partyId])).get(
    partyId,
  );
  if (!beneficiary) {
    throw new Refusal('noBankDetails');
  }
  const { payoutFee, currency } = await readCompany(context);
  const quote = await one(
    context.tx
      .insert(payoutQuotes)
      .values({
        ...input,
        amount,
        fee: feeFor(amount, payoutFee, currency),
        beneficiaryId: beneficiary.id,
        expiresAt: new Date(
          Date.parse(context.now) + QUOTE_MINUTES * 60_000,
        ).toISOString(),
      })
      .returning(),
  );
  return {
    ...quote,
    total: totalOf([amount, quote.fee], currency),
    beneficiary: maskAccount(
      openAccount(context, partyId, beneficiary.sealedAccount),
    ),
  };
}

export async function confirmQuote(
  context: MemberContext,
  { quoteId, ...confirmation }: ParsedInputOf<typeof payoutApi.confirm>,
): Promise<Payout> {
  await verifyPinOrDevice(context, confirmation);
  await lockSoundLedger(context);
  const [made] = await context.tx
    .select({ id: payouts.id })
    .from(payouts)
    .where(owned(context, payouts, eq(payouts.quoteId, quoteId)));
  if (made) {
    throw conflict(await readPayout(context, made.id), 'quoteUsed');
  }
  const quote = await findOwned(context, payoutQuotes, quoteId);
  const { projectId, partyId, fee } = quote;
  if (quote.expiresAt <= context.now) {
    throw new Refusal('quoteExpired');
  }
  const beneficiary = (await readBeneficiaries(context, [partyId], 'hold')).get(
    partyId,
  );
  if (beneficiary?.id !== quote.beneficiaryId) {
    throw new Refusal('quoteVoid');
  }
  const { sealedAccount } = beneficiary;
  const payment = await checkPayment(context, quote);
  const id = newId();
  await addPayouts(context, { projectId, method: 'bank' }, [
    { ...payment, id, fee, quoteId, sealedAccount },
  ]);
  return readPayout(context, id);
}

export const dropOldQuotes: Job<unknown> = {
  name: 'dropOldQuotes',
  schedule: '41 2 * * *',
  run: services =>
    inTransaction(services, async ({ tx }) => {
      await tx
        .delete(payoutQuotes)
        .where(lt(payoutQuotes.expiresAt, sql`now() - interval '7 days'`));
    }),
};
