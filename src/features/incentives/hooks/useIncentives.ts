import { useTranslation } from 'react-i18next';
import {
  incentiveApi,
  type Incentive,
} from '../../../../core/contracts/incentives';
import type { LoadableList } from '../../../shared/application/loadable';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';

interface IncentivesViewModel {
  incentives: LoadableList<Incentive>;
  isGiver: boolean;
  recipientOf(incentive: Incentive): string;
}

export function useIncentives(): IncentivesViewModel {
  const { t } = useTranslation();
  return {
    incentives: usePagedList(incentiveApi.list, { projectId: useProject().id }),
    isGiver: useWorkspace().can(incentiveApi.give),
    recipientOf: ({ workerId, partyName, workerCount }) =>
      [
        !workerId &&
          workerCount > 0 &&
          t('incentives.teamOf', { size: workerCount }),
        partyName,
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
