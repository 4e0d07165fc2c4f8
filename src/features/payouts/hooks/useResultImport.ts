import type {
  OutputOf,
  ParsedInputOf,
} from '../../../../core/contracts/operation';
import { payoutBatchApi } from '../../../../core/contracts/payoutBatches';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWrite } from '../../../shared/infrastructure/query';
import { useSheetImport, type SheetImport } from '../../../shared/sheets';
import { useDialogs, useDisclosure, type Disclosure } from '../../../shared/ui';

interface ResultImportViewModel {
  flow: SheetImport<OutputOf<typeof payoutBatchApi.previewResults>>;
  confirming: Disclosure;
  settle(
    input: ParsedInputOf<typeof payoutBatchApi.commitResults>,
  ): Promise<void>;
}

export function useResultImport(): ResultImportViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigator = useNavigator();
  const { id } = useParams<'PayoutResults'>();
  const upload = useWrite(payoutBatchApi.previewResults);
  const commit = useWrite(payoutBatchApi.commitResults);
  const confirming = useDisclosure();
  const onDone = (): void => navigator.popTo('PayoutBatch', { id });
  const flow = useSheetImport({
    preview: sheet => upload({ ...sheet, batchId: id }),
    commit,
    onDone,
  });
  return {
    // Settling needs the PIN, so the button opens a sheet that asks for it.
    flow: { ...flow, commit: confirming.open },
    confirming,
    async settle(input) {
      await commit(input);
      toast(t('payouts.settled'));
      onDone();
    },
  };
}
