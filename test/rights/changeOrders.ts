import { approvalQueueApi } from '../../core/contracts/approvalQueue';
import { changeOrderApi } from '../../core/contracts/changeOrders';
import { billingOf } from '../support/bills';
import { right } from '../support/rights/right';
import { changesOf } from '../support/tenders';

const MANAGERS = ['admin', 'engineer'];
const READERS = [...MANAGERS, 'contractor'];

const lumpSum = stage => async world => ({
  id: (await changesOf(world)[stage]({ amount: '100' })).id,
});

export const rights = [
  right(changeOrderApi.list, READERS, async world => {
    await lumpSum('approved')(world);
    return billingOf(world).account;
  }),
  right(changeOrderApi.read, READERS, lumpSum('approved')),
  right(changeOrderApi.effect, MANAGERS, world => ({ id: world.projectId })),
  right(changeOrderApi.create, MANAGERS, world =>
    changesOf(world).input({ amount: '100' }),
  ),
  right(changeOrderApi.create, MANAGERS, async world => {
    const { workOrderId, boqItemId } = await billingOf(world).order();
    return changesOf(world).input({
      workOrderId,
      lines: [{ boqItemId, qty: '5' }],
    });
  }),
  right(changeOrderApi.update, MANAGERS, lumpSum('drafted')),
  right(changeOrderApi.remove, MANAGERS, lumpSum('drafted')),
  right(changeOrderApi.verify, MANAGERS, lumpSum('drafted')),
  right(changeOrderApi.reject, MANAGERS, lumpSum('verified')),
  right(changeOrderApi.approve, ['admin'], lumpSum('verified')),
  right(approvalQueueApi.list, MANAGERS, async world => {
    await lumpSum('drafted')(world);
    return { projectId: world.projectId };
  }),
];
