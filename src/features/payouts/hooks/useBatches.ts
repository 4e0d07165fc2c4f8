import {
  payoutBatchApi,
  type PayoutBatch,
} from '../../../../core/contracts/payoutBatches';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { usePagedList } from '../../../shared/infrastructure/query';

interface BatchesViewModel {
  batches: LoadableList<PayoutBatch>;
  open(batch: PayoutBatch): void;
  openNew(): void;
}

export function useBatches(): BatchesViewModel {
  const navigator = useNavigator();
  return {
    batches: usePagedList(payoutBatchApi.list, {}),
    open: ({ id }) => navigator.navigate('PayoutBatch', { id }),
    openNew: () => navigator.navigate('NewPayoutBatch'),
  };
}
