import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  numeric,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PayoutFee } from '../../../core/contracts/companies';
import { ROLES } from '../../../core/domain/roles';
import type { Language } from '../../../core/locales/catalogue';
import {
  companyOwned,
  companyWall,
  CURRENT_COMPANY,
  instant,
  oneOfItsValues,
} from './columns';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    currency: text().notNull(),
    overtimeFactor: numeric().notNull().default('1.5'),
    dayHours: numeric().notNull().default('8'),
    recoveryCapPct: numeric().notNull().default('100'),
    taxName: text(),
    withholdingName: text(),
    payoutFee: json().$type<PayoutFee>(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    pgPolicy('own_company', { using: sql`${table.id} = ${CURRENT_COMPANY}` }),
  ],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    name: text().notNull(),
    language: text().$type<Language>().notNull().default('en'),
    /** When a code proved that the address is theirs. */
    confirmedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    pgPolicy('own_company', {
      for: 'select',
      using: sql`exists (select from members where members.id = ${table.id})`,
    }),
  ],
);

/** A user's place in a company. `id` is the user's. A removed member stays, to keep their name on their work. */
export const members = pgTable(
  'members',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text({ enum: ROLES }).notNull(),
    partyId: uuid(),
    joinedAt: instant().notNull(),
    removedAt: instant(),
    /** Taken before the address's owner proved it theirs, so perhaps by someone else. */
    isInDoubt: boolean().notNull().default(false),
  },
  table => [
    ...companyOwned(table),
    oneOfItsValues(table.role),
    index().on(table.id),
  ],
);

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: uuid(),
    deviceLabel: text(),
    /** Of the secret that the device's biometrics unlock, in place of the PIN. */
    deviceSecretDigest: text(),
    salt: uuid().notNull().defaultRandom(),
    generation: integer().notNull().default(0),
    refreshedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    route: text().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: json().$type<{ body?: unknown; isErased?: boolean }>(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.companyId, table.userId, table.route, table.key],
    }),
    companyWall(table),
  ],
);
