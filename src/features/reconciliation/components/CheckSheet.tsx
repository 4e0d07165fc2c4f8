import type { ReactElement } from 'react';
import { itemCheckApi } from '../../../../core/contracts/materialQuality';
import {
  CHECK_OUTCOMES,
  CHECK_STAGES,
} from '../../../../core/domain/reconciliation';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  FormSheet,
  TextField,
  useFieldValue,
} from '../../../shared/ui';
import { PartyField } from '../../parties';
import { OUTCOME_TONES, useCheckSheet } from '../hooks/useChecks';

function FindingFields(): ReactElement {
  const { t } = useTranslation();
  return useFieldValue('outcome') === 'failed' ? (
    <>
      <TextField
        name="remarks"
        kind="multiline"
        label={t('materialQuality.fault')}
        hint={t('materialQuality.faultHint')}
      />
      <PartyField name="partyId" isOptional />
    </>
  ) : (
    <TextField
      name="remarks"
      kind="multiline"
      label={t('stock.remarks')}
      isOptional
    />
  );
}

export function CheckSheet({
  boqItemId,
  onClose,
}: {
  boqItemId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useCheckSheet(boqItemId);
  return (
    <FormSheet
      title={t('materialQuality.record')}
      submitLabel={t('common.save')}
      schema={itemCheckApi.record.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <ChoiceField
        name="stage"
        label={t('materialQuality.stage')}
        options={CHECK_STAGES.map(value => ({
          value,
          label: t(`materialQuality.stages.${value}`),
        }))}
      />
      <ChoiceField
        name="outcome"
        label={t('materialQuality.outcome')}
        options={CHECK_OUTCOMES.map(value => ({
          value,
          label: t(`materialQuality.outcomes.${value}`),
          tone: OUTCOME_TONES[value],
        }))}
      />
      <FindingFields />
    </FormSheet>
  );
}
