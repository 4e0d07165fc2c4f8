import {
  BILLING_ROLES,
  type WorkOrder,
} from '../../../core/contracts/workOrders';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export { ItemList } from './components/ItemList';
export { OrderLineFields } from './components/OrderLineFields';
export { useOrderableItems } from './hooks/useOrderableItems';
export { useOrderName } from './hooks/useOrderName';

declare module '../../shared/application/slice' {
  interface Routes {
    WorkOrder: { id: string };
  }
  interface Slots {
    /** Buttons on an order's summary, in a row that wraps. */
    workOrder: { order: WorkOrder };
  }
}

export const workOrdersSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'orders',
      label: 'workOrders.section',
      order: 30,
      roles: BILLING_ROLES,
      component: onDemand(
        () => import('./screens/OrdersScreen'),
        'OrdersScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'WorkOrder',
      path: 'work-orders/:id',
      roles: BILLING_ROLES,
      component: onDemand(() => import('./screens/OrderScreen'), 'OrderScreen'),
    },
  ],
  alertLinks: {
    orderToApprove: 'WorkOrder',
    orderRejected: 'WorkOrder',
    orderPlaced: 'WorkOrder',
  },
};
