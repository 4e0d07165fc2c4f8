import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { entriesOffset } from '../ledger';
import { routes } from './handlers';
import { undoOnOffset } from './undoOnOffset';

export { recordAdvance } from './giveAdvance';
export {
  callInAdvances,
  postWithRecoveries,
  readOpenAdvances,
} from './recovery';
export { advances } from './tables';

export const advancesSlice: ServerSlice = {
  routes,
  listeners: [on(entriesOffset, undoOnOffset)],
};
