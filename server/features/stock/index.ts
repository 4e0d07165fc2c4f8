import type { ServerSlice } from '../../shared/slice';
import { countRoutes } from './countHandlers';
import { importRoutes } from './importMaterials';
import { listeners } from './listeners';
import { materialRoutes } from './materialHandlers';
import { movementRoutes } from './movementHandlers';

export {
  isAcceptedDelivery,
  isStanding,
  movementCost,
  movementTotals,
} from './conditions';
export {
  deliveriesAccepted,
  receiptCancelled,
  type AcceptedDelivery,
} from './events';
export { readStock, withFigures } from './materialFigures';
export { readMovements } from './movementQueries';
export { materials, stockCounts, stockTransactions } from './tables';

export const stockSlice: ServerSlice = {
  routes: [
    ...materialRoutes,
    ...movementRoutes,
    ...countRoutes,
    ...importRoutes,
  ],
  listeners,
};
