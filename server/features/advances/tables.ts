import {
  boolean,
  date,
  index,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  instant,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';
import { projects } from '../projects';

/** `recovered`, `notYetDue` and `isOffset` change only while the ledger is locked. */
export const advances = pgTable(
  'advances',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    amount: numeric().notNull(),
    date: date().notNull(),
    recoveryPct: numeric(),
    recovered: numeric().notNull(),
    notYetDue: numeric().notNull(),
    isOffset: boolean().notNull().default(false),
    note: text(),
    ledgerEntryId: uuid().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    index().on(table.companyId, table.projectId, table.date, table.id),
    index().on(table.companyId, table.partyId),
  ],
);

export type AdvanceRow = typeof advances.$inferSelect;

/** What a bill or a run did to an advance, kept so that an offset can undo it. */
export const advanceRecoveries = pgTable(
  'advance_recoveries',
  {
    ...companyKey,
    advanceId: uuid().notNull(),
    refId: uuid().notNull(),
    partyId: uuid().notNull(),
    recovered: numeric().notNull(),
    fallsDue: numeric().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.advanceId, advances),
    index().on(table.companyId, table.refId, table.partyId),
  ],
);
