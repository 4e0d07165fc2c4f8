import { closeOutApi } from '../../core/contracts/closeOut';
import { projectApi } from '../../core/contracts/projects';
import { billingOf } from '../support/bills';
import { right } from '../support/rights/right';

const aProject = async ({ admin, project }) => ({
  id: (await admin.call(projectApi.create, project)).id,
});
const anAccount = world => billingOf(world).account;

export const rights = [
  right(closeOutApi.read, ['admin'], aProject),
  right(closeOutApi.close, ['admin'], aProject),
  right(closeOutApi.reopen, ['admin'], async world => ({
    id: (await world.admin.call(closeOutApi.close, await aProject(world))).id,
  })),
  right(closeOutApi.accounts, ['admin'], async world => {
    await billingOf(world).order();
    return { projectId: world.projectId };
  }),
  right(closeOutApi.account, ['admin', 'contractor'], anAccount),
  right(closeOutApi.callInAdvances, ['admin'], anAccount),
];
