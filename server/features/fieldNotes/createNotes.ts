import { v7 as newId } from 'uuid';
import type {
  FieldNote,
  fieldNoteApi,
} from '../../../core/contracts/fieldNotes';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { settleCaptureTime } from '../../../core/domain/calendar';
import { toPenalty } from '../../../core/domain/fieldNotes';
import type { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  orRefusal,
  withoutRefusals,
  withRecords,
  type Captured,
} from '../../shared/http/queuedRoute';
import { attachPhotos } from '../photos';
import { alertResponsible } from './noteAlerts';
import { readNotes } from './queries';
import { fieldNotes } from './tables';

type NoteInput = ParsedInputOf<typeof fieldNoteApi.create>;
type NewRow = typeof fieldNotes.$inferInsert & { id: string };

function toRow(
  { now, userId, currency }: MemberContext,
  id: string,
  input: NoteInput,
): NewRow {
  // Some devices report 0,0 when they have no fix.
  const hasPlace = Boolean(input.lat || input.lng);
  return {
    ...input,
    ...settleCaptureTime(input.capturedAt, now),
    ...(!hasPlace && { lat: null, lng: null }),
    id,
    photos: input.photoIds ?? [],
    penalty: toPenalty(input.penalty, currency),
    receivedAt: now,
    createdBy: userId,
  };
}

async function store(context: MemberContext, rows: NewRow[]): Promise<void> {
  await insertMany(context, fieldNotes, rows);
  await alertResponsible(context, rows);
  await attachPhotos(
    context,
    'fieldNote',
    rows.map(({ id, photos }) => ({ id, photoIds: photos })),
  );
}

/** A closed project takes notes too: defects surface after handover. */
export async function createNotes(
  context: MemberContext,
  items: Captured<typeof fieldNoteApi.create>[],
): Promise<(FieldNote | Refusal)[]> {
  const outcomes = items.map(({ id, input }) =>
    orRefusal(() => toRow(context, id, input)),
  );
  await store(context, withoutRefusals(outcomes));
  return withRecords(outcomes, ids => readNotes(context, ids));
}

/** For a fault that another slice finds. It answers the note's id. */
export async function openFieldNote(
  context: MemberContext,
  input: Omit<NoteInput, 'capturedAt'>,
): Promise<string> {
  const row = toRow(context, newId(), { ...input, capturedAt: context.now });
  await store(context, [row]);
  return row.id;
}
