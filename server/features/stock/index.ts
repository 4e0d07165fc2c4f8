import { foldNightly } from '../../shared/database/runningSums';
import type { ServerSlice } from '../../shared/slice';
import { countRoutes } from './countHandlers';
import { importRoutes } from './importMaterials';
import { listeners } from './listeners';
import { materialRoutes } from './materialHandlers';
import { movementRoutes } from './movementHandlers';
import { stockSums } from './tables';

export {
  isAcceptedDelivery,
  isAcceptedIn,
  isStanding,
  movementCost,
  movementTotals,
  totalsIn,
} from './conditions';
export {
  deliveriesAccepted,
  receiptCancelled,
  type AcceptedDelivery,
} from './events';
export { readStock, withFigures } from './materialFigures';
export { readMovements } from './movementQueries';
export { materials, stockCounts, stockSums, stockTransactions } from './tables';

export const stockSlice: ServerSlice = {
  routes: [
    ...materialRoutes,
    ...movementRoutes,
    ...countRoutes,
    ...importRoutes,
  ],
  listeners,
  jobs: [foldNightly(stockSums.qty, stockSums.value, stockSums.costAdjustment)],
};
