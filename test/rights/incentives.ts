import { incentiveApi } from '../../core/contracts/incentives';
import { day, payrollOf } from '../support/payroll';
import { right } from '../support/rights/right';

const KEEPERS = ['admin', 'supervisor'];
const READERS = [...KEEPERS, 'engineer'];

const awardTo = recipientOf => async world => ({
  projectId: world.projectId,
  amount: '100',
  reason: 'Good work',
  date: day(1),
  ...recipientOf(await payrollOf(world).hire({ contractorId: world.partyId })),
});
const toWorker = awardTo(worker => ({ workerId: worker.id }));
const given = async world => ({
  id: (await world.admin.call(incentiveApi.give, await toWorker(world))).id,
});

export const rights = [
  right(incentiveApi.list, READERS, async world => {
    await given(world);
    return { projectId: world.projectId };
  }),
  right(incentiveApi.read, READERS, given),
  right(incentiveApi.give, KEEPERS, toWorker),
  right(
    incentiveApi.give,
    KEEPERS,
    awardTo(worker => ({ partyId: worker.contractorId })),
  ),
  right(
    incentiveApi.give,
    KEEPERS,
    awardTo(worker => ({ gangId: worker.contractorId })),
  ),
  right(
    incentiveApi.give,
    KEEPERS,
    awardTo(worker => ({ workerIds: [worker.id] })),
  ),
  right(incentiveApi.cancel, KEEPERS, given),
];
