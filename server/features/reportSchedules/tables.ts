import {
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { REPORT_FORMATS } from '../../../core/contracts/reports';
import {
  DELIVERY_STATES,
  FREQUENCIES,
} from '../../../core/domain/reportSchedules';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';

export const reportSchedules = pgTable(
  'report_schedules',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    template: text().notNull(),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    recipients: uuid().array().notNull(),
    format: text({ enum: REPORT_FORMATS }).notNull().default('pdf'),
    nextPeriodEnd: date().notNull(),
    createdBy: uuid().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects).onDelete('cascade'),
    oneOfItsValues(table.frequency),
    oneOfItsValues(table.format),
    index().on(table.nextPeriodEnd),
  ],
);
export type ScheduleRow = typeof reportSchedules.$inferSelect;

export const reportDeliveries = pgTable(
  'report_deliveries',
  {
    ...companyKey,
    scheduleId: uuid().notNull(),
    recipientId: uuid().notNull(),
    from: date().notNull(),
    to: date().notNull(),
    state: text({ enum: DELIVERY_STATES }).notNull().default('waiting'),
    tries: integer().notNull().default(0),
    changedAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.scheduleId, reportSchedules).onDelete('cascade'),
    oneOfItsValues(table.state),
    unique('report_deliveries_once').on(
      table.companyId,
      table.scheduleId,
      table.to,
      table.from,
      table.recipientId,
    ),
  ],
);
export type DeliveryRow = typeof reportDeliveries.$inferSelect;
