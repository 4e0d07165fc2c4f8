import * as z from 'zod';
import { ATTENDANCE_STATUSES } from '../domain/attendance';
import { ROLES, SITE_MANAGERS, type Role } from '../domain/roles';
import { PARTICIPANT_KINDS } from '../domain/scores';
import { MOVEMENT_KINDS } from '../domain/stock';
import { day, decimal, id } from './fields';
import { defineOperation, type Topic } from './operation';

export const PROFILE_READERS: readonly Role[] = [
  ...SITE_MANAGERS,
  'contractor',
];

const score = z.number().nullable();
const share = z.object({ met: z.number(), of: z.number() });

const summarySchema = z.object({
  /** The party's, or for staff the user's. */
  id,
  kind: z.enum(PARTICIPANT_KINDS),
  name: z.string(),
  role: z.enum(ROLES).nullable(),
  trade: z.string().nullable(),
  scores: z.object({
    punctuality: score,
    reliability: score,
    quality: score,
    activity: score,
  }),
  overall: score,
  isFlagged: z.boolean(),
});
export type ProfileSummary = z.infer<typeof summarySchema>;

/** One day's records of one kind, about one BOQ item, material or note. */
const recentSchema = z.object({
  date: day,
  kind: z.enum([
    ...ATTENDANCE_STATUSES,
    ...MOVEMENT_KINDS,
    'reject',
    'progress',
    'pieceWork',
    'note',
  ]),
  count: z.number(),
  aboutId: id.nullable(),
  about: z.string().nullable(),
  qty: decimal.nullable(),
  unit: z.string().nullable(),
});
export type RecentActivity = z.infer<typeof recentSchema>;

const profileSchema = summarySchema.extend({
  since: day,
  evidence: z.object({
    onTime: share,
    resolvedInTime: share,
    openQualityNotes: z.number(),
    acceptedDeliveries: share,
    activeDays: share,
  }),
  recent: z.array(recentSchema),
});
export type Profile = z.infer<typeof profileSchema>;

const reads: Topic[] = [
  'attendance',
  'fieldNotes',
  'indents',
  'members',
  'orders',
  'parties',
  'payroll',
  'progress',
  'stock',
  'workers',
];

export const profileApi = {
  list: defineOperation({
    summary:
      'Score everyone who takes part in a project: the best first, and those who need attention last',
    method: 'GET',
    path: '/projects/:projectId/profiles',
    access: SITE_MANAGERS,
    input: z.object({ projectId: id }),
    output: z.object({ since: day, items: z.array(summarySchema) }),
    reads,
  }),
  read: defineOperation({
    summary:
      'Read the scores of a party or a member of staff, how they were reached, and recent activity',
    method: 'GET',
    path: '/projects/:projectId/profiles/:id',
    access: PROFILE_READERS,
    input: z.object({ projectId: id, id }),
    output: profileSchema,
    reads,
  }),
};
