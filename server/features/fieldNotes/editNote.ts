import { isDeepStrictEqual } from 'node:util';
import type {
  EditableNoteField,
  FieldNote,
  fieldNoteApi,
} from '../../../core/contracts/fieldNotes';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { toPenalty } from '../../../core/domain/fieldNotes';
import { conflict, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { attachPhotos, detachPhotos } from '../photos';
import { lockNote } from './queries';
import { changeNote } from './timeline';

const FROZEN_BY_CHARGE: EditableNoteField[] = [
  'partyId',
  'penalty',
  'text',
  'photoIds',
];

export async function editNote(
  context: MemberContext,
  { id, ...given }: ParsedInputOf<typeof fieldNoteApi.update>,
): Promise<FieldNote> {
  const note = await lockNote(context, id);
  if (note.state === 'closed') {
    throw conflict(note, 'noteClosed');
  }
  const before = { ...note, photoIds: note.photos };
  const merged = { ...before, ...given };
  const penalty = toPenalty(merged.penalty, context.currency);
  const photoIds = merged.photoIds ?? [];
  const after = { ...merged, penalty, photoIds };
  const changedFields = (Object.keys(given) as EditableNoteField[]).filter(
    field => !isDeepStrictEqual(before[field], after[field]),
  );
  if (changedFields.length === 0) {
    return note;
  }
  const frozenField = changedFields.find(field =>
    FROZEN_BY_CHARGE.includes(field),
  );
  if (note.ledgerEntryId && frozenField) {
    throw new Refusal('noteCharged', { field: frozenField });
  }
  await attachPhotos(context, 'fieldNote', [{ id, photoIds }]);
  await detachPhotos(
    context,
    note.photos.filter(photo => !photoIds.includes(photo)),
  );
  return changeNote(
    context,
    note,
    {
      ...given,
      penalty,
      photos: photoIds,
      claim: changedFields.includes('partyId') ? null : note.claim,
    },
    {
      kind: 'edited',
      changedFields,
      text: changedFields.includes('text') ? note.text : null,
    },
  );
}
