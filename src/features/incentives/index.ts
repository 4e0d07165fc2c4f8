import { MUSTER_READERS } from '../../../core/contracts/workers';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const incentivesSlice: AppSlice = {
  sections: [
    {
      tab: 'Workforce',
      key: 'incentives',
      label: 'incentives.title',
      order: 50,
      roles: MUSTER_READERS,
      component: onDemand(
        () => import('./screens/IncentivesScreen'),
        'IncentivesScreen',
      ),
    },
  ],
};
