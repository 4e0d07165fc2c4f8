import { eq, getTableColumns } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type {
  FieldNote,
  fieldNoteApi,
  NoteEvent,
} from '../../../core/contracts/fieldNotes';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  lookUp,
  owned,
  updateOwned,
  visibleParty,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { attachPhotos } from '../photos';
import { alertOfChange } from './noteAlerts';
import { readNote } from './queries';
import { fieldNotes, noteEvents, type NoteRow } from './tables';

type Happening = Pick<
  typeof noteEvents.$inferInsert,
  'kind' | 'text' | 'amount' | 'changedFields'
> & {
  photoIds?: string[] | null;
};

/** Every change to a note comes through here, so its timeline misses none. */
export async function changeNote(
  context: MemberContext,
  before: FieldNote,
  changes: Partial<NoteRow>,
  { photoIds, ...event }: Happening,
): Promise<FieldNote> {
  const noteId = before.id;
  const { partyId } = await updateOwned(context, fieldNotes, noteId, changes);
  const id = newId();
  await context.tx.insert(noteEvents).values({
    ...event,
    id,
    noteId,
    partyId,
    photos: photoIds ?? [],
    createdBy: context.userId,
    createdAt: context.now,
  });
  await attachPhotos(context, 'noteEvent', [{ id, photoIds }]);
  const note = await readNote(context, noteId);
  await alertOfChange(context, before, note, event.kind);
  return note;
}

export async function listEvents(
  context: MemberContext,
  { id, ...page }: ParsedInputOf<typeof fieldNoteApi.events>,
): Promise<Page<NoteEvent>> {
  await readNote(context, id);
  const withNames = {
    ...getTableColumns(noteEvents),
    partyName: lookUp(parties.name, noteEvents.partyId),
    createdByName: lookUp(users.name, noteEvents.createdBy),
  };
  return readPage(context.tx.select(withNames).from(noteEvents), {
    where: owned(
      context,
      noteEvents,
      eq(noteEvents.noteId, id),
      visibleParty(context, noteEvents.partyId),
    ),
    by: { id: noteEvents.id },
    page,
  });
}
