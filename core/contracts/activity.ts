import * as z from 'zod';
import { ADMINS } from '../domain/roles';
import { id, instant, pageInput, pageOf } from './fields';
import { defineOperation } from './operation';

/** Each kind of change that is logged, with how its before and after are shown. */
export const ACTIVITY_FIGURES = {
  invited: 'role',
  inviteRevoked: 'role',
  joined: 'role',
  role: 'role',
  memberParty: 'text',
  removed: 'role',
  companyName: 'text',
  currency: 'text',
  overtimeFactor: 'number',
  dayHours: 'number',
  recoveryCapPct: 'percent',
  taxName: 'text',
  withholdingName: 'text',
  payoutFeeFlat: 'money',
  payoutFeePct: 'percent',
  payoutFeeCap: 'money',
  budget: 'money',
  projectClosed: 'text',
  projectReopened: 'text',
  boqRate: 'rate',
  retention: 'percent',
  dailyWage: 'rate',
  pieceRate: 'rate',
  bankDetails: 'text',
} as const;

export type ActivityKind = keyof typeof ACTIVITY_FIGURES;

const activitySchema = z.object({
  id,
  kind: z.enum(Object.keys(ACTIVITY_FIGURES) as ActivityKind[]),
  actorId: id,
  /** Null once the account is deleted. */
  actorName: z.string().nullable(),
  /** A member, party, project or BOQ item. Null for the company itself. */
  subjectId: id.nullable(),
  subjectName: z.string().nullable(),
  before: z.string().nullable(),
  after: z.string().nullable(),
  at: instant,
});
export type Activity = z.infer<typeof activitySchema>;

export const activityApi = {
  list: defineOperation({
    summary:
      'List who changed roles, rates, budgets, settings and bank details',
    method: 'GET',
    path: '/activity',
    access: ADMINS,
    input: pageInput,
    output: pageOf(activitySchema),
    reads: ['company', 'members', 'projects', 'boq', 'parties', 'workers'],
  }),
};
