import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../shared/database/columns';
import { users } from '../../shared/database/tables';

export const credentials = pgTable('credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  passwordHash: text(),
  pinHash: text(),
  wrongPins: integer().notNull().default(0),
});

/** The one live code of an address. */
export const oneTimeCodes = pgTable('one_time_codes', {
  addressDigest: text().primaryKey(),
  codeDigest: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** How often something was tried, counted here so that every server process shares the count. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
