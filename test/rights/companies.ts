import { activityApi } from '../../core/contracts/activity';
import { companyApi } from '../../core/contracts/companies';
import { EVERY_ROLE, right } from '../support/rights/right';

const COMPANY = { name: 'Second Firm', currency: 'INR' };

export const rights = [
  right(companyApi.create, 'signedIn', () => COMPANY),
  right(companyApi.list, 'signedIn', async ({ caller }) => {
    await caller.call(companyApi.create, COMPANY);
    return {};
  }),
  right(companyApi.open, 'signedIn', async ({ caller }) => ({
    id: (await caller.call(companyApi.create, COMPANY)).user.companyId,
  })),
  right(companyApi.read, EVERY_ROLE, () => ({}), {
    isSharedByContractors: true,
  }),
  right(companyApi.update, ['admin'], () => ({ dayHours: '9' })),
  right(activityApi.list, ['admin']),
];
