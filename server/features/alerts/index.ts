import type { ServerSlice } from '../../shared/slice';
import { deleteOnClose } from '../erasure';
import { routes } from './handlers';
import { jobs } from './jobs';
import { mountSocket } from './socket';
import { alerts } from './tables';

export {
  raiseAlert,
  settleAlert,
  withdrawAlert,
  type NewAlert,
} from './raiseAlert';

export const alertsSlice: ServerSlice = {
  routes,
  jobs,
  extend: mountSocket,
  listeners: [deleteOnClose(alerts)],
};
