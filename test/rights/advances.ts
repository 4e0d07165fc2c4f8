import { advanceApi } from '../../core/contracts/advances';
import { today } from '../support/company';
import { right } from '../support/rights/right';
import { addWorker } from '../support/workforce';

const READERS = ['admin', 'engineer', 'supervisor', 'contractor'];

const newAdvance = async ({ admin, role, projectId, partyId }) => ({
  projectId,
  partyId:
    role === 'contractor'
      ? partyId
      : (await addWorker(admin, projectId)).partyId,
  amount: '100',
  date: today(),
});
const given = async world =>
  world.admin.call(advanceApi.give, await newAdvance(world));

export const rights = [
  right(advanceApi.list, READERS, async world => {
    const { projectId, partyId } = await given(world);
    return { projectId, partyId };
  }),
  right(advanceApi.read, READERS, async world => ({
    id: (await given(world)).id,
  })),
  right(advanceApi.give, ['admin', 'supervisor'], newAdvance),
];
