import { BILLING_ROLES } from '../../../core/contracts/workOrders';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Bill: { id: string };
    NewBill: undefined;
  }
}

export const billsSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'bills',
      label: 'bills.section',
      order: 20,
      roles: BILLING_ROLES,
      component: onDemand(() => import('./screens/BillsScreen'), 'BillsScreen'),
    },
  ],
  screens: [
    {
      name: 'NewBill',
      path: 'new-bill',
      roles: BILLING_ROLES,
      component: onDemand(
        () => import('./screens/NewBillScreen'),
        'NewBillScreen',
      ),
    },
    {
      name: 'Bill',
      path: 'bills/:id',
      roles: BILLING_ROLES,
      component: onDemand(() => import('./screens/BillScreen'), 'BillScreen'),
    },
  ],
  panels: {
    workOrder: [
      {
        component: onDemand(
          () => import('./components/DraftButtons'),
          'DraftButtons',
        ),
      },
    ],
  },
  alertLinks: {
    billToVerify: 'Bill',
    billToApprove: 'Bill',
    claimSentBack: 'Bill',
    billPosted: 'Bill',
  },
  ledgerSources: { bill: 'Bill' },
};
