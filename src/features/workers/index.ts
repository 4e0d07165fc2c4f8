import { workerApi, type Worker } from '../../../core/contracts/workers';
import type { AppSlice } from '../../shared/application/slice';

export { WorkerField } from './components/WorkerField';
export { useWorkerOptions } from './hooks/useWorkerOptions';
export { useWorkers } from './hooks/useWorkers';

declare module '../../shared/application/slice' {
  interface Routes {
    Worker: { id: string };
  }
  interface Slots {
    worker: { worker: Worker };
  }
}

export const workersSlice: AppSlice = {
  offlineReads: [
    {
      operation: workerApi.list,
      input: ({ projectId }) => ({ projectId }),
      isWholeList: true,
    },
  ],
};
