import {
  openingBalanceApi,
  type OpeningBalance,
} from '../../../../core/contracts/openingBalances';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';

interface OpeningsViewModel {
  openings: LoadableList<OpeningBalance>;
  isAuthor: boolean;
  open(opening: OpeningBalance): void;
}

export function useOpenings(): OpeningsViewModel {
  const navigator = useNavigator();
  return {
    openings: usePagedList(openingBalanceApi.list, {
      projectId: useProject().id,
    }),
    isAuthor: useWorkspace().can(openingBalanceApi.create),
    open: ({ id }) => navigator.navigate('OpeningBalance', { id }),
  };
}
