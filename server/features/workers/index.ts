import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { payChanged } from './changePay';
export { stintsChanged, workerLeft } from './changeStints';
export { readWorker } from './queries';
export { payTerms, termsFor, workers, type WorkerRow } from './tables';

export const workersSlice: ServerSlice = { routes };
