import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { companyClosed } from '../erasure';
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
    on(companyClosed, async context => {
      await context.tx
        .update(indents)
        .set({ remarks: null, reason: null })
        .where(owned(context, indents));
    }),
  ],
};
