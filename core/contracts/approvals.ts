import * as z from 'zod';
import { APPROVAL_EVENTS, APPROVAL_STATES } from '../domain/approval';
import { id, instant, reason } from './fields';

/** What every record that is verified and approved adds to its own fields. */
export const approvalSchema = z.object({
  id,
  state: z.enum(APPROVAL_STATES),
  createdBy: id,
  createdAt: instant,
  verifiedBy: id.nullable(),
  approvedBy: id.nullable(),
  timeline: z.array(
    z.object({
      event: z.enum(APPROVAL_EVENTS),
      at: instant,
      by: id,
      byName: z.string().nullable(),
      reason: z.string().nullable(),
    }),
  ),
});
export type Approval = z.infer<typeof approvalSchema>;

/** The input of `verify`, `approve` and `reject`. */
export const decisionInput = z.object({
  id,
  reason: reason.nullish(),
  /** The length of the timeline that the caller saw. If it has grown since, the answer is 409. */
  version: z.number().int().optional(),
});
export type Decision = z.infer<typeof decisionInput>;

export const approvalStateFilter = z.enum(APPROVAL_STATES).optional();
