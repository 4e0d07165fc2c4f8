import {
  MUSTER_KEEPERS,
  MUSTER_READERS,
  workerApi,
  type Worker,
} from '../../../core/contracts/workers';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export { WorkerField } from './components/WorkerField';
export { WorkerSheet } from './components/WorkerSheet';
export { useWorkerOptions } from './hooks/useWorkerOptions';
export { useWorkers } from './hooks/useWorkers';
export { searchTextOf } from './hooks/useWorkerTexts';

declare module '../../shared/application/slice' {
  interface Routes {
    Worker: { id: string };
    WorkerImport: undefined;
  }
  interface Slots {
    worker: { worker: Worker };
  }
}

export const workersSlice: AppSlice = {
  sections: [
    {
      tab: 'Workforce',
      key: 'workers',
      label: 'workers.title',
      order: 20,
      roles: MUSTER_READERS,
      component: onDemand(
        () => import('./screens/WorkersScreen'),
        'WorkersScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'Worker',
      path: 'workers/:id',
      roles: MUSTER_READERS,
      component: onDemand(
        () => import('./screens/WorkerScreen'),
        'WorkerScreen',
      ),
    },
    {
      name: 'WorkerImport',
      path: 'worker-import',
      roles: MUSTER_KEEPERS,
      component: onDemand(
        () => import('./screens/WorkerImportScreen'),
        'WorkerImportScreen',
      ),
    },
  ],
  offlineReads: [
    {
      operation: workerApi.list,
      input: ({ projectId }) => ({ projectId }),
      isWholeList: true,
    },
  ],
};
