import {
  boolean,
  date,
  index,
  numeric,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { companyKey, companyWall } from '../../shared/database/columns';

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
    /** Of a worker: their first unrun day, and whether a run would give them a line. */
    firstDay: date(),
    isWorthALine: boolean(),
  },
  table => [
    companyWall(table),
    index().on(table.companyId, table.subjectId),
    index().on(table.companyId, table.projectId, table.partyId),
  ],
);

/** Triggers add a row for each statement that may change an accrual. Writers only add, so they never wait for each other here. */
export const staleAccruals = pgTable(
  'stale_accruals',
  { companyId: companyKey.companyId, subjectIds: uuid().array().notNull() },
  table => [companyWall(table), index().on(table.companyId)],
);
