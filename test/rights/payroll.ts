import { payrollApi } from '../../core/contracts/payroll';
import { day, payrollOf } from '../support/payroll';
import { right } from '../support/rights/right';

const KEEPERS = ['admin', 'supervisor'];
const READERS = [...KEEPERS, 'engineer'];

async function newDraft(world) {
  const site = payrollOf(world);
  await site.mark(await site.hire(), 1);
  return { id: (await site.preview(1, 7)).id };
}

export const rights = [
  right(payrollApi.list, READERS, async world => {
    await newDraft(world);
    return { projectId: world.projectId };
  }),
  right(payrollApi.unrun, READERS, async world => {
    await newDraft(world);
    return { projectId: world.projectId };
  }),
  right(payrollApi.read, READERS, newDraft),
  right(payrollApi.earnings, READERS, async world => ({
    id: (await payrollOf(world).hire()).id,
  })),
  right(payrollApi.preview, KEEPERS, async world => ({
    projectId: world.projectId,
    from: day(1),
    to: day(7),
    replaces: (await newDraft(world)).id,
  })),
  right(payrollApi.discard, KEEPERS, newDraft),
  right(payrollApi.approve, ['admin'], newDraft),
];
