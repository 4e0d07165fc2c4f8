import type { ReactElement } from 'react';
import {
  QUALITY_GRADES,
  type MovementKind,
} from '../../../../core/domain/stock';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  DateField,
  DecimalField,
  TextField,
} from '../../../shared/ui';
import { BoqItemField } from '../../boq';
import { PartyField } from '../../parties';
import { useGradePill } from '../hooks/useGradePill';
import { useMovementFields } from '../hooks/useMovementFields';

/** The fields that a new movement and a correction share. */
export function MovementFields({
  kind,
  isNew,
}: {
  kind: MovementKind;
  isNew?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useMovementFields(kind);
  const gradePill = useGradePill();
  return (
    <>
      {vm.isFromVendor && <PartyField name="vendorId" types={['vendor']} />}
      <DecimalField
        name="qty"
        label={t(
          vm.isFromVendor && !vm.isRejected
            ? 'stock.acceptedQty'
            : 'common.quantity',
        )}
        hint={vm.qtyHint}
        unit={vm.unit}
        isLarge
      />
      {kind === 'receive' && (
        <DecimalField name="rate" label={t('common.rate')} hint={vm.rateHint} />
      )}
      {vm.isFromVendor && (
        <>
          <ChoiceField
            name="qualityGrade"
            label={t('stock.grade')}
            hint={vm.isRejected ? t('stock.rejectHint') : undefined}
            options={QUALITY_GRADES.map(value => ({
              value,
              ...gradePill(value),
            }))}
          />
          {isNew && !vm.isRejected && (
            <DecimalField
              name="rejectedQty"
              label={t('stock.rejectedQty')}
              hint={t('stock.rejectedQtyHint')}
              unit={vm.unit}
              isOptional
            />
          )}
          <TextField
            name="deliveryNote"
            kind="reference"
            label={t('stock.deliveryNote')}
            isOptional
          />
        </>
      )}
      {vm.hasDestination && (
        <>
          <PartyField name="toPartyId" isOptional />
          <BoqItemField name="boqItemId" isOptional />
        </>
      )}
      <DateField name="date" label={t('common.date')} latest={vm.today} />
      <TextField name="remarks" label={t('stock.remarks')} isOptional />
    </>
  );
}
