import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { stepsWithoutReasons } from '../approvals';
import { blankOnClose } from '../erasure';
import { entriesOffset } from '../ledger';
import { recordOffset } from './approval';
import { routes } from './handlers';
import { openingBalances } from './tables';

export { openingBalances } from './tables';

export const openingBalancesSlice: ServerSlice = {
  routes,
  listeners: [
    on(entriesOffset, recordOffset),
    blankOnClose(openingBalances, { note: null, steps: stepsWithoutReasons }),
  ],
};
