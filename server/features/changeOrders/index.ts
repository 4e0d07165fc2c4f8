import { changeOrderApi } from '../../../core/contracts/changeOrders';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { decide, stepsWithoutReasons } from '../approvals';
import { companyClosed } from '../erasure';
import { entriesOffset } from '../ledger';
import { findProject } from '../projects';
import { changeApproval, undoOnOffset } from './approval';
import { deleteChangeOrder, draftChangeOrder, editChangeOrder } from './drafts';
import { listChangeOrders, readChangeEffect, readChangeOrder } from './queries';
import { changeOrders } from './tables';

export { changeRevised } from './approval';
export { deleteChangeOrder, draftChangeOrder } from './drafts';
export { changeOrders } from './tables';

export const changeOrdersSlice: ServerSlice = {
  routes: [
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
  ],
  listeners: [
    on(entriesOffset, undoOnOffset),
    on(companyClosed, async context => {
      await context.tx
        .update(changeOrders)
        .set({ reason: '', steps: stepsWithoutReasons })
        .where(owned(context, changeOrders));
    }),
  ],
};
