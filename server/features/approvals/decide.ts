import { inArray, isNull, ne } from 'drizzle-orm';
import type { Decision } from '../../../core/contracts/approvals';
import type { ApprovalAction } from '../../../core/domain/approval';
import { conflict, Refusal } from '../../../core/domain/refusal';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { owned, updateOwned } from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { lockLedger } from '../ledger';
import type { ApprovalFields } from './columns';
import {
  lockAndRead,
  readAndAlert,
  type Approvable,
  type ApprovalSubject,
} from './subject';
import { stepOf } from './timeline';

async function refusalOfOwnVerification(
  context: MemberContext,
): Promise<Refusal> {
  const colleagues = await context.tx.$count(
    members,
    owned(
      context,
      members,
      inArray(members.role, SITE_MANAGERS),
      isNull(members.removedAt),
      ne(members.id, context.userId),
    ),
  );
  return new Refusal(colleagues ? 'verifierCannotApprove' : 'inviteAVerifier');
}

async function carryOut<Item extends Approvable>(
  context: MemberContext,
  subject: ApprovalSubject<Item>,
  record: Item,
  action: ApprovalAction,
  reason: Decision['reason'],
): Promise<Partial<ApprovalFields> & Pick<ApprovalFields, 'steps'>> {
  switch (action) {
    case 'reject':
      await subject.onReject?.(context, record);
      return { verifiedBy: null, steps: [stepOf(context, 'rejected', reason)] };
    case 'verify':
      await subject.onVerify?.(context, record);
      return {
        verifiedBy: context.userId,
        steps: [stepOf(context, 'verified', reason)],
      };
    case 'approve': {
      if (record.verifiedBy === context.userId) {
        throw await refusalOfOwnVerification(context);
      }
      const state = await subject.onApprove(context, record);
      const posting = state === 'posted' ? [stepOf(context, 'posted')] : [];
      return {
        state,
        approvedBy: context.userId,
        steps: [stepOf(context, 'approved', reason), ...posting],
      };
    }
  }
}

/** The handler of a record's `verify`, `approve` or `reject`. */
export const decide =
  <Item extends Approvable>(
    subject: ApprovalSubject<Item>,
    action: ApprovalAction,
  ) =>
  async (
    context: MemberContext,
    { id, reason, version }: Decision,
  ): Promise<Item> => {
    if (action === 'approve') {
      await lockLedger(context);
    }
    const record = await lockAndRead(context, subject, id);
    const state = nextState(
      subject.workflowOf(record),
      record,
      action,
      context.role,
    );
    if (version !== undefined && version !== record.steps.length) {
      throw conflict(record);
    }
    const changes = await carryOut(context, subject, record, action, reason);
    await updateOwned(context, subject.table, id, {
      state,
      ...changes,
      steps: [...record.steps, ...changes.steps],
    });
    return readAndAlert(context, subject, id);
  };
