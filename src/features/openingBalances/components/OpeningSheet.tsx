import type { ReactElement } from 'react';
import {
  openingBalanceApi,
  type OpeningBalance,
} from '../../../../core/contracts/openingBalances';
import { useTranslation } from '../../../shared/application/translation';
import { DecimalField, FormSheet, TextField } from '../../../shared/ui';
import { AnyPartyField } from '../../ledger';
import { useOpeningSheet } from '../hooks/useOpeningSheet';

interface OpeningSheetProps {
  opening?: OpeningBalance;
  onClose(): void;
}

export function OpeningSheet({
  opening,
  onClose,
}: OpeningSheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = useOpeningSheet(opening);
  return (
    <FormSheet
      title={t(opening ? 'openingBalances.edit' : 'openingBalances.add')}
      submitLabel={t('common.save')}
      isLong
      schema={openingBalanceApi.create.input}
      initialValues={opening ?? { projectId: vm.projectId }}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {!opening && <AnyPartyField />}
      <DecimalField
        name="owed"
        label={t('openingBalances.owed')}
        hint={t('openingBalances.owedHint')}
        unit={vm.currency}
        isOptional
      />
      <DecimalField
        name="retentionHeld"
        label={t('ledger.retentionHeld')}
        unit={vm.currency}
        isOptional
      />
      <DecimalField
        name="advance"
        label={t('openingBalances.advance')}
        unit={vm.currency}
        isOptional
      />
      <DecimalField
        name="recoveryPct"
        label={t('advances.recoveryPct')}
        hint={t('advances.recoveryHint')}
        unit="%"
        isOptional
      />
      <TextField
        name="note"
        label={t('openingBalances.note')}
        hint={t('ledger.reasonHint')}
        isOptional
      />
    </FormSheet>
  );
}
