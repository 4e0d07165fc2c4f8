import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { Stint } from '../../../core/domain/stints';
import { PAYERS, WORKER_KINDS } from '../../../core/domain/wages';
import {
  companyKey,
  companyOwned,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';
import { projects } from '../projects';

/** The name and phone are the party's. */
export const workers = pgTable(
  'workers',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    contractorId: uuid(),
    trade: text(),
    joinedAt: date().notNull(),
    leftAt: date(),
    pastStints: jsonb().$type<Stint[]>().notNull().default([]),
    isErased: boolean().notNull().default(false),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    refersTo(table, table.contractorId, parties),
    unique().on(table.companyId, table.partyId),
    index().on(table.companyId, table.projectId),
  ],
);

export type WorkerRow = typeof workers.$inferSelect;

/** A worker's rows cover all time, without a gap or an overlap. */
export const payTerms = pgTable(
  'pay_terms',
  {
    ...companyKey,
    workerId: uuid().notNull(),
    startsOn: date(),
    endsBefore: date(),
    kind: text({ enum: WORKER_KINDS }).notNull(),
    rate: numeric().notNull(),
    paidBy: text({ enum: PAYERS }).notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.workerId, workers).onDelete('cascade'),
    oneOfItsValues(table.kind),
    oneOfItsValues(table.paidBy),
    index().on(table.companyId, table.workerId),
  ],
);

/** Joins a worker's dated record to the one row of `payTerms` that prices it. */
export const termsFor = (
  record: Record<'companyId' | 'workerId' | 'date', AnyPgColumn>,
): SQL =>
  sql`${payTerms.companyId} = ${record.companyId} and ${payTerms.workerId} = ${record.workerId}
      and ${record.date} >= coalesce(${payTerms.startsOn}, '-infinity')
      and ${record.date} < coalesce(${payTerms.endsBefore}, 'infinity')`;
