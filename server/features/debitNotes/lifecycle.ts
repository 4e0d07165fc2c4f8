import type {
  DebitNote,
  debitNoteApi,
} from '../../../core/contracts/debitNotes';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { ADMIN_APPROVAL } from '../../../core/domain/approval';
import { exactMoney, toMoney, totalOf } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import {
  deleteOwned,
  findOwned,
  one,
  updateOwned,
} from '../../shared/database/records';
import { withdrawAlert } from '../alerts';
import {
  afterEdit,
  afterOffset,
  asNewDraft,
  lockAndRead,
  readAndAlert,
  refuseIfDecided,
  type ApprovalSubject,
} from '../approvals';
import { postEntries, type Offset } from '../ledger';
import { readDebitNote } from './queries';
import { debitNotes, type DebitNoteRow } from './tables';

export const debitNoteApproval: ApprovalSubject<DebitNote & DebitNoteRow> = {
  table: debitNotes,
  workflowOf: () => ADMIN_APPROVAL,
  read: readDebitNote,
  alertKinds: { approve: 'debitNoteToApprove' },
  alertParamsOf: ({ partyId, amount }) => ({ partyId, amount }),
  async onApprove(context, { id, projectId, partyId, amount, reason }) {
    const [entry] = await postEntries(context, [
      {
        kind: 'debitNote',
        source: 'debitNote',
        refId: id,
        projectId,
        partyId,
        amount,
        reason,
      },
    ]);
    await updateOwned(context, debitNotes, id, { ledgerEntryId: entry?.id });
    return 'posted';
  },
};

/** Nothing is posted until an admin approves. */
export async function draftDebitNote(
  context: MemberContext,
  {
    projectId,
    partyId,
    amount,
    reason,
  }: ParsedInputOf<typeof debitNoteApi.create>,
): Promise<DebitNote> {
  const { id } = await one(
    context.tx
      .insert(debitNotes)
      .values({
        projectId,
        partyId,
        reason,
        amount: exactMoney(amount, context.currency),
        offsetAmount: toMoney('0', context.currency),
        ...asNewDraft(context),
      })
      .returning(),
  );
  return readAndAlert(context, debitNoteApproval, id);
}

export async function editDebitNote(
  context: MemberContext,
  { id, amount, ...changes }: ParsedInputOf<typeof debitNoteApi.update>,
): Promise<DebitNote> {
  const note = await lockAndRead(context, debitNoteApproval, id);
  await updateOwned(context, debitNotes, id, {
    ...afterEdit(context, note),
    ...changes,
    amount: amount && exactMoney(amount, context.currency),
  });
  return readAndAlert(context, debitNoteApproval, id);
}

export async function deleteDebitNote(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  refuseIfDecided(await lockAndRead(context, debitNoteApproval, id));
  await deleteOwned(context, debitNotes, id);
  await withdrawAlert(context, 'debitNoteToApprove', id);
}

export async function recordOffset(
  context: MemberContext,
  offset: Offset,
): Promise<void> {
  if (offset.source !== 'debitNote') {
    return;
  }
  const note = await findOwned(context, debitNotes, offset.refId, 'lock');
  await updateOwned(context, debitNotes, note.id, {
    ...afterOffset(context, note, offset),
    offsetAmount: totalOf([note.offsetAmount, offset.amount], context.currency),
  });
}
