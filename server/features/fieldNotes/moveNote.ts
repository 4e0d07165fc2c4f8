import type {
  FieldNote,
  fieldNoteApi,
} from '../../../core/contracts/fieldNotes';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import {
  closingOutcome,
  NOTE_WORKFLOW,
  UNRESOLVED_STATES,
  type NoteClaim,
} from '../../../core/domain/fieldNotes';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { lockNote } from './queries';
import { changeNote } from './timeline';

type RemarkHandler = (
  context: MemberContext,
  input: ParsedInputOf<typeof fieldNoteApi.resolve>,
) => Promise<FieldNote>;

export async function assignNote(
  context: MemberContext,
  { id, text, photoIds, ...given }: ParsedInputOf<typeof fieldNoteApi.assign>,
): Promise<FieldNote> {
  const note = await lockNote(context, id);
  const state = nextState(NOTE_WORKFLOW, note, 'assign', context.role);
  const partyId = given.partyId ?? note.partyId;
  const { dueDate = note.dueDate } = given;
  if (!partyId) {
    throw new Refusal('noteNeedsParty', { field: 'partyId' });
  }
  if (note.ledgerEntryId && partyId !== note.partyId) {
    throw new Refusal('noteCharged', { field: 'partyId' });
  }
  const isRepeat =
    state === note.state &&
    partyId === note.partyId &&
    dueDate === note.dueDate &&
    !note.claim;
  if (isRepeat && !text && !photoIds?.length) {
    throw conflict(note, 'alreadyAssigned');
  }
  return changeNote(
    context,
    note,
    { state, partyId, dueDate, claim: null },
    { kind: 'assigned', text, photoIds },
  );
}

export const resolveNote: RemarkHandler = async (
  context,
  { id, ...remark },
) => {
  const note = await lockNote(context, id);
  const state = nextState(NOTE_WORKFLOW, note, 'resolve', context.role);
  return changeNote(
    context,
    note,
    { state, claim: null, resolvedAt: context.now },
    { kind: 'resolved', ...remark },
  );
};

export const reopenNote: RemarkHandler = async (context, { id, ...remark }) => {
  const note = await lockNote(context, id);
  const state = nextState(NOTE_WORKFLOW, note, 'reopen', context.role);
  return changeNote(
    context,
    note,
    { state, claim: null, resolvedAt: null },
    { kind: 'reopened', ...remark },
  );
};

export async function closeNote(
  context: MemberContext,
  { id, ...chosen }: ParsedInputOf<typeof fieldNoteApi.close>,
): Promise<FieldNote> {
  const note = await lockNote(context, id);
  const state = nextState(NOTE_WORKFLOW, note, 'close', context.role);
  const outcome = closingOutcome(note, chosen);
  const resolvedAt =
    note.resolvedAt ?? (outcome === 'fixed' ? context.now : null);
  return changeNote(
    context,
    note,
    { state, outcome, resolvedAt, claim: null },
    { kind: 'closed', text: chosen.reason },
  );
}

/** Answers never move a note on: only the firm does that. */
export const answerNote =
  (claim?: NoteClaim): RemarkHandler =>
  async (context, { id, ...remark }) => {
    const note = await lockNote(context, id);
    if (claim === 'fixReported' && !UNRESOLVED_STATES.includes(note.state)) {
      throw conflict(note);
    }
    return changeNote(
      context,
      note,
      { claim },
      { kind: claim ?? 'replied', ...remark },
    );
  };
