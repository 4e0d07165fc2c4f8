import type { Material } from '../../../../core/contracts/materials';
import { isLowStock } from '../../../../core/domain/stock';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import type { PillProps } from '../../../shared/ui';

export type MaterialTexts = Record<
  'onHand' | 'reorderLevel' | 'value' | 'averageRate' | 'cover' | 'wastage',
  (material: Material) => string
> & { pill(material: Material): PillProps | undefined };

export function useMaterialTexts(): MaterialTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  return {
    onHand: ({ onHand, unit }) => formats.quantity(onHand, unit),
    reorderLevel: ({ reorderLevel, unit }) =>
      formats.quantity(reorderLevel, unit),
    value: ({ stockValue }) => formats.money(stockValue),
    averageRate: ({ averageRate }) => formats.money(averageRate),
    cover: ({ daysOfCover }) =>
      daysOfCover === null
        ? t('stock.noRecentUse')
        : t('stock.lasts', { count: daysOfCover }),
    wastage: ({ wastagePct }) =>
      wastagePct ? formats.percent(wastagePct) : '–',
    pill: material =>
      isLowStock(material)
        ? { label: t('stock.low'), tone: 'waiting' }
        : undefined,
  };
}
