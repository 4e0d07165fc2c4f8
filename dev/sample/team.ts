import { companyApi } from '../../core/contracts/companies';
import { inviteApi } from '../../core/contracts/members';
import type { Sample } from './sample';

export async function addTeamSettings({ admin, firms }: Sample): Promise<void> {
  await admin.call(companyApi.update, {
    taxName: 'GST',
    withholdingName: 'TDS',
  });
  await admin.call(inviteApi.create, {
    email: 'imran@shaikh-masonry.example',
    role: 'contractor',
    partyId: firms.masonry.id,
  });
}
