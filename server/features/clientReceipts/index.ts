import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import type { ServerSlice } from '../../shared/slice';
import { companyClosed } from '../erasure';
import { routes } from './handlers';
import { clientReceipts } from './tables';

export { clientReceipts } from './tables';

export const clientReceiptsSlice: ServerSlice = {
  routes,
  listeners: [
    on(companyClosed, async context => {
      await context.tx
        .update(clientReceipts)
        .set({ reference: null, note: null })
        .where(owned(context, clientReceipts));
    }),
  ],
};
