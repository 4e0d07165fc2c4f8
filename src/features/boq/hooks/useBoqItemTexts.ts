import type { BoqItem } from '../../../../core/contracts/boq';
import { lineAmount } from '../../../../core/domain/money';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';

type BoqItemTexts = Record<
  'planned' | 'rate' | 'value' | 'progress',
  (item: BoqItem) => string
>;

export function useBoqItemTexts(): BoqItemTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency } = useWorkspace();
  return {
    planned: ({ plannedQty, unit }) =>
      plannedQty === null
        ? t('boq.rateOnly')
        : formats.quantity(plannedQty, unit),
    rate: ({ rate }) =>
      rate === null ? t('boq.unpriced') : formats.rate(rate),
    value: ({ plannedQty, rate }) =>
      plannedQty === null || rate === null
        ? t(plannedQty === null ? 'boq.rateOnly' : 'boq.unpriced')
        : formats.money(lineAmount(plannedQty, rate, currency)),
    progress: ({ installedQty, plannedQty, unit }) =>
      plannedQty === null
        ? formats.quantity(installedQty, unit)
        : t('boq.installedOfPlanned', {
            installed: formats.quantity(installedQty),
            planned: formats.quantity(plannedQty, unit),
          }),
  };
}
