import { eq } from 'drizzle-orm';
import { pieceWorkApi, pieceWorkKind } from '../../../core/contracts/pieceWork';
import { one, owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { handleQueued } from '../../shared/http/queuedRoute';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { companyClosed } from '../erasure';
import { listPieceWork, readItemTotals, readPieceEntries } from './queries';
import { pieceWork } from './tables';
import { correctPieceWork, logPieceWork } from './writePieceWork';

export { lockEarners, type Earner } from './lockEarners';
export { itemsAboveMeasured } from './queries';
export { pieceWork } from './tables';
export { pieceWorkWritten } from './writePieceWork';

export const pieceWorkSlice: ServerSlice = {
  routes: [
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
  ],
  listeners: [
    on(companyClosed, async context => {
      await context.tx
        .update(pieceWork)
        .set({ reason: null })
        .where(owned(context, pieceWork));
    }),
  ],
};
