import type { ReactElement } from 'react';
import { advanceApi } from '../../../../core/contracts/advances';
import { useTranslation } from '../../../shared/application/translation';
import {
  DateField,
  DecimalField,
  FormSheet,
  SelectField,
  TextField,
  type SelectOption,
} from '../../../shared/ui';
import { AnyPartyField } from '../../ledger';
import { useGiveAdvance } from '../hooks/useGiveAdvance';

interface GiveAdvanceSheetProps {
  partyId?: string;
  /** The workers to choose from, by party id. Left out, any party. */
  workers?: SelectOption<string>[];
  onClose(): void;
}

export function GiveAdvanceSheet({
  partyId,
  workers,
  onClose,
}: GiveAdvanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = useGiveAdvance();
  const partyField = workers ? (
    <SelectField
      name="partyId"
      label={t('advances.worker')}
      options={workers}
      emptyHint={t('workers.noneToPick')}
    />
  ) : (
    <AnyPartyField />
  );
  return (
    <FormSheet
      title={t('advances.give')}
      submitLabel={t('advances.give')}
      schema={advanceApi.give.input}
      initialValues={{ projectId: vm.project.id, partyId, date: vm.today }}
      onSubmit={vm.give}
      onClose={onClose}
    >
      {!partyId && partyField}
      <DecimalField
        name="amount"
        label={t('common.amount')}
        hint={t('advances.amountHint', { project: vm.project.name })}
        unit={vm.currency}
        isLarge
      />
      <DateField name="date" label={t('common.date')} latest={vm.today} />
      {vm.hasInstalments && (
        <DecimalField
          name="recoveryPct"
          label={t('advances.recoveryPct')}
          hint={t('advances.recoveryHint')}
          unit="%"
          isOptional
        />
      )}
      <TextField name="note" label={t('advances.note')} isOptional />
    </FormSheet>
  );
}
