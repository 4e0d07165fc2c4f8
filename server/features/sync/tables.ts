import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Problem } from '../../../core/contracts/problem';
import {
  companyKey,
  companyOwned,
  instant,
} from '../../shared/database/columns';

/** What became of each item that a device sent. `id` is the item's. */
export const syncReceipts = pgTable(
  'sync_receipts',
  {
    ...companyKey,
    kind: text().notNull(),
    revision: integer(),
    sentBy: uuid().notNull(),
    deviceId: text().notNull(),
    receivedAt: instant().notNull(),
    /** The record that it changed or lost to. Null when it made its own. */
    recordId: uuid(),
    /** Null when it was applied. */
    problem: jsonb().$type<Problem>(),
  },
  companyOwned,
);
