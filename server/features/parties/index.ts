import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { becomingVendor, refuseOtherParty, refuseWorker } from './checks';
export { parties } from './tables';

export const partiesSlice: ServerSlice = { routes };
