import Big from 'big.js';
import type { ReactElement } from 'react';
import type { StockTxn } from '../../../../core/contracts/stock';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard } from '../../../shared/ui';
import { usePlaceNames } from '../hooks/usePlaceNames';

export function MovementFacts({
  movement,
}: {
  movement: StockTxn;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const placeOf = usePlaceNames();
  const { rate, qualityGrade, costAdjustment, boqItemId } = movement;
  const facts: [label: string, value: string | null | false][] = [
    [t('common.date'), formats.day(movement.date)],
    [t('parties.types.vendor'), movement.vendorName],
    [t('stock.grade'), qualityGrade && t(`stock.grades.${qualityGrade}`)],
    [t('stock.deliveryNote'), movement.deliveryNote],
    [t('parties.types.contractor'), movement.toPartyName],
    [t('boq.item'), placeOf({ boqItemId })],
    [t('common.rate'), rate && formats.rate(rate)],
    [t('stock.value'), formats.money(movement.value)],
    [
      t('stock.costAdjustment'),
      !Big(costAdjustment).eq(0) && formats.money(costAdjustment),
    ],
    [t('stock.remarks'), movement.remarks],
    [t('stock.recordedBy'), movement.createdByName ?? t('common.deletedUser')],
    [
      t('stock.recordedAt'),
      formats.dayAndTime(
        movement.correctsId ? movement.receivedAt : movement.capturedAt,
      ),
    ],
  ];
  return (
    <DetailCard
      rows={facts.map(([label, value]) => value && { label, value })}
    />
  );
}
