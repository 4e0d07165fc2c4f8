import { itemCheckApi, traceApi } from '../../core/contracts/materialQuality';
import { progressApi } from '../../core/contracts/progress';
import {
  normApi,
  reconciliationApi,
} from '../../core/contracts/reconciliation';
import { today } from '../support/company';
import { right } from '../support/rights/right';
import { issued, received, STORE_USERS } from '../support/rights/stock';

const ENGINEERS = ['admin', 'engineer'];

async function aNorm(world) {
  const { materialId, boqItemId } = await issued(world);
  return { materialId, boqItemId, qtyPerUnit: '7' };
}
const newNorm = async world =>
  world.admin.call(normApi.set, await aNorm(world));
const aCheck = async ({ addBoqItem, partyId }) => ({
  boqItemId: (await addBoqItem()).id,
  stage: 'installation',
  outcome: 'failed',
  remarks: 'Honeycombing',
  partyId,
});

export const rights = [
  right(reconciliationApi.use, STORE_USERS, async world => {
    const { projectId, materialId } = await received(world);
    return { projectId, materialId, by: 'vendor' };
  }),
  right(reconciliationApi.read, STORE_USERS, ({ projectId }) => ({
    id: projectId,
  })),
  right(reconciliationApi.chargeExcess, ENGINEERS, async world => {
    const { admin, partyId } = world;
    const { materialId, boqItemId } = await newNorm(world);
    await admin.call(progressApi.log, {
      boqItemId,
      partyId,
      qty: '1',
      date: today(),
    });
    return { materialId, partyId };
  }),
  right(normApi.list, STORE_USERS, async world => ({
    projectId: world.projectId,
    boqItemId: (await newNorm(world)).boqItemId,
  })),
  right(normApi.set, ENGINEERS, aNorm),
  right(normApi.remove, ENGINEERS, async world => ({
    id: (await newNorm(world)).id,
  })),
  right(traceApi.deliveries, STORE_USERS, async world => ({
    id: (await issued(world)).boqItemId,
  })),
  right(traceApi.destinations, STORE_USERS, async world => ({
    id: (await received(world)).id,
  })),
  right(itemCheckApi.list, ENGINEERS, async world => {
    const { projectId, boqItemId } = await world.admin.call(
      itemCheckApi.record,
      await aCheck(world),
    );
    return { projectId, boqItemId };
  }),
  right(itemCheckApi.record, ENGINEERS, aCheck),
];
