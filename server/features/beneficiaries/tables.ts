import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  instant,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';

const accountColumns = {
  ...companyKey,
  sealedAccount: text().notNull(),
  changedAt: instant().notNull(),
};

/** A change replaces the row, so a quote that names the old id is void. */
export const beneficiaries = pgTable(
  'beneficiaries',
  { ...accountColumns, partyId: uuid().notNull() },
  table => [
    ...companyOwned(table),
    refersTo(table, table.partyId, parties).onDelete('cascade'),
    unique().on(table.companyId, table.partyId),
  ],
);

export type BeneficiaryRow = typeof beneficiaries.$inferSelect;

export const payingAccounts = pgTable(
  'paying_accounts',
  accountColumns,
  table => [...companyOwned(table), unique().on(table.companyId)],
);
