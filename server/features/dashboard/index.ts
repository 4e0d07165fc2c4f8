import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { readProductivity, readTurnover } from './manpowerTrends';

export const dashboardSlice: ServerSlice = { routes };
