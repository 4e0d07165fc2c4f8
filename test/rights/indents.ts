import { indentApi } from '../../core/contracts/indents';
import { today } from '../support/company';
import { right } from '../support/rights/right';
import { newMaterialId, STORE_USERS } from '../support/rights/stock';

const someLines = async world => [
  { materialId: await newMaterialId(world), qty: '10' },
];
const anIndent = async world => ({
  projectId: world.projectId,
  neededBy: today(),
  lines: await someLines(world),
});
const after =
  (...actions) =>
  async world => {
    const { id } = await world.admin.call(
      indentApi.create,
      await anIndent(world),
    );
    for (const action of actions) {
      await world.admin.call(indentApi[action], { id });
    }
    return { id };
  };

export const rights = [
  right(indentApi.list, STORE_USERS, async world => {
    const { projectId, lines } = await world.admin.call(
      indentApi.create,
      await anIndent(world),
    );
    return { projectId, awaitingMaterialId: lines[0].materialId };
  }),
  right(indentApi.read, STORE_USERS, after()),
  right(indentApi.create, STORE_USERS, anIndent),
  right(indentApi.reorder, STORE_USERS, async world => ({
    id: await newMaterialId(world),
  })),
  right(indentApi.update, STORE_USERS, async world => ({
    ...(await after()(world)),
    lines: await someLines(world),
  })),
  right(indentApi.remove, STORE_USERS, after()),
  right(indentApi.submit, STORE_USERS, after()),
  right(indentApi.approve, ['admin'], after('submit')),
  right(indentApi.reject, ['admin'], after('submit')),
  right(indentApi.close, STORE_USERS, after('submit', 'approve')),
];
