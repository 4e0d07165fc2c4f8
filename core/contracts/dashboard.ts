import * as z from 'zod';
import { OUTLOOKS } from '../domain/completion';
import { CONCERN_KINDS } from '../domain/concerns';
import { ADMINS, SITE_MANAGERS } from '../domain/roles';
import { costsSchema } from './budget';
import { byId, decimal, id, nothing } from './fields';
import { defineOperation, type Topic } from './operation';

export const PROGRESS_TOPICS: readonly Topic[] = [
  'projects',
  'boq',
  'progress',
];
export const COST_TOPICS: readonly Topic[] = [
  ...PROGRESS_TOPICS,
  'attendance',
  'bills',
  'company',
  'ledger',
  'orders',
  'parties',
  'payouts',
  'payroll',
  'stock',
  'workers',
];

/** A day that is worked out, and so may lie beyond any that can be entered. */
export const farDay = z.string();

const dashboardSchema = z.object({
  plannedValue: decimal,
  installedValue: decimal,
  remainingValue: decimal,
  percentComplete: decimal.nullable(),
  /** With no item counted above its plan. */
  cappedPercentComplete: decimal.nullable(),
  /** Installed in the last 14 days. */
  recentValue: decimal,
  productionRate: decimal,
  outlook: z.enum(OUTLOOKS),
  estimatedCompletion: farDay.nullable(),
  /** This and all below are null for engineers. */
  budget: decimal.nullable(),
  committed: decimal.nullable(),
  spent: decimal.nullable(),
  paid: decimal.nullable(),
  projectedCost: decimal.nullable(),
  /** The same five, with their working and their categories. */
  costs: costsSchema.nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const scheduleSchema = z.object({
  /** Where the plan stands today. */
  plannedPercent: decimal,
  /** Null once the work is complete or closed, and with too little to go by. */
  forecast: z
    .object({ likely: farDay, earliest: farDay, latest: farDay })
    .nullable(),
  /** From the planned end to the likely finish; below zero it is early. */
  daysLate: z.number().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const FIRST_STEPS = [
  'boq',
  'team',
  'parties',
  'materials',
  'workers',
  'progress',
] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

const ofProject = {
  method: 'GET',
  access: SITE_MANAGERS,
  input: byId,
} as const;

export const dashboardApi = {
  read: defineOperation({
    ...ofProject,
    summary: 'Read a project’s key figures',
    path: '/projects/:id/dashboard',
    output: dashboardSchema,
    reads: COST_TOPICS,
  }),
  schedule: defineOperation({
    ...ofProject,
    summary: 'Forecast a project’s likely finish, with an 80% range',
    path: '/projects/:id/forecast',
    output: scheduleSchema,
    reads: PROGRESS_TOPICS,
  }),
  concerns: defineOperation({
    ...ofProject,
    summary:
      'Sum up short stock, excess use, overdue notes and waiting approvals. Only admins get amounts.',
    path: '/projects/:id/concerns',
    output: z.object({
      items: z.array(
        z.object({
          kind: z.enum(CONCERN_KINDS),
          count: z.number(),
          amount: decimal.nullable(),
          days: z.number().nullable(),
          worst: z.object({ id, name: z.string() }).nullable(),
        }),
      ),
    }),
    reads: [
      ...PROGRESS_TOPICS,
      'bills',
      'fieldNotes',
      'indents',
      'ledger',
      'orders',
      'payroll',
      'stock',
    ],
  }),
  firstSteps: defineOperation({
    summary: 'List the first steps that the company has taken',
    method: 'GET',
    path: '/company/first-steps',
    access: ADMINS,
    input: nothing,
    output: z.object({ taken: z.array(z.enum(FIRST_STEPS)) }),
    reads: ['boq', 'members', 'parties', 'progress', 'stock', 'workers'],
  }),
};
