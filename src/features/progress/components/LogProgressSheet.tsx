import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { progressApi } from '../../../../core/contracts/progress';
import { DateField, FormSheet } from '../../../shared/ui';
import { BoqItemField } from '../../boq';
import { PartyField } from '../../parties';
import { useLogProgress } from '../hooks/useLogProgress';
import { QuantityFields } from './QuantityFields';

export function LogProgressSheet({
  boqItemId,
  onClose,
}: {
  boqItemId?: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useLogProgress(boqItemId);
  return (
    <FormSheet
      title={t('progress.log')}
      submitLabel={t('common.save')}
      schema={progressApi.log.input}
      initialValues={vm.initialValues}
      toInput={vm.toInput}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <BoqItemField name="boqItemId" />
      <QuantityFields />
      <DateField name="date" label={t('common.date')} latest={vm.today} />
      <PartyField name="partyId" isOptional />
    </FormSheet>
  );
}
