import { sql } from 'drizzle-orm';
import {
  index,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    toRoles: text().array().$type<Role[]>().notNull(),
    toUserIds: uuid().array().notNull(),
    toPartyId: uuid(),
    readBy: uuid().array().notNull(),
    createdAt: instant().notNull(),
    mailedAt: instant(),
    settledAt: instant(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects).onDelete('cascade'),
    uniqueIndex('alerts_open_cause')
      .on(table.companyId, table.refId, table.kind)
      .where(sql`${table.settledAt} is null`),
    index().on(table.companyId, table.refId),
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
    withoutPush: text().array().$type<AlertGroup[]>().notNull(),
    withoutMail: text().array().$type<AlertGroup[]>().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.id, members).onDelete('cascade'),
  ],
);
