import { index, numeric, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyWall,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';

export const budgetSplits = pgTable(
  'budget_splits',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    contracts: numeric().notNull(),
    materials: numeric().notNull(),
    labour: numeric().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.projectId] }),
    companyWall(table),
    refersTo(table, table.projectId, projects),
  ],
);

/** What has been earned and is not on the ledger yet. Read it only after `refreshAccruals`. */
export const accruals = pgTable(
  'accruals',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    /** A BOQ item with measured, unbilled work, or a worker with wages not yet run. */
    subjectId: uuid().notNull(),
    /** Who did the measured work. Null for wages. */
    partyId: uuid(),
    amount: numeric().notNull(),
  },
  table => [
    companyWall(table),
    index().on(table.companyId, table.subjectId),
    index().on(table.companyId, table.projectId),
  ],
);

/** Triggers add a row for each statement that may change an accrual. Writers only add, so they never wait for each other here. */
export const staleAccruals = pgTable(
  'stale_accruals',
  { companyId: companyKey.companyId, subjectIds: uuid().array().notNull() },
  table => [companyWall(table), index().on(table.companyId)],
);
