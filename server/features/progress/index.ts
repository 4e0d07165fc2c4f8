import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';
import { listeners } from './listeners';

export { progressCorrected } from './correctProgress';
export { progressEntries, progressTotals } from './tables';

export const progressSlice: ServerSlice = { routes, listeners };
