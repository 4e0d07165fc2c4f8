import { sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { CompanyContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { owned } from '../../shared/database/records';
import type { BankAnswer } from '../../shared/ports/payoutRail';
import { lockLedger } from '../ledger';
import { postPaid } from './postPaid';
import { isInFlight, payouts, type PayoutRow } from './tables';

/** The only way out of flight. An answer for a payout that has already settled changes nothing. */
export async function applyAnswers(
  context: CompanyContext & { userId?: string },
  answers: readonly BankAnswer[],
): Promise<PayoutRow[]> {
  await lockLedger(context);
  const byReference = new Map(
    answers.map(answer => [answer.reference, answer]),
  );
  const open = await context.tx
    .select()
    .from(payouts)
    .where(
      owned(
        context,
        payouts,
        isInFlight(payouts),
        sql`${payouts.reference} = any(${sql.param([...byReference.keys()])})`,
      ),
    );
  const settled = open.flatMap(payout => {
    const answer = byReference.get(payout.reference);
    return answer
      ? {
          ...payout,
          state: answer.outcome,
          providerRef: answer.providerRef || null,
          failureReason: (answer.outcome === 'failed' && answer.reason) || null,
          ledgerEntryId: answer.outcome === 'paid' ? newId() : null,
        }
      : [];
  });
  const { id, state, providerRef, failureReason, ledgerEntryId } = payouts;
  await context.tx.execute(sql`
    update ${payouts} set
      state = given.state,
      provider_ref = given."providerRef",
      ledger_entry_id = given."ledgerEntryId",
      settled_by = ${context.userId ?? null},
      settled_at = ${context.now},
      failure_reason = case when not is_erased then given."failureReason" end,
      sealed_account = case when not is_erased then sealed_account end
    from ${givenRows({ id, state, providerRef, failureReason, ledgerEntryId }, settled)}
    where ${owned(context, payouts, sql`${id} = given.id`)}`);
  await postPaid(
    context,
    settled.flatMap(payout =>
      payout.ledgerEntryId
        ? { ...payout, ledgerEntryId: payout.ledgerEntryId }
        : [],
    ),
  );
  return settled;
}
