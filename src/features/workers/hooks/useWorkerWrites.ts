import { workerApi } from '../../../../core/contracts/workers';
import { useWrite, type Write } from '../../../shared/infrastructure/query';

type WorkerWrites = {
  [Name in 'create' | 'update' | 'leave' | 'rejoin']: Write<
    (typeof workerApi)[Name]
  >;
};

export const useWorkerWrites = (): WorkerWrites => ({
  create: useWrite(workerApi.create),
  update: useWrite(workerApi.update),
  leave: useWrite(workerApi.leave),
  rejoin: useWrite(workerApi.rejoin),
});
