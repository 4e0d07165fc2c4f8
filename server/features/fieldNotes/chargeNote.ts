import { v7 as newId } from 'uuid';
import type {
  FieldNote,
  fieldNoteApi,
} from '../../../core/contracts/fieldNotes';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { isChargeable, toPenalty } from '../../../core/domain/fieldNotes';
import { totalOf } from '../../../core/domain/money';
import { conflict, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { lockLedger, postEntries, type Offset } from '../ledger';
import { lockNote } from './queries';
import { changeNote } from './timeline';

/** The app sends the party and amount that the user confirmed, so an edit meanwhile can't change the charge. */
export async function chargeNote(
  context: MemberContext,
  { id, ...confirmed }: ParsedInputOf<typeof fieldNoteApi.charge>,
): Promise<FieldNote> {
  await lockLedger(context);
  const note = await lockNote(context, id);
  if (!isChargeable(note)) {
    throw conflict(note, note.ledgerEntryId ? 'noteCharged' : 'noteClosed');
  }
  const partyId = confirmed.partyId ?? note.partyId;
  const penalty = toPenalty(
    confirmed.penalty ?? note.penalty,
    context.currency,
  );
  if (!partyId) {
    throw new Refusal('noteNeedsParty', { field: 'partyId' });
  }
  if (!penalty) {
    throw new Refusal('noteNeedsPenalty', { field: 'penalty' });
  }
  const ledgerEntryId = newId();
  await postEntries(context, [
    {
      id: ledgerEntryId,
      projectId: note.projectId,
      partyId,
      kind: 'penalty',
      amount: penalty,
      source: 'fieldNote',
      refId: id,
      reason: note.text,
    },
  ]);
  return changeNote(
    context,
    note,
    {
      partyId,
      penalty,
      ledgerEntryId,
      claim: partyId === note.partyId ? note.claim : null,
    },
    { kind: 'charged', amount: penalty },
  );
}

export async function showOffsetOnNote(
  context: MemberContext,
  { source, refId, amount, reason }: Offset,
): Promise<void> {
  if (source !== 'fieldNote') {
    return;
  }
  const note = await lockNote(context, refId);
  const { offsetAmount, claim } = note;
  await changeNote(
    context,
    note,
    {
      offsetAmount: totalOf([offsetAmount, amount], context.currency),
      claim: claim === 'disputed' ? null : claim,
    },
    { kind: 'offset', amount, text: reason },
  );
}
