import { workerApi, type Worker } from '../../../../core/contracts/workers';
import type { LoadableList } from '../../../shared/application/loadable';
import { useProject } from '../../../shared/application/workspace';
import { useWholeList } from '../../../shared/infrastructure/query';

/** The project's workers by name, with those who have left. */
export const useWorkers = (): LoadableList<Worker> =>
  useWholeList(workerApi.list, { projectId: useProject().id });
