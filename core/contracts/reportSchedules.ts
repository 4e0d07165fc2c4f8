import * as z from 'zod';
import { DELIVERY_STATES, FREQUENCIES } from '../domain/reportSchedules';
import { ROLES, SITE_MANAGERS } from '../domain/roles';
import { byId, day, id, instant, noContent, pageInput, pageOf } from './fields';
import { defineOperation } from './operation';
import { REPORT_FORMATS, templateKey } from './reports';

const MOST_RECIPIENTS = 50;

const scheduleSchema = z.object({
  id,
  projectId: id,
  template: z.string(),
  frequency: z.enum(FREQUENCIES),
  recipients: z.array(id),
  format: z.enum(REPORT_FORMATS),
  /** The next report goes out once this day has ended on the site. */
  nextPeriodEnd: day,
  createdBy: id,
});
export type ReportSchedule = z.infer<typeof scheduleSchema>;

const deliverySchema = z.object({
  id,
  scheduleId: id,
  recipientId: id,
  recipientName: z.string().nullable(),
  from: day,
  to: day,
  state: z.enum(DELIVERY_STATES),
  changedAt: instant,
});
export type ReportDelivery = z.infer<typeof deliverySchema>;

const recipientSchema = z.object({
  id,
  name: z.string(),
  role: z.enum(ROLES),
  isConfirmed: z.boolean(),
});

const scheduleFields = z.object({
  template: templateKey,
  frequency: z.enum(FREQUENCIES),
  /** Members, by their user ids. */
  recipients: z.array(id).min(1).max(MOST_RECIPIENTS),
  /** PDF unless given. */
  format: z.enum(REPORT_FORMATS).optional(),
});

const reading = {
  method: 'GET',
  access: SITE_MANAGERS,
  reads: ['reports', 'members', 'account'],
} as const;
const changing = { access: SITE_MANAGERS, changes: ['reports'] } as const;

/** An admin reaches every schedule, and an engineer their own. */
export const reportScheduleApi = {
  list: defineOperation({
    ...reading,
    summary: 'List report schedules',
    path: '/report-schedules',
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(scheduleSchema),
  }),
  read: defineOperation({
    ...reading,
    summary: 'Read a report schedule',
    path: '/report-schedules/:id',
    input: byId,
    output: scheduleSchema,
  }),
  create: defineOperation({
    ...changing,
    summary:
      'Mail a report every week or month, starting now with the last full one',
    method: 'POST',
    path: '/report-schedules',
    input: scheduleFields.extend({ projectId: id }),
    output: scheduleSchema,
  }),
  update: defineOperation({
    ...changing,
    summary:
      'Change a schedule. Recipients who have not had the last full period get it now.',
    method: 'PATCH',
    path: '/report-schedules/:id',
    input: scheduleFields.partial().extend({ id }),
    output: scheduleSchema,
  }),
  remove: defineOperation({
    ...changing,
    summary: 'Delete a schedule and its history',
    method: 'DELETE',
    path: '/report-schedules/:id',
    input: byId,
    output: noContent,
  }),
  deliveries: defineOperation({
    ...reading,
    summary: 'List what a schedule has sent, newest first',
    path: '/report-schedules/:id/deliveries',
    input: pageInput.extend({ id }),
    output: pageOf(deliverySchema),
  }),
  retry: defineOperation({
    ...changing,
    summary: 'Try again to send a report that was not delivered',
    method: 'POST',
    path: '/report-deliveries/:id/retry',
    input: byId,
    output: deliverySchema,
  }),
  recipients: defineOperation({
    ...reading,
    summary: 'List the members whom a report can be sent to',
    path: '/report-recipients',
    input: pageInput,
    output: pageOf(recipientSchema),
  }),
};
