import { sql } from 'drizzle-orm';
import { index, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { AlertGroup, AlertKind } from '../../../core/contracts/alertKinds';
import type { Role } from '../../../core/domain/roles';
import {
  companyKey,
  companyOwned,
  instant,
  refersTo,
} from '../../shared/database/columns';
import { members } from '../../shared/database/tables';
import { projects } from '../projects';

/** What fills a kind's text. `partyId` is read as `{{party}}` and `userId` as `{{person}}`, so no such name is stored. */
export interface AlertParams {
  [figure: string]: string | number | null | undefined;
  partyId?: string | null;
  userId?: string | null;
}

/** One row for all who should hear. Who that is follows their role at the time of reading. */
export const alerts = pgTable(
  'alerts',
  {
    ...companyKey,
    kind: text().$type<AlertKind>().notNull(),
    refId: uuid().notNull(),
    projectId: uuid(),
    params: json().$type<AlertParams>().notNull(),
    toRoles: text().$type<Role>().array().notNull(),
    toUserIds: uuid().array().notNull(),
    toPartyId: uuid(),
    readBy: uuid().array().notNull(),
    createdAt: instant().notNull(),
    mailedAt: instant(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects).onDelete('cascade'),
    unique('alerts_cause').on(table.companyId, table.refId, table.kind),
    index().on(table.companyId, table.createdAt, table.id),
    index('alerts_unmailed')
      .on(table.createdAt)
      .where(sql`${table.mailedAt} is null`),
  ],
);

/** The groups that a member switched off. `id` is the user's. */
export const alertChoices = pgTable(
  'alert_choices',
  {
    ...companyKey,
    withoutPush: text().$type<AlertGroup>().array().notNull(),
    withoutMail: text().$type<AlertGroup>().array().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.id, members).onDelete('cascade'),
  ],
);
