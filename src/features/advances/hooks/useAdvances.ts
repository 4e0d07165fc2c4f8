import { advanceApi, type Advance } from '../../../../core/contracts/advances';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';

interface AdvancesViewModel {
  advances: LoadableList<Advance>;
  isGiver: boolean;
  open(advance: Advance): void;
}

export function useAdvances(isForWorkers: boolean): AdvancesViewModel {
  const navigator = useNavigator();
  return {
    advances: usePagedList(advanceApi.list, {
      projectId: useProject().id,
      workersOnly: isForWorkers,
    }),
    isGiver: useWorkspace().can(advanceApi.give),
    open: ({ id }) => navigator.navigate('Advance', { id }),
  };
}
