import type { ServerSlice } from '../../shared/slice';
import { deleteOnClose } from '../erasure';
import { routes } from './handlers';
import { retraceMoved } from './retrace';
import { itemChecks } from './tables';

export { readStandingChecks } from './itemChecks';
export { reconcile, reconcileUseBy } from './reconcile';

export const reconciliationSlice: ServerSlice = {
  routes,
  jobs: [retraceMoved],
  listeners: [deleteOnClose(itemChecks)],
};
