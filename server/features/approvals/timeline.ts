import type { Approval } from '../../../core/contracts/approvals';
import {
  isUndecided,
  type ApprovalEvent,
  type ApprovalStep,
} from '../../../core/domain/approval';
import { conflict } from '../../../core/domain/refusal';
import type { Context, MemberContext } from '../../shared/context';
import { amongIds } from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import type { Offset } from '../ledger';
import type { ApprovalFields } from './columns';

export const stepOf = (
  { now, userId }: MemberContext,
  event: ApprovalEvent,
  reason?: string | null,
): ApprovalStep => ({
  event,
  at: now,
  by: userId,
  reason: reason ?? null,
});

/** The approval columns of a new record. */
export const asNewDraft = (context: MemberContext): ApprovalFields => ({
  state: 'draft',
  createdBy: context.userId,
  createdAt: context.now,
  verifiedBy: null,
  approvedBy: null,
  steps: [stepOf(context, 'created')],
});

export function refuseIfDecided(record: ApprovalFields): void {
  if (!isUndecided(record)) {
    throw conflict(record);
  }
}

/** An edit undoes verification. */
export function afterEdit(
  context: MemberContext,
  record: ApprovalFields,
): Partial<ApprovalFields> {
  refuseIfDecided(record);
  return {
    state: 'draft',
    verifiedBy: null,
    steps: [...record.steps, stepOf(context, 'edited')],
  };
}

export const afterOffset = (
  context: MemberContext,
  { state, steps }: ApprovalFields,
  { isWhole, reason }: Offset,
): Partial<ApprovalFields> => ({
  state: isWhole ? 'offset' : state,
  steps: [...steps, stepOf(context, 'offset', reason)],
});

export async function withTimelines<Row extends ApprovalFields>(
  { tx }: Context,
  rows: Row[],
): Promise<(Row & Pick<Approval, 'timeline'>)[]> {
  const userIds = new Set(rows.flatMap(row => row.steps.map(step => step.by)));
  const people = await tx
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(amongIds(users.id, [...userIds]));
  const names = new Map(people.map(({ id, name }) => [id, name]));
  return rows.map(row => ({
    ...row,
    timeline: row.steps.map(step => ({
      ...step,
      byName: names.get(step.by) ?? null,
    })),
  }));
}
