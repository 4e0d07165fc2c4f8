import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { INCENTIVE_SPLITS } from '../../../core/domain/incentives';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';
import { projects } from '../projects';
import { workers } from '../workers';

export const incentives = pgTable(
  'incentives',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    workerId: uuid(),
    partyId: uuid(),
    /** No foreign key: a cancelled incentive outlives its deleted draft. */
    changeOrderId: uuid(),
    amount: numeric().notNull(),
    reason: text().notNull(),
    date: date().notNull(),
    split: text({ enum: INCENTIVE_SPLITS }).notNull(),
    from: date(),
    workerCount: integer().notNull(),
    isCancelled: boolean().notNull().default(false),
    cancelledBy: uuid(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    oneOfItsValues(table.split),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.workerId, workers),
    refersTo(table, table.partyId, parties),
    index().on(table.companyId, table.projectId, table.date, table.id),
  ],
);

/** What each worker gets. One worker's incentive has one share. */
export const incentiveShares = pgTable(
  'incentive_shares',
  {
    ...companyKey,
    incentiveId: uuid().notNull(),
    projectId: uuid().notNull(),
    workerId: uuid().notNull(),
    date: date().notNull(),
    amount: numeric().notNull(),
    payrollRunId: uuid(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.incentiveId, incentives),
    refersTo(table, table.workerId, workers),
    index().on(table.companyId, table.incentiveId),
    index().on(table.companyId, table.projectId, table.date),
    index().on(table.companyId, table.workerId),
  ],
);
