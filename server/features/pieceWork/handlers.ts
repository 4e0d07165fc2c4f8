import { eq } from 'drizzle-orm';
import { pieceWorkApi, pieceWorkKind } from '../../../core/contracts/pieceWork';
import { one } from '../../shared/database/records';
import { handleQueued } from '../../shared/http/queuedRoute';
import { handle, type Route } from '../../shared/http/route';
import { listPieceWork, readItemTotals, readPieceEntries } from './queries';
import { pieceWork } from './tables';
import { correctPieceWork, logPieceWork } from './writePieceWork';

export const routes: Route[] = [
  handle(pieceWorkApi.list, listPieceWork),
  handle(pieceWorkApi.read, (context, { id }) =>
    one(readPieceEntries(context, [id])),
  ),
  handle(pieceWorkApi.totals, async (context, { projectId }) => ({
    items: await readItemTotals(context, eq(pieceWork.projectId, projectId)),
  })),
  handleQueued(pieceWorkKind, {
    apply: logPieceWork,
    read: readPieceEntries,
  }),
  handle(pieceWorkApi.correct, correctPieceWork),
];
