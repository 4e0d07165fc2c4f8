import { workOrderApi } from '../../../core/contracts/workOrders';
import { handle, type Route } from '../../shared/http/route';
import { decide } from '../approvals';
import {
  closeOrReopen,
  createWorkOrder,
  deleteWorkOrder,
  editWorkOrder,
  orderApproval,
} from './lifecycle';
import { listWorkOrders, readOrdered, readWorkOrder } from './queries';

export const routes: Route[] = [
  handle(workOrderApi.list, listWorkOrders),
  handle(workOrderApi.read, (context, { id }) => readWorkOrder(context, id)),
  handle(workOrderApi.ordered, async (context, { projectId }) => ({
    items: await readOrdered(context, [projectId]),
  })),
  handle(workOrderApi.create, createWorkOrder),
  handle(workOrderApi.update, editWorkOrder),
  handle(workOrderApi.remove, deleteWorkOrder),
  handle(workOrderApi.approve, decide(orderApproval, 'approve')),
  handle(workOrderApi.reject, decide(orderApproval, 'reject')),
  handle(workOrderApi.close, closeOrReopen(true)),
  handle(workOrderApi.reopen, closeOrReopen(false)),
];
