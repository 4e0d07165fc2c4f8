import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { partyAnonymised } from '../erasure';
import { becomingVendor } from '../parties';
import { refuseIfLeadsGang } from './checks';
import { forgetWorker } from './eraseWorker';
import { routes } from './handlers';

export { payChanged } from './changePay';
export { stintsChanged, workerLeft } from './changeStints';
export { workerErased } from './eraseWorker';
export { payTerms, termsFor, workers, type WorkerRow } from './tables';

export const workersSlice: ServerSlice = {
  routes,
  listeners: [
    on(partyAnonymised, forgetWorker),
    on(becomingVendor, refuseIfLeadsGang),
  ],
};
