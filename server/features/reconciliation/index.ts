import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { readStandingChecks } from './itemChecks';
export { reconcile } from './reconcile';

export const reconciliationSlice: ServerSlice = { routes };
