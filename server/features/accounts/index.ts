import type { ServerSlice } from '../../shared/slice';
import { sweepCodesAndCounts } from './codes';
import { routes } from './handlers';
import { limitCallers } from './limitCallers';

export { accountReclaimed } from './entrance';
export { spendAttempt, type Limit } from './limits';
export { verifyPin, verifyPinOrDevice } from './pin';
export { proveOwner } from './proveOwner';
export { moveSession } from './sessions';

export const accountsSlice: ServerSlice = {
  routes,
  jobs: [sweepCodesAndCounts],
  extend: limitCallers,
};
