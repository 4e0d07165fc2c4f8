import Big from 'big.js';
import * as z from 'zod';
import { ATTENDANCE_STATUSES, MARK_FLAGS } from '../domain/attendance';
import { ADMINS } from '../domain/roles';
import {
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  latitude,
  longitude,
  nothing,
  pageInput,
  pageOf,
  sentInstant,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import { defineSyncKind } from './sync';
import { MUSTER_KEEPERS, MUSTER_READERS } from './workers';

const status = z.enum(ATTENDANCE_STATUSES);
const otHours = zeroOrMore.refine(
  hours => Big(hours).lte(24),
  because('tooMuchOvertime'),
);

const markSchema = z.object({
  id,
  projectId: id,
  workerId: id,
  date: z.string(),
  status,
  otHours: decimal,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** When the first mark was captured. Edits leave it alone. */
  markedAt: instant,
  receivedAt: instant,
  editedAt: instant.nullable(),
  /** The id of its latest change. */
  version: id,
  /** The worker was first marked in before 09:30 on that day. */
  isOnTime: z.boolean(),
  flags: z.array(z.enum(MARK_FLAGS)),
});
export type Mark = z.infer<typeof markSchema>;

const dayFigures = z.object({
  onRoll: z.number(),
  /** Marked present or half. */
  headcount: z.number(),
  otHours: decimal,
  /** Daily wages and overtime that the company pays. */
  wageCost: decimal,
  /** Given to workers. */
  advances: decimal,
});

const siteToday = dayFigures.extend({
  projectId: id,
  projectName: z.string(),
  date: day,
  present: z.number(),
  half: z.number(),
  absent: z.number(),
  unmarked: z.number(),
});
export type SiteToday = z.infer<typeof siteToday>;

export const attendanceApi = {
  list: defineOperation({
    summary: 'List attendance, newest day first',
    method: 'GET',
    path: '/attendance',
    access: MUSTER_READERS,
    input: pageInput.extend({
      projectId: id.optional(),
      workerId: id.optional(),
      date: day.optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    output: pageOf(markSchema),
    reads: ['attendance'],
  }),
  read: defineOperation({
    summary: 'Read one day’s mark for one worker',
    method: 'GET',
    path: '/attendance/:id',
    access: MUSTER_READERS,
    input: byId,
    output: markSchema,
    reads: ['attendance'],
  }),
  mark: defineOperation({
    summary: 'Mark a worker for a day, or edit the version named in `replaces`',
    method: 'POST',
    path: '/attendance',
    access: MUSTER_KEEPERS,
    input: z.object({
      workerId: id,
      date: day,
      status,
      otHours: otHours.default('0'),
      markedAt: sentInstant.optional(),
      lat: latitude.nullish(),
      lng: longitude.nullish(),
      replaces: id.nullish(),
    }),
    output: markSchema,
    changes: ['attendance'],
  }),
  edit: defineOperation({
    summary: 'Change a mark within 48 hours of the first',
    method: 'PATCH',
    path: '/attendance/:id',
    access: MUSTER_KEEPERS,
    input: z.object({
      id,
      status: status.optional(),
      otHours: otHours.optional(),
      replaces: id.optional(),
    }),
    output: markSchema,
    changes: ['attendance'],
  }),
  today: defineOperation({
    summary:
      'Read today’s headcount, overtime, advances and wage cost on every active site',
    method: 'GET',
    path: '/workforce/today',
    access: ADMINS,
    input: nothing,
    output: z.object({
      asOf: instant,
      total: dayFigures,
      sites: z.array(siteToday),
    }),
    reads: ['attendance', 'workers', 'advances', 'projects', 'company'],
  }),
};

export const attendanceKind = defineSyncKind('attendance', attendanceApi.mark);
