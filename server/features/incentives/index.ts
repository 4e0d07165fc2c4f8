import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { changeRevised } from '../changeOrders';
import { blankOnClose } from '../erasure';
import { followLumpSum } from './firmIncentives';
import { routes } from './handlers';
import { incentives } from './tables';

export { incentives, incentiveShares } from './tables';
export {
  closingRunsAsked,
  incentiveWritten,
  type SharedDay,
} from './writeIncentive';

export const incentivesSlice: ServerSlice = {
  routes,
  listeners: [
    on(changeRevised, followLumpSum),
    blankOnClose(incentives, { reason: '' }),
  ],
};
