import {
  incentiveApi,
  type Incentive,
} from '../../../../core/contracts/incentives';
import type { LoadableList } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import type { StatusTone } from '../../../shared/ui';
import { useApprovalPill } from '../../approvals';

interface IncentivesViewModel {
  incentives: LoadableList<Incentive>;
  isGiver: boolean;
  recipientOf(incentive: Incentive): string;
  pillOf(incentive: Incentive): { label: string; tone: StatusTone } | undefined;
}

export function useIncentives(): IncentivesViewModel {
  const { t } = useTranslation();
  const approvalPill = useApprovalPill();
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
    pillOf({ isCancelled, lumpSumState }) {
      if (isCancelled) {
        return { label: t('incentives.cancelled'), tone: 'neutral' };
      }
      return lumpSumState ? approvalPill(lumpSumState) : undefined;
    },
  };
}
