import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { deliveriesAccepted, receiptCancelled } from '../stock';
import { fillIndents, unfillIndents } from './fillIndents';
import { routes } from './handlers';

export { indents } from './tables';

export const indentsSlice: ServerSlice = {
  routes,
  listeners: [
    on(deliveriesAccepted, fillIndents),
    on(receiptCancelled, unfillIndents),
  ],
};
