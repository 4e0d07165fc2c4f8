import {
  incentiveApi,
  type SharedIncentive,
} from '../../../../core/contracts/incentives';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

interface IncentiveViewModel {
  incentive: Loadable<SharedIncentive>;
  isCancellable: boolean;
  isBusy: boolean;
  cancel(): void;
}

export function useIncentive(id: string): IncentiveViewModel {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { isBusy, run } = useAction();
  const incentive = useRead(incentiveApi.read, { id });
  const cancel = useWrite(incentiveApi.cancel);
  const confirm = {
    title: t('incentives.cancel'),
    text: t('incentives.cancelText'),
    confirmLabel: t('incentives.cancel'),
    cancelLabel: t('incentives.keep'),
    isDanger: true,
  };
  return {
    incentive,
    isCancellable:
      can(incentiveApi.cancel) &&
      incentive.data?.isCancelled === false &&
      incentive.data.lumpSumState !== 'posted',
    isBusy,
    cancel: () => void run(() => cancel({ id }), { confirm }),
  };
}
