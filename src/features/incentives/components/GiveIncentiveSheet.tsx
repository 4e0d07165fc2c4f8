import type { ReactElement } from 'react';
import { incentiveApi } from '../../../../core/contracts/incentives';
import { INCENTIVE_SPLITS } from '../../../../core/domain/incentives';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  DateField,
  DecimalField,
  FormSheet,
  MultiSelectField,
  Notice,
  SelectField,
  TextField,
  useFieldValue,
} from '../../../shared/ui';
import { PartyField } from '../../parties';
import {
  RECIPIENT_FIELDS,
  useGiveIncentive,
  type GiveIncentiveViewModel,
  type RecipientField,
} from '../hooks/useGiveIncentive';

interface Props {
  onClose(): void;
}

function RecipientFields({ vm }: { vm: GiveIncentiveViewModel }): ReactElement {
  const { t } = useTranslation();
  const to = useFieldValue<RecipientField>('to');
  const isByDays = useFieldValue('split') === 'days';
  if (to === 'workerId') {
    return (
      <SelectField name={to} label={t('workers.worker')} options={vm.workers} />
    );
  }
  if (to === 'partyId') {
    return (
      <>
        <PartyField name={to} />
        <Notice tone="neutral" text={t('incentives.lumpSumHint')} />
      </>
    );
  }
  return (
    <>
      {to === 'gangId' ? (
        <SelectField
          name={to}
          label={t('incentives.gang')}
          options={vm.gangs}
        />
      ) : (
        <MultiSelectField
          name="workerIds"
          label={t('incentives.team')}
          options={vm.workers}
        />
      )}
      <ChoiceField
        name="split"
        label={t('incentives.split')}
        options={INCENTIVE_SPLITS.map(value => ({
          value,
          label: t(`incentives.splits.${value}`),
        }))}
      />
      {isByDays && (
        <DateField
          isOptional
          name="from"
          label={t('incentives.from')}
          hint={t('incentives.fromHint')}
          latest={vm.today}
        />
      )}
    </>
  );
}

function AwardDateField({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const isWithWages = useFieldValue<RecipientField>('to') !== 'partyId';
  return (
    <DateField
      name="date"
      label={t('common.date')}
      hint={isWithWages ? t('incentives.dateHint') : undefined}
      latest={today}
    />
  );
}

export function GiveIncentiveSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useGiveIncentive();
  return (
    <FormSheet
      title={t('incentives.give')}
      submitLabel={t('incentives.give')}
      schema={incentiveApi.give.input}
      initialValues={vm.initialValues}
      toInput={vm.toInput}
      onSubmit={vm.give}
      onClose={onClose}
      isLong
    >
      <ChoiceField
        name="to"
        label={t('incentives.givenTo')}
        options={RECIPIENT_FIELDS.map(value => ({
          value,
          label: t(`incentives.recipients.${value}`),
        }))}
      />
      <RecipientFields vm={vm} />
      <DecimalField
        name="amount"
        label={t('common.amount')}
        unit={vm.currency}
        isLarge
      />
      <TextField name="reason" label={t('common.reason')} />
      <AwardDateField today={vm.today} />
    </FormSheet>
  );
}
