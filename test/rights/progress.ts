import { progressApi } from '../../core/contracts/progress';
import { today } from '../support/company';
import { right } from '../support/rights/right';

const MEASURERS = ['admin', 'engineer'];

const newEntry = async ({ addBoqItem, partyId }) => ({
  boqItemId: (await addBoqItem()).id,
  qty: '5',
  date: today(),
  partyId,
});
const logged = async world =>
  world.admin.call(progressApi.log, await newEntry(world));

export const rights = [
  right(progressApi.list, MEASURERS, async world => {
    const { projectId, boqItemId, partyId } = await logged(world);
    return { projectId, boqItemId, partyId };
  }),
  right(progressApi.read, MEASURERS, async world => ({
    id: (await logged(world)).id,
  })),
  right(progressApi.log, MEASURERS, newEntry),
  right(progressApi.correct, MEASURERS, async world => ({
    id: (await logged(world)).id,
    qty: '1',
    reason: 'Measured twice',
  })),
];
