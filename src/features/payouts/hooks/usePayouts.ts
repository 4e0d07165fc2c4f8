import {
  payoutApi,
  type PayoutsInFlight,
} from '../../../../core/contracts/payouts';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';

interface PayoutsViewModel {
  projectId: string;
  inFlight: PayoutsInFlight | undefined;
  openNewBatch(): void;
  openBatches(): void;
}

export function usePayouts(): PayoutsViewModel {
  const navigator = useNavigator();
  const projectId = useProject().id;
  return {
    projectId,
    inFlight: useRead(payoutApi.inFlight, { projectId }).data,
    openNewBatch: () => navigator.navigate('NewPayoutBatch'),
    openBatches: () => navigator.navigate('PayoutBatches'),
  };
}
