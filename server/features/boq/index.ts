import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { appendBoqItems } from './positions';
export { boqItems } from './tables';

export const boqSlice: ServerSlice = { routes };
