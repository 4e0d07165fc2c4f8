import { payoutApi } from '../../../../core/contracts/payouts';
import type { PayrollRun } from '../../../../core/contracts/payroll';
import { useNavigator } from '../../../shared/application/navigation';
import { useRead } from '../../../shared/infrastructure/query';
import { useFollowBank } from './useFollowBank';

interface RunPanelViewModel {
  isPayable: boolean;
  inFlightCount: number;
  hasPayouts: boolean;
  isWaitingForBatch: boolean;
  openPayouts(): void;
  openNewBatch(): void;
}

export function useRunPanel({
  id,
  state,
  lines,
}: PayrollRun): RunPanelViewModel {
  const navigator = useNavigator();
  const isApproved = state === 'approved';
  const payment = useRead(
    payoutApi.quoteRun,
    isApproved ? { id, method: 'bank' } : null,
  ).data;
  const payouts =
    useRead(payoutApi.list, state === 'draft' ? null : { payrollRunId: id })
      .data?.items ?? [];
  const inFlightCount = payment?.inFlightCount ?? 0;
  useFollowBank(payouts);
  return {
    isPayable:
      isApproved &&
      lines.filter(line => !line.isOffset && !line.settledAt).length >
        inFlightCount,
    inFlightCount,
    hasPayouts: payouts.length > 0,
    isWaitingForBatch: payouts.some(
      payout => payout.state === 'pending' && !payout.isLinked,
    ),
    openPayouts: () => navigator.navigate('RunPayouts', { id }),
    openNewBatch: () => navigator.navigate('NewPayoutBatch'),
  };
}
