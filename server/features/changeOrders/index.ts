import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { blankOnClose } from '../erasure';
import { entriesOffset } from '../ledger';
import { undoOnOffset } from './approval';
import { routes } from './handlers';
import { changeOrders } from './tables';

export { changeRevised } from './approval';
export { deleteChangeOrder, draftChangeOrder } from './drafts';
export { changeOrders } from './tables';

export const changeOrdersSlice: ServerSlice = {
  routes,
  listeners: [
    on(entriesOffset, undoOnOffset),
    blankOnClose(changeOrders, { reason: '', steps: stepsWithoutReasons }),
  ],
};
