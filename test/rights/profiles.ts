import { profileApi } from '../../core/contracts/profiles';
import { right } from '../support/rights/right';

export const rights = [
  right(profileApi.list, ['admin', 'engineer'], async ({ projectId }) => ({
    projectId,
  })),
  right(
    profileApi.read,
    ['admin', 'engineer', 'contractor'],
    async ({ projectId, partyId }) => ({ projectId, id: partyId }),
  ),
];
