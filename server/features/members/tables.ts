import {
  boolean,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ROLES } from '../../../core/domain/roles';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { parties } from '../parties';

/** An invite that nobody has used. Using or revoking it deletes it, and the address with it. */
export const invites = pgTable(
  'invites',
  {
    ...companyKey,
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    partyId: uuid(),
    codeDigest: text().notNull(),
    createdBy: uuid().notNull(),
    /** Unusable while its sender's place is in doubt. */
    isHeld: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    oneOfItsValues(table.role),
    refersTo(table, table.partyId, parties).onDelete('cascade'),
    unique('invites_one_per_address').on(table.email, table.companyId),
    index().on(table.createdBy),
  ],
);
