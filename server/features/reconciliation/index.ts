import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { companyClosed } from '../erasure';
import { routes } from './handlers';
import { itemChecks } from './tables';

export { readStandingChecks } from './itemChecks';
export { reconcile, reconcileUseBy } from './reconcile';

export const reconciliationSlice: ServerSlice = {
  routes,
  listeners: [
    on(companyClosed, async context => {
      await context.tx.delete(itemChecks).where(owned(context, itemChecks));
    }),
  ],
};
