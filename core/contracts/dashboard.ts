import * as z from 'zod';
import { OUTLOOKS } from '../domain/completion';
import { SITE_MANAGERS } from '../domain/roles';
import { byId, decimal } from './fields';
import { defineOperation } from './operation';

const dashboardSchema = z.object({
  /** Null for engineers. */
  budget: decimal.nullable(),
  plannedValue: decimal,
  installedValue: decimal,
  remainingValue: decimal,
  percentComplete: decimal.nullable(),
  /** With no item counted above its plan. */
  cappedPercentComplete: decimal.nullable(),
  productionRate: decimal,
  outlook: z.enum(OUTLOOKS),
  estimatedCompletion: z.string().nullable(),
  production: z.array(z.object({ date: z.string(), value: decimal })),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardApi = {
  read: defineOperation({
    summary: 'Read a project’s key figures',
    method: 'GET',
    path: '/projects/:id/dashboard',
    access: SITE_MANAGERS,
    input: byId,
    output: dashboardSchema,
    reads: ['projects', 'boq', 'progress'],
  }),
};
