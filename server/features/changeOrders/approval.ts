import { day } from '../../../core/contracts/fields';
import { TWO_PERSON_APPROVAL } from '../../../core/domain/approval';
import { addDays } from '../../../core/domain/calendar';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { findOwned, updateOwned } from '../../shared/database/records';
import { defineEvent, emit } from '../../shared/events';
import { afterOffset, type ApprovalSubject } from '../approvals';
import { postEntries, type Offset } from '../ledger';
import { findProject, projects } from '../projects';
import { readChangeOrder, type Change } from './queries';
import { changeOrders, type ChangeRow } from './tables';
import { applyVariation, priceLines } from './variations';

/** Told of a change order that was edited, or made void by deletion or an offset. */
export const changeRevised = defineEvent<ChangeRow & { isVoid: boolean }>(
  'changeRevised',
);

async function movePlannedEnd(
  context: CompanyContext,
  projectId: string,
  days: number,
): Promise<void> {
  if (days === 0) {
    return;
  }
  const project = await findProject(context, projectId, 'lock');
  const plannedEnd = addDays(project.plannedEnd, days);
  if (plannedEnd < project.startDate) {
    throw new Refusal('changeEndsBeforeStart');
  }
  if (!day.safeParse(plannedEnd).success) {
    throw new Refusal('notADate');
  }
  await updateOwned(context, projects, projectId, { plannedEnd });
}

export const changeApproval: ApprovalSubject<Change> = {
  table: changeOrders,
  workflowOf: () => TWO_PERSON_APPROVAL,
  read: readChangeOrder,
  alertKinds: { verify: 'changeToVerify', approve: 'changeToApprove' },
  alertParamsOf: ({ partyId, amount }) => ({ partyId, amount }),
  async onVerify(context, { workOrderId, lines }) {
    if (workOrderId) {
      await priceLines(context, workOrderId, lines);
    }
  },
  async onApprove(context, change) {
    const { id, projectId, partyId, workOrderId, amount, reason } = change;
    await movePlannedEnd(context, projectId, change.extraDays);
    if (workOrderId) {
      await applyVariation(context, workOrderId, change);
    }
    const [entry] = workOrderId
      ? []
      : await postEntries(context, [
          {
            kind: 'changeOrder',
            source: 'changeOrder',
            refId: id,
            projectId,
            partyId,
            amount,
            reason,
          },
        ]);
    await updateOwned(context, changeOrders, id, {
      approvedAt: context.now,
      ledgerEntryId: entry?.id,
    });
    return entry ? 'posted' : 'approved';
  },
};

/** An offset lump sum gives its days back too. */
export async function undoOnOffset(
  context: MemberContext,
  offset: Offset,
): Promise<void> {
  if (offset.source !== 'changeOrder') {
    return;
  }
  const change = await findOwned(context, changeOrders, offset.refId, 'lock');
  await movePlannedEnd(context, change.projectId, -change.extraDays);
  await updateOwned(
    context,
    changeOrders,
    change.id,
    afterOffset(context, change, offset),
  );
  await emit(context, changeRevised, { ...change, isVoid: true });
}
