import { materialApi, type Material } from '../../../core/contracts/materials';
import {
  stockApi,
  stockTxnKind,
  type StockTxn,
} from '../../../core/contracts/stock';
import { STORE_ROLES } from '../../../core/domain/stock';
import { showQueued } from '../../shared/application/queuedKinds';
import { onDemand, type AppSlice } from '../../shared/application/slice';
import { MOVEMENT_ICONS } from './components/movementIcons';

export { MaterialField } from './components/MaterialField';
export { MaterialLines } from './components/MaterialLines';
export { MaterialQtyField } from './components/MaterialQtyField';
export { useGradePill } from './hooks/useGradePill';
export { useLineSummary } from './hooks/useLineSummary';
export { useMaterial, useMaterials } from './hooks/useMaterials';
export { usePlaceNames } from './hooks/usePlaceNames';

declare module '../../shared/application/slice' {
  interface Routes {
    Material: { id: string };
    MaterialImport: undefined;
    StockMovement: { id: string };
    StockCount: { id: string };
  }
  interface Slots {
    material: { material: Material };
    receipt: { receipt: StockTxn };
  }
}

const roles = STORE_ROLES;

export const stockSlice: AppSlice = {
  sections: [
    {
      tab: 'Materials',
      key: 'stock',
      label: 'stock.title',
      order: 10,
      roles,
      component: onDemand(() => import('./screens/StockScreen'), 'StockScreen'),
    },
    {
      tab: 'Materials',
      key: 'movements',
      label: 'stock.movements',
      order: 20,
      roles,
      component: onDemand(
        () => import('./screens/MovementsScreen'),
        'MovementsScreen',
      ),
    },
    {
      tab: 'Materials',
      key: 'counts',
      label: 'stock.counts.title',
      order: 40,
      roles,
      component: onDemand(
        () => import('./screens/CountsScreen'),
        'CountsScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'Material',
      path: 'stock/:id',
      roles,
      component: onDemand(
        () => import('./screens/MaterialScreen'),
        'MaterialScreen',
      ),
    },
    {
      name: 'MaterialImport',
      path: 'material-import',
      roles,
      component: onDemand(
        () => import('./screens/MaterialImportScreen'),
        'MaterialImportScreen',
      ),
    },
    {
      name: 'StockMovement',
      path: 'movements/:id',
      roles,
      component: onDemand(
        () => import('./screens/MovementScreen'),
        'MovementScreen',
      ),
    },
    {
      name: 'StockCount',
      path: 'counts/:id',
      roles,
      component: onDemand(() => import('./screens/CountScreen'), 'CountScreen'),
    },
  ],
  quickActions: [
    {
      label: 'stock.record.receive',
      icon: MOVEMENT_ICONS.receive,
      roles,
      Sheet: onDemand(() => import('./components/QuickSheets'), 'ReceiveSheet'),
    },
    {
      label: 'stock.record.issue',
      icon: MOVEMENT_ICONS.issue,
      roles,
      Sheet: onDemand(() => import('./components/QuickSheets'), 'IssueSheet'),
    },
  ],
  queuedKinds: [
    showQueued(stockTxnKind, {
      label: 'stock.movement',
      Summary: onDemand(
        () => import('./components/QueuedMovement'),
        'QueuedMovement',
      ),
      MendSheet: onDemand(
        () => import('./components/MovementSheet'),
        'MovementSheet',
      ),
    }),
  ],
  alertLinks: { lowStock: 'Material', countToApprove: 'StockCount' },
  offlineReads: [
    {
      operation: materialApi.list,
      input: ({ projectId }) => ({ projectId }),
      isWholeList: true,
    },
    {
      operation: stockApi.list,
      input: ({ projectId }) => ({ projectId }),
      isPaged: true,
    },
  ],
};
