import type { ServerSlice } from '../../shared/slice';
import { deleteOnClose } from '../erasure';
import { routes } from './handlers';
import { tenders } from './tables';

export const tendersSlice: ServerSlice = {
  routes,
  listeners: [deleteOnClose(tenders)],
};
