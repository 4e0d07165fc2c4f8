import { isNull, sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ATTENDANCE_STATUSES,
  MARK_FLAGS,
  type AttendanceStatus,
} from '../../../core/domain/attendance';
import type { Decimal } from '../../../core/domain/decimal';
import {
  companyKey,
  companyOwned,
  companyWall,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { workers } from '../workers';

export const attendance = pgTable(
  'attendance',
  {
    ...companyKey,
    /** Copied from the worker, so that a project's days are one index range. */
    projectId: uuid().notNull(),
    workerId: uuid().notNull(),
    date: date().notNull(),
    status: text({ enum: ATTENDANCE_STATUSES }).notNull(),
    otHours: numeric().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    markedAt: instant().notNull(),
    markedBy: uuid().notNull(),
    receivedAt: instant().notNull(),
    editedAt: instant(),
    editedBy: uuid(),
    version: uuid().notNull(),
    isOnTime: boolean().notNull(),
    flags: text({ enum: MARK_FLAGS }).array().notNull().default([]),
    /** The one payroll run that pays this day. */
    payrollRunId: uuid(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.workerId, workers),
    oneOfItsValues(table.status),
    unique('attendance_once_a_day').on(
      table.companyId,
      table.workerId,
      table.date,
    ),
    index().on(table.companyId, table.projectId, table.date, table.id),
    index('attendance_unrun')
      .on(table.companyId, table.projectId, table.workerId)
      .where(isNull(table.payrollRunId)),
  ],
);

/** Running sums of each gang's marks by day. A worker's days count for the gang that they are in now. */
export const attendanceSums = pgTable(
  'attendance_sums',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    date: date().notNull(),
    contractorId: uuid(),
    status: text({ enum: ATTENDANCE_STATUSES }).notNull(),
    marks: integer().notNull(),
  },
  table => [
    companyWall(table),
    index().on(table.companyId, table.projectId, table.date),
  ],
);

export type MarkRow = Omit<
  typeof attendance.$inferSelect,
  'companyId' | 'payrollRunId'
>;

const daysMarked = (status: AttendanceStatus): SQL<number> =>
  sql`count(*) filter (where ${attendance.status} = ${status})`.mapWith(Number);

/** Selects the Tally of a group of marks. */
export const tallyColumns = {
  present: daysMarked('present'),
  half: daysMarked('half'),
  absent: daysMarked('absent'),
  otHours: sql<Decimal>`coalesce(sum(${attendance.otHours}), 0)`,
};

const daysSummed = (status: AttendanceStatus): SQL<number> =>
  sql`coalesce(sum(${attendanceSums.marks}) filter (where ${attendanceSums.status} = ${status}), 0)::int`;

/** Selects the days worked in a group of running sums. */
export const summedDays = {
  present: daysSummed('present'),
  half: daysSummed('half'),
};

/** A group of running sums can cancel out. */
export const hasMarks: SQL = sql`sum(${attendanceSums.marks}) > 0`;
