import { changeOrderApi } from '../../../core/contracts/changeOrders';
import { handle, type Route } from '../../shared/http/route';
import { decide } from '../approvals';
import { findProject } from '../projects';
import { changeApproval } from './approval';
import { deleteChangeOrder, draftChangeOrder, editChangeOrder } from './drafts';
import { listChangeOrders, readChangeEffect, readChangeOrder } from './queries';

export const routes: Route[] = [
  handle(changeOrderApi.list, listChangeOrders),
  handle(changeOrderApi.read, (context, { id }) =>
    readChangeOrder(context, id),
  ),
  handle(changeOrderApi.effect, async (context, { id }) => {
    await findProject(context, id);
    return readChangeEffect(context, id);
  }),
  handle(changeOrderApi.create, draftChangeOrder),
  handle(changeOrderApi.update, editChangeOrder),
  handle(changeOrderApi.remove, deleteChangeOrder),
  handle(changeOrderApi.verify, decide(changeApproval, 'verify')),
  handle(changeOrderApi.reject, decide(changeApproval, 'reject')),
  handle(changeOrderApi.approve, decide(changeApproval, 'approve')),
];
