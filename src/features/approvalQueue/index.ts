import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const approvalQueueSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'approvals',
      label: 'approvalQueue.section',
      order: 15,
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/ApprovalsScreen'),
        'ApprovalsScreen',
      ),
    },
  ],
};
