import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { blankOnClose } from '../erasure';
import { deliveriesAccepted, receiptCancelled } from '../stock';
import { fillIndents, unfillIndents } from './fillIndents';
import { routes } from './handlers';
import { indents } from './tables';

export { indentFills, indentLines, indents } from './tables';

export const indentsSlice: ServerSlice = {
  routes,
  listeners: [
    on(deliveriesAccepted, fillIndents),
    on(receiptCancelled, unfillIndents),
    blankOnClose(indents, { remarks: null, reason: null }),
  ],
};
