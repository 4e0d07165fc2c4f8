import type { ServerSlice } from '../../shared/slice';
import { blankOnClose } from '../erasure';
import { routes } from './handlers';
import { clientReceipts } from './tables';

export { clientReceipts } from './tables';

export const clientReceiptsSlice: ServerSlice = {
  routes,
  listeners: [blankOnClose(clientReceipts, { reference: null, note: null })],
};
