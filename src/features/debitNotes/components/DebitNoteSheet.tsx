import type { ReactElement } from 'react';
import {
  debitNoteApi,
  type DebitNote,
} from '../../../../core/contracts/debitNotes';
import { useTranslation } from '../../../shared/application/translation';
import { DecimalField, FormSheet, TextField } from '../../../shared/ui';
import { AnyPartyField } from '../../ledger';
import { useDebitNoteSheet } from '../hooks/useDebitNoteSheet';

interface DebitNoteSheetProps {
  note?: DebitNote;
  partyId?: string;
  onClose(): void;
}

export function DebitNoteSheet({
  note,
  partyId,
  onClose,
}: DebitNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = useDebitNoteSheet(note);
  return (
    <FormSheet
      title={t(note ? 'debitNotes.edit' : 'debitNotes.add')}
      submitLabel={t('common.save')}
      schema={debitNoteApi.create.input}
      initialValues={note ?? { projectId: vm.projectId, partyId }}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {!partyId && <AnyPartyField />}
      <DecimalField
        name="amount"
        label={t('common.amount')}
        unit={vm.currency}
        isLarge
      />
      <TextField
        name="reason"
        kind="multiline"
        label={t('common.reason')}
        hint={t('debitNotes.reasonHint')}
      />
    </FormSheet>
  );
}
