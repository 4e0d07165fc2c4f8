import {
  pieceWorkApi,
  pieceWorkKind,
} from '../../../../core/contracts/pieceWork';
import type { Day } from '../../../../core/domain/calendar';
import { sum, toQuantity, type Decimal } from '../../../../core/domain/decimal';
import { lineAmount } from '../../../../core/domain/money';
import { exceedsMeasured } from '../../../../core/domain/pieceWork';
import { companyRate, termsOn } from '../../../../core/domain/wages';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { useRead } from '../../../shared/infrastructure/query';
import { useFieldValue } from '../../../shared/ui';
import { useBoqItem } from '../../boq';
import { useWorkers } from '../../workers';

interface PieceQuantityViewModel {
  unit?: string;
  worth?: { label: string; value: string };
  warning?: string;
}

/** What the quantity being typed earns, and whether it goes past the measured progress. */
export function usePieceQuantity(): PieceQuantityViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency, today } = useWorkspace();
  const qty = useFieldValue<Decimal>('qty');
  const date = useFieldValue<Day>('date') ?? today;
  const workerId = useFieldValue<string>('workerId');
  const item = useBoqItem(useFieldValue<string>('boqItemId')).data;
  const worker = useWorkers().data?.find(({ id }) => id === workerId);
  const totals = useRead(pieceWorkApi.totals, { projectId: useProject().id });
  const queued = usePendingItems(pieceWorkKind, totals);
  if (!item || !qty) {
    return { unit: item?.unit };
  }

  const { id, unit, installedQty } = item;
  const rate = worker && companyRate(termsOn(worker.terms, date), 'piece');
  const pieceQty = sum([
    qty,
    totals.data?.items.find(total => total.boqItemId === id)?.pieceQty ?? '0',
    ...queued.flatMap(({ input }) => (input.boqItemId === id ? input.qty : [])),
  ]);
  return {
    unit,
    worth: rate
      ? {
          label: t('pieceWork.worth', { rate: formats.rate(rate) }),
          value: formats.money(lineAmount(qty, rate, currency)),
        }
      : undefined,
    warning: exceedsMeasured({ pieceQty, installedQty })
      ? t('pieceWork.aboveMeasuredText', {
          pieces: formats.quantity(toQuantity(pieceQty), unit),
          measured: formats.quantity(installedQty, unit),
        })
      : undefined,
  };
}
