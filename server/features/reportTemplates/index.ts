import type { ServerSlice } from '../../shared/slice';
import { deleteOnClose } from '../erasure';
import { routes } from './handlers';
import { reportTemplates } from './tables';

export { findTemplate } from './queries';
export { templateRemoved } from './writeTemplate';

export const reportTemplatesSlice: ServerSlice = {
  routes,
  listeners: [deleteOnClose(reportTemplates)],
};
