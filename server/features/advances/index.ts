import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { blankOnClose } from '../erasure';
import { entriesOffset } from '../ledger';
import { workerLeft } from '../workers';
import { routes } from './handlers';
import { callInAdvances } from './recovery';
import { advances } from './tables';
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
  listeners: [
    on(entriesOffset, undoOnOffset),
    on(workerLeft, (context, { projectId, partyId }) =>
      callInAdvances(context, projectId, partyId),
    ),
    blankOnClose(advances, { note: null }),
  ],
};
