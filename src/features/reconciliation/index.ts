import { STORE_ROLES } from '../../../core/domain/stock';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    MaterialReconciliation: { id: string };
    ItemDeliveries: { id: string; materialId: string };
  }
}

const roles = STORE_ROLES;

export const reconciliationSlice: AppSlice = {
  sections: [
    {
      tab: 'Materials',
      key: 'use',
      label: 'reconciliation.use.title',
      order: 60,
      roles,
      component: onDemand(() => import('./screens/UseScreen'), 'UseScreen'),
    },
    {
      tab: 'Materials',
      key: 'reconciliation',
      label: 'reconciliation.title',
      order: 50,
      roles,
      component: onDemand(
        () => import('./screens/ReconciliationScreen'),
        'ReconciliationScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'MaterialReconciliation',
      path: 'reconciliation/:id',
      roles,
      component: onDemand(
        () => import('./screens/ReconciledMaterialScreen'),
        'ReconciledMaterialScreen',
      ),
    },
    {
      name: 'ItemDeliveries',
      path: 'boq/:id/deliveries/:materialId',
      roles,
      component: onDemand(
        () => import('./screens/ItemDeliveriesScreen'),
        'ItemDeliveriesScreen',
      ),
    },
  ],
  panels: {
    boqItem: [
      {
        component: onDemand(
          () => import('./components/ItemPanels'),
          'ItemPanels',
        ),
      },
    ],
    receipt: [
      {
        component: onDemand(
          () => import('./components/DestinationsPanel'),
          'DestinationsPanel',
        ),
      },
    ],
  },
};
