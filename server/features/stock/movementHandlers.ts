import { stockApi, stockTxnKind } from '../../../core/contracts/stock';
import { one } from '../../shared/database/records';
import { handleQueued } from '../../shared/http/queuedRoute';
import { handle, type Route } from '../../shared/http/route';
import { correctMovement } from './correctMovement';
import { listMovements, readMovements } from './movementQueries';
import { recordMovements } from './recordMovements';

export const movementRoutes: Route[] = [
  handle(stockApi.list, listMovements),
  handle(stockApi.read, (context, { id }) => one(readMovements(context, [id]))),
  handleQueued(stockTxnKind, { apply: recordMovements, read: readMovements }),
  handle(stockApi.correct, (context, { id, reason, ...changes }) =>
    correctMovement(context, { id, reason }, changes),
  ),
  handle(stockApi.cancel, correctMovement),
];
