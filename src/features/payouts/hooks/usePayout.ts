import {
  payoutApi,
  type PayoutDetail,
} from '../../../../core/contracts/payouts';
import { PAYOUT_WORKFLOW } from '../../../../core/domain/payouts';
import { openActions } from '../../../../core/domain/workflow';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';
import { useFollowBank } from './useFollowBank';

interface PayoutViewModel {
  payout: Loadable<PayoutDetail>;
  steps: (keyof typeof PAYOUT_WORKFLOW)[];
  isCancelling: boolean;
  cancel(): void;
  settle(...input: Parameters<Write<typeof payoutApi.settle>>): Promise<void>;
  openNewBatch(): void;
}

export function usePayout(): PayoutViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigator = useNavigator();
  const { role } = useWorkspace();
  const { id } = useParams<'Payout'>();
  const payout = useRead(payoutApi.read, { id });
  const cancel = useWrite(payoutApi.cancel);
  const settle = useWrite(payoutApi.settle);
  const cancelling = useAction();
  const question = {
    title: t('payouts.cancel'),
    text: t('payouts.cancelText'),
    confirmLabel: t('payouts.cancel'),
    cancelLabel: t('payouts.keep'),
    isDanger: true,
  };
  useFollowBank(payout.data && [payout.data]);
  return {
    payout,
    steps: payout.data
      ? openActions(PAYOUT_WORKFLOW, payout.data.state, role)
      : [],
    isCancelling: cancelling.isBusy,
    cancel: () =>
      void cancelling.run(() => cancel({ id }), { confirm: question }),
    settle: input => settle(input).then(() => toast(t('payouts.settled'))),
    openNewBatch: () => navigator.navigate('NewPayoutBatch'),
  };
}
