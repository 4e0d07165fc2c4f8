import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { companyClosed } from '../erasure';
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
  listeners: [
    on(companyClosed, async context => {
      await context.tx.delete(alerts).where(owned(context, alerts));
    }),
  ],
};
