import * as z from 'zod';
import { SITE_MANAGERS } from '../domain/roles';
import { day, decimal, id, instant, pageInput, pageOf } from './fields';
import { defineOperation } from './operation';

const waitingSchema = z.object({
  /** The record's own id. */
  id,
  kind: z.enum([
    'bill',
    'changeOrder',
    'debitNote',
    'openingBalance',
    'workOrder',
    'indent',
    'stockCount',
    'payrollRun',
  ]),
  step: z.enum(['verify', 'approve']),
  projectId: id,
  projectName: z.string(),
  /** The party, or whoever asked. Null once their account is deleted. */
  name: z.string().nullable(),
  number: z.number().nullable(),
  text: z.string().nullable(),
  amount: decimal.nullable(),
  /** When an indent is needed, a count was made or a payroll run ends. */
  date: day.nullable(),
  since: instant,
});
export type Waiting = z.infer<typeof waitingSchema>;

export const approvalQueueApi = {
  list: defineOperation({
    summary:
      'All that waits for the caller to verify or approve, longest wait first',
    method: 'GET',
    path: '/approvals',
    access: SITE_MANAGERS,
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(waitingSchema),
    reads: ['bills', 'orders', 'ledger', 'indents', 'stock', 'payroll'],
  }),
};
