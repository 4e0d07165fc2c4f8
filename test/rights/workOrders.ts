import { workOrderApi } from '../../core/contracts/workOrders';
import { right } from '../support/rights/right';

const WRITERS = ['admin', 'engineer'];
const READERS = [...WRITERS, 'contractor'];

const anOrder = async ({ projectId, partyId, addBoqItem }) => ({
  projectId,
  partyId,
  lines: [{ boqItemId: (await addBoqItem()).id, qty: '10', rate: '40' }],
});
const madeBy = role => async world => ({
  id: (await world[role].call(workOrderApi.create, await anOrder(world))).id,
});
const drafted = madeBy('engineer');
const inForce = madeBy('admin');

export const rights = [
  right(workOrderApi.list, READERS, async world => {
    await inForce(world);
    return { projectId: world.projectId, partyId: world.partyId };
  }),
  right(workOrderApi.read, READERS, inForce),
  right(workOrderApi.ordered, WRITERS, async world => {
    await inForce(world);
    return { projectId: world.projectId };
  }),
  right(workOrderApi.create, WRITERS, anOrder),
  right(workOrderApi.update, WRITERS, async world => ({
    ...(await drafted(world)),
    lines: (await anOrder(world)).lines,
  })),
  right(workOrderApi.remove, WRITERS, drafted),
  right(workOrderApi.approve, ['admin'], drafted),
  right(workOrderApi.reject, ['admin'], drafted),
  right(workOrderApi.close, ['admin'], inForce),
  right(workOrderApi.reopen, ['admin'], async world => ({
    id: (await world.admin.call(workOrderApi.close, await inForce(world))).id,
  })),
];
