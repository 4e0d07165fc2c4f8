import type { Instant } from './calendar';
import { ADMINS, SITE_MANAGERS } from './roles';
import type { Workflow } from './workflow';

/** `approved` is the end for what posts nothing, such as a variation. */
export const APPROVAL_STATES = [
  'draft',
  'verified',
  'approved',
  'posted',
  'rejected',
  'offset',
] as const;
export type ApprovalState = (typeof APPROVAL_STATES)[number];
export type ApprovalAction = 'verify' | 'approve' | 'reject';
export type ApprovalWorkflow = Workflow<ApprovalState, ApprovalAction>;

/** For what the company will owe. Whoever verified may not approve. */
export const TWO_PERSON_APPROVAL: ApprovalWorkflow = {
  reject: { from: ['verified'], to: 'draft', roles: SITE_MANAGERS },
  verify: { from: ['draft'], to: 'verified', roles: SITE_MANAGERS },
  approve: { from: ['verified'], to: 'approved', roles: ADMINS },
};

/** For what lowers a balance. Nobody verifies, and a rejection is the end. */
export const ADMIN_APPROVAL: ApprovalWorkflow = {
  reject: { from: ['draft'], to: 'rejected', roles: ADMINS },
  verify: { from: [], to: 'verified', roles: SITE_MANAGERS },
  approve: { from: ['draft'], to: 'approved', roles: ADMINS },
};

/** Until it is decided, a record can be edited or deleted. */
export const isUndecided = ({ state }: { state: ApprovalState }): boolean =>
  state === 'draft' || state === 'verified';

export const APPROVAL_EVENTS = [
  'created',
  'edited',
  'certified',
  'verified',
  'rejected',
  'approved',
  'posted',
  'offset',
  'closed',
  'reopened',
] as const;
export type ApprovalEvent = (typeof APPROVAL_EVENTS)[number];

export interface ApprovalStep {
  event: ApprovalEvent;
  at: Instant;
  by: string;
  reason: string | null;
}
