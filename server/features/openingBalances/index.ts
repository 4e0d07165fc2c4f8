import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { companyClosed } from '../erasure';
import { entriesOffset } from '../ledger';
import { recordOffset } from './approval';
import { routes } from './handlers';
import { openingBalances } from './tables';

export { openingBalances } from './tables';

export const openingBalancesSlice: ServerSlice = {
  routes,
  listeners: [
    on(entriesOffset, recordOffset),
    on(companyClosed, async context => {
      await context.tx
        .update(openingBalances)
        .set({ note: null, steps: stepsWithoutReasons })
        .where(owned(context, openingBalances));
    }),
  ],
};
