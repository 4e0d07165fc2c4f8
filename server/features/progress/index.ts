import { foldNightly } from '../../shared/database/runningSums';
import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';
import { listeners } from './listeners';
import { progressSums } from './tables';

export { progressCorrected } from './correctProgress';
export { progressEntries, progressSums, progressTotals } from './tables';
export { readValueBy } from './installedValue';

export const progressSlice: ServerSlice = {
  routes,
  listeners,
  jobs: [foldNightly(progressSums.value)],
};
