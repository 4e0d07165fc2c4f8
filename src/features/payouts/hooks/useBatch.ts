import {
  payoutBatchApi,
  type BankFileFormat,
  type PayoutBatch,
} from '../../../../core/contracts/payoutBatches';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import {
  useAction,
  useFileShare,
  useRead,
} from '../../../shared/infrastructure/query';
import { usePayingAccount, type BankDetailsViewModel } from './useBankDetails';

interface BatchViewModel {
  id: string;
  batch: Loadable<PayoutBatch>;
  payingAccount: BankDetailsViewModel;
  isSaving: boolean;
  save(format: BankFileFormat): void;
  openImport(): void;
}

export function useBatch(): BatchViewModel {
  const navigator = useNavigator();
  const { id } = useParams<'PayoutBatch'>();
  const shareFile = useFileShare(payoutBatchApi.file);
  const saving = useAction();
  return {
    id,
    batch: useRead(payoutBatchApi.read, { id }),
    payingAccount: usePayingAccount(),
    isSaving: saving.isBusy,
    save: format => void saving.run(() => shareFile({ id, format })),
    openImport: () => navigator.navigate('PayoutResults', { id }),
  };
}
