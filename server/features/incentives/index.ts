import { incentiveApi } from '../../../core/contracts/incentives';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { changeRevised } from '../changeOrders';
import { companyClosed } from '../erasure';
import { followLumpSum } from './firmIncentives';
import { listIncentives, readIncentive } from './queries';
import { incentives } from './tables';
import { cancelIncentive, giveIncentive } from './writeIncentive';

export { incentives, incentiveShares } from './tables';
export { sharesWritten } from './writeIncentive';

export const incentivesSlice: ServerSlice = {
  routes: [
    handle(incentiveApi.list, listIncentives),
    handle(incentiveApi.read, readIncentive),
    handle(incentiveApi.give, giveIncentive),
    handle(incentiveApi.cancel, cancelIncentive),
  ],
  listeners: [
    on(changeRevised, followLumpSum),
    on(companyClosed, async context => {
      await context.tx
        .update(incentives)
        .set({ reason: '' })
        .where(owned(context, incentives));
    }),
  ],
};
