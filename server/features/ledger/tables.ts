import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { FIRST_PREV_HASH } from '../../../core/domain/chain';
import {
  ENTRY_KINDS,
  ENTRY_PURPOSES,
  ENTRY_SOURCES,
} from '../../../core/domain/ledger';
import {
  companyKey,
  companyOwned,
  companyWall,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';
import { projects } from '../projects';

export const CHAIN_ORDER = 'ledger_entries_chain_order';

/** A trigger refuses every change to these rows, so they hold ids and figures only. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...companyKey,
    seq: integer().notNull(),
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    purpose: text({ enum: ENTRY_PURPOSES }),
    amount: numeric().notNull(),
    refId: uuid(),
    reversesId: uuid(),
    postedAt: instant().notNull(),
    prevHash: text().notNull(),
    hash: text().notNull(),
    source: text({ enum: ENTRY_SOURCES }),
    /** Shared by the entries that one posting made for one party and record: the first one's id. */
    postingId: uuid(),
    postedBy: uuid(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    oneOfItsValues(table.kind),
    uniqueIndex(CHAIN_ORDER).on(table.companyId, table.seq),
    index().on(table.companyId, table.partyId, table.seq),
    index().on(table.companyId, table.projectId, table.seq),
    index().on(table.companyId, table.projectId, table.postedAt, table.seq),
    index('ledger_entries_figures').on(
      table.companyId,
      table.projectId,
      table.partyId,
      table.kind,
      table.purpose,
      table.postedAt,
      table.seq,
      table.amount,
    ),
    index().on(table.companyId, table.refId, table.partyId),
    index()
      .on(table.companyId, table.reversesId)
      .where(sql`${table.reversesId} is not null`),
  ],
);

export type EntryRow = typeof ledgerEntries.$inferSelect;

/** Why an entry was posted. People's words stand apart from the chain, where they could never be erased. */
export const ledgerReasons = pgTable(
  'ledger_reasons',
  { ...companyKey, reason: text().notNull() },
  companyOwned,
);

export const ledgerHeads = pgTable(
  'ledger_heads',
  {
    companyId: companyKey.companyId,
    seq: integer().notNull().default(0),
    hash: text().notNull().default(FIRST_PREV_HASH),
    /** Null while the chain is empty. */
    signature: text(),
  },
  table => [primaryKey({ columns: [table.companyId] }), companyWall(table)],
);

export const ledgerBalances = pgTable(
  'ledger_balances',
  {
    companyId: companyKey.companyId,
    partyId: uuid().notNull(),
    projectId: uuid().notNull(),
    balance: numeric().notNull(),
    retentionHeld: numeric().notNull(),
    advanceNotYetDue: numeric().notNull(),
    cost: numeric().notNull(),
    paidOut: numeric().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.partyId, table.projectId] }),
    companyWall(table),
  ],
);

/** Each account's entries by kind and purpose, added up by a trigger. */
export const ledgerSums = pgTable(
  'ledger_sums',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    purpose: text({ enum: ENTRY_PURPOSES }),
    amount: numeric().notNull(),
  },
  table => [
    companyWall(table),
    unique('ledger_sums_key')
      .on(
        table.companyId,
        table.projectId,
        table.partyId,
        table.kind,
        table.purpose,
      )
      .nullsNotDistinct(),
  ],
);
