import Ruler from 'lucide-react-native/icons/ruler';
import type { BoqItem } from '../../../core/contracts/boq';
import { progressKind } from '../../../core/contracts/progress';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { showQueued } from '../../shared/application/queuedKinds';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    BoqItem: { id: string };
  }
  interface Slots {
    boqItem: { item: BoqItem };
  }
}

export const ProgressRow = onDemand(
  () => import('./components/ProgressRow'),
  'ProgressRow',
);

export const progressSlice: AppSlice = {
  screens: [
    {
      name: 'BoqItem',
      path: 'boq/:id',
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/ItemHistoryScreen'),
        'ItemHistoryScreen',
      ),
    },
  ],
  quickActions: [
    {
      label: 'progress.log',
      icon: Ruler,
      roles: SITE_MANAGERS,
      Sheet: onDemand(
        () => import('./components/QuickLogSheet'),
        'QuickLogSheet',
      ),
    },
  ],
  queuedKinds: [
    showQueued(progressKind, {
      label: 'progress.entry',
      Summary: onDemand(
        () => import('./components/QueuedProgress'),
        'QueuedProgress',
      ),
      MendSheet: onDemand(
        () => import('./components/LogProgressSheet'),
        'LogProgressSheet',
      ),
    }),
  ],
};
