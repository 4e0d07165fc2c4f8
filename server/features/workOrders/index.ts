import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { blankOnClose } from '../erasure';
import { progressCorrected } from '../progress';
import { routes } from './handlers';
import { refuseCorrectionBelowBilled } from './measured';
import { workOrders } from './tables';

export { createWorkOrder, setOrderClosed } from './lifecycle';
export { lockBilling, refuseUnlessOpen } from './locks';
export { readItemWork } from './measured';
export { readOrderLines, readWorkOrder } from './queries';
export { workOrderLines, workOrders } from './tables';
export { moveQuantities, varyOrder } from './writeLines';

export const workOrdersSlice: ServerSlice = {
  routes,
  listeners: [
    on(progressCorrected, refuseCorrectionBelowBilled),
    blankOnClose(workOrders, { title: null, steps: stepsWithoutReasons }),
  ],
};
