import { BILLING_ROLES } from '../../../core/contracts/workOrders';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    ChangeOrder: { id: string };
  }
}

export const changeOrdersSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'changes',
      label: 'changeOrders.section',
      order: 34,
      roles: BILLING_ROLES,
      component: onDemand(
        () => import('./screens/ChangesScreen'),
        'ChangesScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'ChangeOrder',
      path: 'change-orders/:id',
      roles: BILLING_ROLES,
      component: onDemand(
        () => import('./screens/ChangeScreen'),
        'ChangeScreen',
      ),
    },
  ],
  panels: {
    workOrder: [
      {
        roles: SITE_MANAGERS,
        component: onDemand(
          () => import('./components/VariationButton'),
          'VariationButton',
        ),
      },
    ],
  },
  alertLinks: { changeToVerify: 'ChangeOrder', changeToApprove: 'ChangeOrder' },
  ledgerSources: { changeOrder: 'ChangeOrder' },
};
