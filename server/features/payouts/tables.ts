import { inArray, sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  IN_FLIGHT,
  PAYOUT_METHODS,
  PAYOUT_STATES,
  type EntryPart,
} from '../../../core/domain/payouts';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';
import { projects } from '../projects';

const paymentColumns = {
  ...companyKey,
  projectId: uuid().notNull(),
  partyId: uuid().notNull(),
  amount: numeric().notNull(),
  fee: numeric().notNull(),
};

/** The money is with the party, or may yet get there. */
export const isStanding = (table: {
  state: AnyPgColumn;
  returnedAt: AnyPgColumn;
}): SQL => sql`${table.state} <> 'failed' and ${table.returnedAt} is null`;

export const isInFlight = (table: { state: AnyPgColumn }): SQL =>
  inArray(table.state, [...IN_FLIGHT]).inlineParams();

export const payoutQuotes = pgTable(
  'payout_quotes',
  {
    ...paymentColumns,
    beneficiaryId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  companyOwned,
);

export const payoutBatches = pgTable(
  'payout_batches',
  {
    ...companyKey,
    reference: text().notNull(),
    date: date().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    index().on(table.companyId, table.createdAt, table.id),
  ],
);

/** Rows are added, and `state` changes, only while the ledger is locked. */
export const payouts = pgTable(
  'payouts',
  {
    ...paymentColumns,
    method: text({ enum: PAYOUT_METHODS }).notNull(),
    state: text({ enum: PAYOUT_STATES }).notNull(),
    reference: text().notNull(),
    providerRef: text(),
    /** The beneficiary as it stood at confirmation. */
    sealedAccount: text(),
    settles: jsonb().$type<EntryPart[]>().notNull(),
    isLinked: boolean().notNull(),
    isCancelled: boolean().notNull().default(false),
    /** Its party was erased, so it gives up its account when it settles. */
    isErased: boolean().notNull().default(false),
    failureReason: text(),
    quoteId: uuid(),
    batchId: uuid(),
    payrollRunId: uuid(),
    ledgerEntryId: uuid(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    sentAt: instant(),
    settledBy: uuid(),
    settledAt: instant(),
    returnedAt: instant(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    refersTo(table, table.batchId, payoutBatches),
    oneOfItsValues(table.method),
    oneOfItsValues(table.state),
    check('payouts_amount_check', sql`${table.amount} > 0`),
    check(
      'payouts_posted_when_paid',
      sql`(${table.state} = 'paid') = (${table.ledgerEntryId} is not null)`,
    ),
    unique().on(table.companyId, table.reference),
    unique().on(table.companyId, table.quoteId),
    uniqueIndex('payouts_pay_wages_once')
      .on(table.companyId, table.payrollRunId, table.partyId)
      .where(isStanding(table)),
    index().on(table.companyId, table.projectId, table.createdAt, table.id),
    index().on(table.companyId, table.partyId),
    index().on(table.companyId, table.batchId),
    index('payouts_in_flight')
      .on(table.companyId, table.partyId)
      .where(isInFlight(table)),
  ],
);

export type PayoutRow = typeof payouts.$inferSelect;
