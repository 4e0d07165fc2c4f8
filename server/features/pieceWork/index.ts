import type { ServerSlice } from '../../shared/slice';
import { blankOnClose } from '../erasure';
import { routes } from './handlers';
import { pieceWork } from './tables';

export { lockEarners, lockRoll, type Earner } from './lockEarners';
export { itemsAboveMeasured } from './queries';
export { pieceWork } from './tables';
export { pieceWorkWritten } from './writePieceWork';

export const pieceWorkSlice: ServerSlice = {
  routes,
  listeners: [blankOnClose(pieceWork, { reason: null })],
};
