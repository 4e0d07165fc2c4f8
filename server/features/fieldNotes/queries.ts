import {
  and,
  eq,
  exists,
  getTableColumns,
  ne,
  or,
  type SQL,
} from 'drizzle-orm';
import type {
  FieldNote,
  fieldNoteApi,
} from '../../../core/contracts/fieldNotes';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  containsText,
  eqIfGiven,
  findOwned,
  lookUp,
  one,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { fieldNotes } from './tables';

const withNames = {
  ...getTableColumns(fieldNotes),
  partyName: lookUp(parties.name, fieldNotes.partyId),
  createdByName: lookUp(users.name, fieldNotes.createdBy),
};

const visible = (
  context: MemberContext,
  ...conditions: (SQL | undefined)[]
): SQL | undefined =>
  owned(
    context,
    fieldNotes,
    visibleParty(context, fieldNotes.partyId),
    ...conditions,
  );

export const readNotes = (
  context: MemberContext,
  ids: string[],
): Promise<FieldNote[]> =>
  context.tx
    .select(withNames)
    .from(fieldNotes)
    .where(visible(context, amongIds(fieldNotes.id, ids)));

export const readNote = (
  context: MemberContext,
  id: string,
): Promise<FieldNote> => one(readNotes(context, [id]));

export async function lockNote(
  context: MemberContext,
  id: string,
): Promise<FieldNote> {
  await findOwned(context, fieldNotes, id, 'lock');
  return readNote(context, id);
}

const mentions = ({ tx }: MemberContext, word: string): SQL | undefined =>
  or(
    containsText(word, fieldNotes.text),
    exists(
      tx
        .select({ id: parties.id })
        .from(parties)
        .where(
          and(
            eq(parties.id, fieldNotes.partyId),
            containsText(word, parties.name),
          ),
        ),
    ),
  );

export const listNotes = (
  context: MemberContext,
  {
    projectId,
    partyId,
    type,
    state,
    withoutClosed,
    search,
    ...page
  }: ParsedInputOf<typeof fieldNoteApi.list>,
): Promise<Page<FieldNote>> =>
  readPage(context.tx.select(withNames).from(fieldNotes), {
    where: visible(
      context,
      eqIfGiven(fieldNotes.projectId, projectId),
      eqIfGiven(fieldNotes.partyId, partyId),
      eqIfGiven(fieldNotes.type, type),
      eqIfGiven(fieldNotes.state, state),
      withoutClosed ? ne(fieldNotes.state, 'closed') : undefined,
      ...(search?.match(/\S+/g) ?? []).map(word => mentions(context, word)),
    ),
    by: { capturedAt: fieldNotes.capturedAt, id: fieldNotes.id },
    isDescending: true,
    page,
  });
