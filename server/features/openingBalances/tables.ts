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

export const openingBalances = pgTable(
  'opening_balances',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    owed: numeric().notNull(),
    retentionHeld: numeric().notNull(),
    advance: numeric().notNull(),
    recoveryPct: numeric(),
    note: text(),
    ...approvalColumns,
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    oneOfItsValues(table.state),
    index('opening_balances_by_project').on(
      table.companyId,
      table.projectId,
      table.createdAt,
      table.id,
    ),
  ],
);

export type OpeningBalanceRow = typeof openingBalances.$inferSelect;
