import type { AlertKind } from '../../../core/contracts/alertKinds';
import type { ApprovalWorkflow } from '../../../core/domain/approval';
import type { MemberContext } from '../../shared/context';
import type { CompanyTable } from '../../shared/database/columns';
import { findOwned } from '../../shared/database/records';
import { raiseAlert, withdrawAlert, type NewAlert } from '../alerts';
import type { ApprovalFields } from './columns';

export interface Approvable extends ApprovalFields {
  id: string;
  projectId: string;
}

/** A sort of record that goes through approval. */
export interface ApprovalSubject<Item extends Approvable> {
  /** A table with `approvalColumns`. */
  table: CompanyTable;
  workflowOf(record: Item): ApprovalWorkflow;
  /** The record as its operations answer it. */
  read(context: MemberContext, id: string): Promise<Item>;
  /** What tells people that a step waits for them. */
  alertKinds: { verify?: AlertKind; approve: AlertKind };
  alertParamsOf(record: Item): NewAlert['params'];
  /** Runs with the record locked, and refuses by throwing. */
  onVerify?(context: MemberContext, record: Item): Promise<void>;
  onReject?(context: MemberContext, record: Item): Promise<void>;
  /** Runs with the ledger and the record locked. Says whether anything was posted. */
  onApprove(
    context: MemberContext,
    record: Item,
  ): Promise<'posted' | 'approved'>;
}

export async function lockAndRead<Item extends Approvable>(
  context: MemberContext,
  subject: ApprovalSubject<Item>,
  id: string,
): Promise<Item> {
  await findOwned(context, subject.table, id, 'lock');
  return subject.read(context, id);
}

/** The last thing that every write does: it alerts whoever must act next, and nobody else any more. */
export async function readAndAlert<Item extends Approvable>(
  context: MemberContext,
  subject: ApprovalSubject<Item>,
  id: string,
): Promise<Item> {
  const record = await subject.read(context, id);
  for (const action of ['verify', 'approve'] as const) {
    const kind = subject.alertKinds[action];
    const { from, roles } = subject.workflowOf(record)[action];
    if (kind && from.includes(record.state)) {
      await raiseAlert(context, {
        kind,
        refId: id,
        projectId: record.projectId,
        to: { roles },
        params: subject.alertParamsOf(record),
        seenBy: context.userId,
      });
    } else if (kind) {
      await withdrawAlert(context, kind, id);
    }
  }
  return record;
}
