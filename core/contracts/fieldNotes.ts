import * as z from 'zod';
import {
  NOTE_CLAIMS,
  NOTE_OUTCOMES,
  NOTE_READERS,
  NOTE_STATES,
  NOTE_TYPES,
} from '../domain/fieldNotes';
import { SITE_MANAGERS } from '../domain/roles';
import {
  aboveZero,
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  latitude,
  longitude,
  pageInput,
  pageOf,
  queryFlag,
  requiredText,
  sentInstant,
  text,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import { photoIds } from './photos';
import { defineSyncKind } from './sync';

export const NOTE_EVENT_KINDS = [
  'edited',
  'assigned',
  'resolved',
  'reopened',
  'closed',
  'charged',
  'offset',
  'replied',
  ...NOTE_CLAIMS,
] as const;

const LONGEST_TEXT = 4000;

const fieldNoteSchema = z.object({
  id,
  projectId: id,
  type: z.enum(NOTE_TYPES),
  text: z.string(),
  /** Ids to read from `/photos/:id`. */
  photos: z.array(id),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  capturedAt: instant,
  receivedAt: instant,
  isClockAhead: z.boolean(),
  partyId: id.nullable(),
  partyName: z.string().nullable(),
  penalty: decimal.nullable(),
  dueDate: day.nullable(),
  state: z.enum(NOTE_STATES),
  claim: z.enum(NOTE_CLAIMS).nullable(),
  resolvedAt: instant.nullable(),
  outcome: z.enum(NOTE_OUTCOMES).nullable(),
  ledgerEntryId: id.nullable(),
  /** How much of the charge was later taken back. */
  offsetAmount: decimal,
  createdBy: id,
  createdByName: z.string().nullable(),
});
export type FieldNote = z.infer<typeof fieldNoteSchema>;

const editableFields = z.object({
  type: z.enum(NOTE_TYPES),
  text: requiredText(LONGEST_TEXT),
  photoIds,
  partyId: id.nullish(),
  penalty: zeroOrMore.nullish(),
  dueDate: day.nullish(),
});
export type EditableNoteField = keyof typeof editableFields.shape;

const noteEventSchema = z.object({
  id,
  kind: z.enum(NOTE_EVENT_KINDS),
  /** For an edit, the description as it was before. */
  text: z.string().nullable(),
  photos: z.array(id),
  amount: decimal.nullable(),
  changedFields: z.array(editableFields.keyof()),
  partyName: z.string().nullable(),
  createdByName: z.string().nullable(),
  createdAt: instant,
});
export type NoteEvent = z.infer<typeof noteEventSchema>;

const withRemark = byId.extend({
  text: text(LONGEST_TEXT).nullish(),
  photoIds,
});
const withMessage = withRemark.extend({ text: requiredText(LONGEST_TEXT) });

const noteAction = {
  method: 'POST',
  output: fieldNoteSchema,
  changes: ['fieldNotes'],
} as const;

export const fieldNoteApi = {
  list: defineOperation({
    summary: 'List field notes, newest first',
    method: 'GET',
    path: '/field-notes',
    access: NOTE_READERS,
    input: pageInput.extend({
      projectId: id.optional(),
      partyId: id.optional(),
      type: z.enum(NOTE_TYPES).optional(),
      state: z.enum(NOTE_STATES).optional(),
      withoutClosed: queryFlag.optional(),
      search: text(200).optional(),
    }),
    output: pageOf(fieldNoteSchema),
    reads: ['fieldNotes', 'parties'],
  }),
  read: defineOperation({
    summary: 'Read a field note',
    method: 'GET',
    path: '/field-notes/:id',
    access: NOTE_READERS,
    input: byId,
    output: fieldNoteSchema,
    reads: ['fieldNotes', 'parties', 'ledger'],
  }),
  events: defineOperation({
    summary: 'List what has happened to a note, oldest first',
    method: 'GET',
    path: '/field-notes/:id/events',
    access: NOTE_READERS,
    input: pageInput.extend({ id }),
    output: pageOf(noteEventSchema),
    reads: ['fieldNotes', 'ledger'],
  }),
  create: defineOperation({
    ...noteAction,
    summary: 'Write a field note',
    path: '/field-notes',
    access: SITE_MANAGERS,
    input: editableFields
      .extend({
        projectId: id,
        capturedAt: sentInstant,
        lat: latitude.nullish(),
        lng: longitude.nullish(),
      })
      .refine(
        ({ lat, lng }) =>
          (typeof lat === 'number') === (typeof lng === 'number'),
        because('halfALocation', 'lng'),
      ),
  }),
  update: defineOperation({
    ...noteAction,
    summary:
      'Correct a note. A charge freezes its party, penalty, text and photos',
    method: 'PATCH',
    path: '/field-notes/:id',
    access: SITE_MANAGERS,
    input: editableFields.partial().extend({ id }),
  }),
  assign: defineOperation({
    ...noteAction,
    summary: 'Hand a note to a party to put right',
    path: '/field-notes/:id/assign',
    access: SITE_MANAGERS,
    input: withRemark.extend({ partyId: id.nullish(), dueDate: day.nullish() }),
  }),
  resolve: defineOperation({
    ...noteAction,
    summary: 'Confirm that the fault was put right',
    path: '/field-notes/:id/resolve',
    access: SITE_MANAGERS,
    input: withRemark,
  }),
  reopen: defineOperation({
    ...noteAction,
    summary: 'Open a resolved note again',
    path: '/field-notes/:id/reopen',
    access: SITE_MANAGERS,
    input: withRemark,
  }),
  close: defineOperation({
    ...noteAction,
    summary: 'Close a note for good, with its outcome',
    path: '/field-notes/:id/close',
    access: SITE_MANAGERS,
    input: byId.extend({
      outcome: z.enum(NOTE_OUTCOMES).nullish(),
      reason: text(1000).nullish(),
    }),
  }),
  charge: defineOperation({
    ...noteAction,
    summary: 'Post the penalty to the party’s ledger, once',
    path: '/field-notes/:id/charge',
    access: SITE_MANAGERS,
    input: byId.extend({ partyId: id.nullish(), penalty: aboveZero.nullish() }),
    changes: ['fieldNotes', 'ledger'],
  }),
  reply: defineOperation({
    ...noteAction,
    summary: 'Reply to a note',
    path: '/field-notes/:id/reply',
    access: NOTE_READERS,
    input: withMessage,
  }),
  dispute: defineOperation({
    ...noteAction,
    summary: 'Dispute a note or its charge',
    path: '/field-notes/:id/dispute',
    access: ['contractor'],
    input: withMessage,
  }),
  reportFix: defineOperation({
    ...noteAction,
    summary: 'Report that the fault is ready to be checked',
    path: '/field-notes/:id/report-fix',
    access: ['contractor'],
    input: withRemark,
  }),
};

export const fieldNoteKind = defineSyncKind('fieldNote', fieldNoteApi.create);
