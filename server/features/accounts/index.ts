import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { moveSession } from './sessions';

export const accountsSlice: ServerSlice = { routes };
