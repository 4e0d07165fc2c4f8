import {
  stockTxnKind,
  type StockEntryInput,
} from '../../../../core/contracts/stock';
import { refuseFutureDay, type Day } from '../../../../core/domain/calendar';
import { notFound, Refusal } from '../../../../core/domain/refusal';
import { refuseBeyondTotals } from '../../../../core/domain/stockLimits';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useQueuedWrite } from '../../../shared/infrastructure/outbox';
import { useDialogs } from '../../../shared/ui';
import { useMaterials } from './useMaterials';

type Draft = Partial<StockEntryInput>;

interface MovementSheetViewModel {
  today: Day;
  toInput(values: Draft): Draft;
  save(entry: StockEntryInput): Promise<void>;
}

/** What was typed into a field that is now hidden must not count. */
const toInput = (values: Draft): Draft => ({
  ...values,
  ...(values.qualityGrade === 'reject' && { rejectedQty: null }),
  ...(values.kind !== 'receive' && { qualityGrade: null }),
  ...(values.kind === 'wastage' &&
    !values.isAlreadyIssued && { toPartyId: null, boqItemId: null }),
});

export function useMovementSheet(): MovementSheetViewModel {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const { status } = useProject();
  const dialogs = useDialogs();
  const materials = useMaterials();
  const queue = useQueuedWrite(stockTxnKind);
  return {
    today,
    toInput,
    async save(entry) {
      const material = materials.data?.find(
        ({ id }) => id === entry.materialId,
      );
      if (!material) {
        throw notFound();
      }
      if (status === 'closed') {
        throw new Refusal('projectClosed');
      }
      refuseFutureDay(entry.date, today);
      refuseBeyondTotals(material, entry);
      await queue(entry);
      dialogs.toast(t('common.saved'));
    },
  };
}
