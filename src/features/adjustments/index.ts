import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const adjustmentsSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'adjustments',
      label: 'ledger.adjustments',
      order: 60,
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/AdjustmentsScreen'),
        'AdjustmentsScreen',
      ),
    },
  ],
};
