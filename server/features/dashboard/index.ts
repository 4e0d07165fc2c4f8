import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { readProductivity, readTurnover } from './manpowerTrends';
export { readWorkValues } from './workValues';

export const dashboardSlice: ServerSlice = { routes };
