import { memo, type ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { ChoiceField, DecimalField, Notice, Text } from '../../../shared/ui';
import {
  useQuantityFields,
  type QuantityFieldsViewModel,
} from '../hooks/useQuantityFields';
import { MeasurementLines } from './MeasurementLines';

const Fields = memo((vm: QuantityFieldsViewModel): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <ChoiceField
        name="method"
        label={t('progress.method')}
        options={[
          { value: 'qty', label: t('common.quantity') },
          { value: 'measurements', label: t('progress.measurements') },
        ]}
      />
      {vm.isMeasured ? (
        <>
          <MeasurementLines />
          <Text variant="cardTitle" isFigure>
            {t('progress.measuredTotal', {
              total: vm.qty ? formats.quantity(vm.qty, vm.unit) : '–',
            })}
          </Text>
        </>
      ) : (
        <DecimalField
          name="qty"
          label={t('progress.quantityInstalled')}
          hint={
            vm.leftOfPlan
              ? t('progress.leftOfPlan', {
                  left: formats.quantity(vm.leftOfPlan, vm.unit),
                })
              : undefined
          }
          unit={vm.unit}
          isLarge
        />
      )}
      {vm.isAbovePlan && (
        <Notice tone="waiting" text={t('progress.goesAbovePlan')} />
      )}
    </>
  );
});

export const QuantityFields = (): ReactElement => (
  <Fields {...useQuantityFields()} />
);
