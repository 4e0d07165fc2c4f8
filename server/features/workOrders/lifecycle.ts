import { and, gt, or, type SQL } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  WorkOrder,
  workOrderApi,
} from '../../../core/contracts/workOrders';
import { ADMIN_APPROVAL } from '../../../core/domain/approval';
import { conflict, notAllowed, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import {
  deleteOwned,
  findOwned,
  one,
  updateOwned,
} from '../../shared/database/records';
import { raiseAlert, withdrawAlert } from '../alerts';
import {
  asNewDraft,
  readAndAlert,
  stepOf,
  type ApprovalSubject,
} from '../approvals';
import { parties, refuseWorker } from '../parties';
import { findProject, nextNumberOn, refuseIfClosed } from '../projects';
import { lockOrder } from './locks';
import { readWorkOrder } from './queries';
import { workOrderLines, workOrders, type OrderRow } from './tables';
import { linesOf, putLines } from './writeLines';

const tellContractor = (
  context: MemberContext,
  { id, projectId, partyId, number }: OrderRow,
): Promise<void> =>
  raiseAlert(context, {
    kind: 'orderPlaced',
    refId: id,
    projectId,
    to: { partyId },
    params: { number },
  });

export const orderApproval: ApprovalSubject<WorkOrder & OrderRow> = {
  table: workOrders,
  workflowOf: () => ADMIN_APPROVAL,
  read: readWorkOrder,
  alertKinds: { approve: 'orderToApprove' },
  alertParamsOf: ({ partyId, amount }) => ({ partyId, amount }),
  onReject: (context, { id, projectId, createdBy, number }) =>
    raiseAlert(context, {
      kind: 'orderRejected',
      refId: id,
      projectId,
      to: { userIds: [createdBy] },
      params: { number },
    }),
  async onApprove(context, order) {
    refuseIfClosed(await findProject(context, order.projectId), context.now);
    await tellContractor(context, order);
    return 'approved';
  },
};

/** An admin's is in force at once. Anyone else's waits for an admin. */
export async function createWorkOrder(
  context: MemberContext,
  {
    projectId,
    partyId,
    title,
    lines,
  }: ParsedInputOf<typeof workOrderApi.create>,
): Promise<WorkOrder> {
  const number = await nextNumberOn(context, projectId, workOrders);
  refuseIfClosed(await findProject(context, projectId), context.now);
  refuseWorker(await findOwned(context, parties, partyId));
  const draft = asNewDraft(context);
  const order = await one(
    context.tx
      .insert(workOrders)
      .values({
        projectId,
        partyId,
        title: title || null,
        number,
        ...draft,
        ...(context.role === 'admin' && {
          state: 'approved',
          approvedBy: context.userId,
          steps: [...draft.steps, stepOf(context, 'approved')],
        }),
      })
      .returning(),
  );
  await putLines(context, order, lines);
  if (order.state === 'approved') {
    await tellContractor(context, order);
  }
  return readAndAlert(context, orderApproval, order.id);
}

const isOnOpenBill = gt(workOrderLines.pendingQty, '0');
const isOnAnyBill = or(isOnOpenBill, gt(workOrderLines.billedQty, '0'));

const hasLine = async (
  context: MemberContext,
  id: string,
  condition: SQL | undefined,
): Promise<boolean> =>
  (await context.tx.$count(
    workOrderLines,
    and(linesOf(context, id), condition),
  )) > 0;

async function lockToChange(
  context: MemberContext,
  id: string,
): Promise<OrderRow> {
  const order = await lockOrder(context, id);
  if (order.state === 'approved' && context.role !== 'admin') {
    throw notAllowed();
  }
  return order;
}

export async function editWorkOrder(
  context: MemberContext,
  { id, title, lines }: ParsedInputOf<typeof workOrderApi.update>,
): Promise<WorkOrder> {
  const order = await lockToChange(context, id);
  if (order.isClosed) {
    throw conflict(await readWorkOrder(context, id));
  }
  if (lines) {
    if (await hasLine(context, id, isOnAnyBill)) {
      throw new Refusal('orderIsBilled');
    }
    await context.tx.delete(workOrderLines).where(linesOf(context, id));
    await putLines(context, order, lines);
  }
  await updateOwned(context, workOrders, id, {
    title: title === '' ? null : title,
    steps: [...order.steps, stepOf(context, 'edited')],
    state: order.state === 'rejected' ? 'draft' : order.state,
  });
  await withdrawAlert(context, 'orderRejected', id);
  return readAndAlert(context, orderApproval, id);
}

export async function deleteWorkOrder(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  await lockToChange(context, id);
  await deleteOwned(context, workOrders, id);
  await withdrawAlert(
    context,
    ['orderToApprove', 'orderRejected', 'orderPlaced'],
    id,
  );
}

/** Does nothing if the order is already so. */
export async function setOrderClosed(
  context: MemberContext,
  id: string,
  isClosed: boolean,
): Promise<void> {
  const order = await lockOrder(context, id);
  if (order.isClosed === isClosed) {
    return;
  }
  if (isClosed && (await hasLine(context, id, isOnOpenBill))) {
    throw new Refusal('orderHasOpenBills');
  }
  await updateOwned(context, workOrders, id, {
    isClosed,
    steps: [...order.steps, stepOf(context, isClosed ? 'closed' : 'reopened')],
  });
}

/** The handler of `close` or `reopen`. */
export const closeOrReopen =
  (isClosed: boolean) =>
  async (
    context: MemberContext,
    { id }: { id: string },
  ): Promise<WorkOrder> => {
    const order = await lockOrder(context, id);
    if (order.state !== 'approved' || order.isClosed === isClosed) {
      throw conflict(await readWorkOrder(context, id));
    }
    await setOrderClosed(context, id, isClosed);
    return readWorkOrder(context, id);
  };
