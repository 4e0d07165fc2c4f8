import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { progressCorrected } from './correctProgress';
export { progressEntries } from './tables';

export const progressSlice: ServerSlice = { routes };
