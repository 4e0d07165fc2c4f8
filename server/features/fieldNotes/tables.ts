import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  NOTE_EVENT_KINDS,
  type EditableNoteField,
} from '../../../core/contracts/fieldNotes';
import {
  NOTE_CLAIMS,
  NOTE_OUTCOMES,
  NOTE_STATES,
  NOTE_TYPES,
} from '../../../core/domain/fieldNotes';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';
import { projects } from '../projects';

export const fieldNotes = pgTable(
  'field_notes',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    type: text({ enum: NOTE_TYPES }).notNull(),
    text: text().notNull(),
    photos: uuid().array().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    capturedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    isClockAhead: boolean().notNull(),
    partyId: uuid(),
    penalty: numeric(),
    dueDate: date(),
    hasOverdueAlert: boolean().notNull().default(false),
    state: text({ enum: NOTE_STATES }).notNull().default('open'),
    claim: text({ enum: NOTE_CLAIMS }),
    resolvedAt: instant(),
    outcome: text({ enum: NOTE_OUTCOMES }),
    ledgerEntryId: uuid(),
    offsetAmount: numeric().notNull().default('0'),
    createdBy: uuid().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    ...[table.type, table.state, table.claim, table.outcome].map(
      oneOfItsValues,
    ),
    index().on(table.companyId, table.projectId, table.capturedAt, table.id),
    index().on(table.companyId, table.partyId, table.capturedAt, table.id),
    index('field_notes_unresolved_index')
      .on(table.dueDate)
      .where(sql`${table.state} in ('open', 'assigned')`),
  ],
);

export type NoteRow = typeof fieldNotes.$inferSelect;

export const noteEvents = pgTable(
  'note_events',
  {
    ...companyKey,
    noteId: uuid().notNull(),
    /** Whose note it was then. A party who takes it over doesn't see what passed with another. */
    partyId: uuid(),
    kind: text({ enum: NOTE_EVENT_KINDS }).notNull(),
    text: text(),
    photos: uuid().array().notNull(),
    amount: numeric(),
    changedFields: text()
      .array()
      .$type<EditableNoteField[]>()
      .notNull()
      .default([]),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.noteId, fieldNotes),
    refersTo(table, table.partyId, parties),
    oneOfItsValues(table.kind),
    index().on(table.companyId, table.noteId, table.id),
  ],
);
