import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Working } from '../../../core/contracts/payroll';
import {
  ARREARS_CAUSES,
  LINE_FLAGS,
  RUN_STATES,
  type PayFigures,
} from '../../../core/domain/payroll';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';
import { workers } from '../workers';

export const payrollRuns = pgTable(
  'payroll_runs',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    from: date().notNull(),
    to: date().notNull(),
    /** Set at approval: `to`, or that day if it came first. Records up to it that arrive later are arrears. */
    closedTo: date(),
    state: text({ enum: RUN_STATES }).notNull(),
    totals: jsonb().$type<PayFigures>().notNull(),
    workerCount: integer().notNull(),
    /** The company's settings as they stood, so that arrears are priced as the run was. */
    overtimeFactor: numeric().notNull(),
    dayHours: numeric().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    approvedBy: uuid(),
    approvedAt: instant(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    oneOfItsValues(table.state),
    index().on(table.companyId, table.projectId, table.to, table.id),
  ],
);

export type RunRow = typeof payrollRuns.$inferSelect;

export const payrollLines = pgTable(
  'payroll_lines',
  {
    ...companyKey,
    runId: uuid().notNull(),
    /** No foreign key, which would slow previews: the records that a line pays already keep its worker from being deleted. */
    workerId: uuid().notNull(),
    partyId: uuid().notNull(),
    gross: numeric().notNull(),
    incentives: numeric().notNull(),
    arrears: numeric().notNull(),
    carried: numeric().notNull(),
    advanceRecovery: numeric().notNull(),
    net: numeric().notNull(),
    working: json().$type<Working>().notNull(),
    /** Null in a draft, and on a line that earned nothing. */
    ledgerEntryId: uuid(),
    isOffset: boolean().notNull().default(false),
    settledAt: instant(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.runId, payrollRuns).onDelete('cascade'),
    unique().on(table.companyId, table.runId, table.workerId),
    check('payroll_lines_net_check', sql`${table.net} >= 0`),
  ],
);

/** Signed corrections to approved runs. */
export const arrears = pgTable(
  'arrears',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    workerId: uuid().notNull(),
    correctsRunId: uuid().notNull(),
    cause: text({ enum: ARREARS_CAUSES }).notNull(),
    amount: numeric().notNull(),
    /** Those of the records that caused it, for the next run's approver. */
    flags: text({ enum: LINE_FLAGS }).array().notNull().default([]),
    /** The run that pays it. */
    payrollRunId: uuid(),
    createdAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.workerId, workers),
    refersTo(table, table.correctsRunId, payrollRuns),
    refersTo(table, table.payrollRunId, payrollRuns),
    oneOfItsValues(table.cause),
    index().on(table.companyId, table.correctsRunId, table.workerId),
    index().on(table.companyId, table.payrollRunId, table.projectId),
  ],
);
