import { date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';

export const clientReceipts = pgTable(
  'client_receipts',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    amount: numeric().notNull(),
    date: date().notNull(),
    reference: text(),
    note: text(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    index().on(table.companyId, table.projectId, table.date, table.id),
  ],
);
