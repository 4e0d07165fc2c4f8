import { index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { approvalColumns } from '../approvals';
import { parties } from '../parties';
import { projects } from '../projects';

export const debitNotes = pgTable(
  'debit_notes',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    amount: numeric().notNull(),
    reason: text().notNull(),
    offsetAmount: numeric().notNull(),
    ledgerEntryId: uuid(),
    ...approvalColumns,
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    oneOfItsValues(table.state),
    index().on(table.companyId, table.projectId, table.createdAt, table.id),
  ],
);

export type DebitNoteRow = typeof debitNotes.$inferSelect;
