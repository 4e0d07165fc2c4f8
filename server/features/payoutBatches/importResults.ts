import { eq } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  BankResult,
  payoutBatchApi,
} from '../../../core/contracts/payoutBatches';
import type {
  SheetImported,
  SheetPreview,
} from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, lookUp, owned } from '../../shared/database/records';
import type { BankAnswer } from '../../shared/ports/payoutRail';
import { previewStore } from '../../shared/sheets/previews';
import { verifyPinOrDevice } from '../accounts';
import { lockLedger } from '../ledger';
import { parties } from '../parties';
import { applyAnswers, payoutBatches, payouts } from '../payouts';
import { readResults, type BatchedPayout } from './readResults';

export const previews = previewStore<BankAnswer>('payoutResults');

function readBatched(
  context: MemberContext,
  batchId: string,
): Promise<BatchedPayout[]> {
  const { reference, state, amount, partyId } = payouts;
  return context.tx
    .select({
      reference,
      state,
      amount,
      partyId,
      partyName: lookUp(parties.name, partyId),
    })
    .from(payouts)
    .where(owned(context, payouts, eq(payouts.batchId, batchId)));
}

export async function previewResults(
  context: MemberContext,
  {
    batchId,
    file,
    options,
  }: ParsedInputOf<typeof payoutBatchApi.previewResults>,
): Promise<SheetPreview<BankResult>> {
  await findOwned(context, payoutBatches, batchId);
  const bytes = await file.bytes();
  const { results, ...reading } = await readResults(
    bytes,
    await readBatched(context, batchId),
    context.currency,
    options,
  );
  const preview = await previews.save(context, {
    ...reading,
    targetId: batchId,
    bytes,
    items: results.map(({ reference, outcome, providerRef, reason }) => ({
      reference,
      outcome,
      providerRef,
      reason,
    })),
  });
  return { ...preview, items: results.slice(0, preview.items.length) };
}

export async function commitResults(
  context: MemberContext,
  input: ParsedInputOf<typeof payoutBatchApi.commitResults>,
): Promise<SheetImported> {
  await verifyPinOrDevice(context, input);
  await lockLedger(context);
  // The same sheet may come again without a question, since a payout settles once.
  return previews.commit(
    context,
    { ...input, confirmDuplicate: true },
    async (_batchId, answers) => {
      const settled = await applyAnswers(context, answers);
      if (settled.length < answers.length) {
        throw new Refusal('resultsStale');
      }
    },
  );
}
