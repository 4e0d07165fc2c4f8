import type { ReactElement } from 'react';
import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { evidentOutcome } from '../../../../core/domain/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  FormSheet,
  Text,
  TextField,
  useFieldValue,
} from '../../../shared/ui';
import { useNoteWrite } from '../hooks/useNoteWrite';
import type { NoteSheetProps } from './sheetProps';

const UNCHARGED_OUTCOMES = ['fixed', 'waived'] as const;

function ReasonField(): ReactElement {
  const { t } = useTranslation();
  const isWaiver = useFieldValue('outcome') === 'waived';
  return (
    <TextField
      name="reason"
      kind="multiline"
      label={t('common.reason')}
      isOptional={!isWaiver}
    />
  );
}

export function CloseSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const outcome = evidentOutcome(note);
  const isCharged = outcome === 'charged';
  return (
    <FormSheet
      title={t('fieldNotes.actions.close')}
      submitLabel={t('fieldNotes.actions.close')}
      schema={fieldNoteApi.close.input}
      initialValues={{ id: note.id, outcome }}
      onSubmit={useNoteWrite('close')}
      onClose={onClose}
    >
      <Text tone="muted">
        {t(isCharged ? 'fieldNotes.closeCharged' : 'fieldNotes.closeWarning')}
      </Text>
      {!isCharged && (
        <ChoiceField
          name="outcome"
          label={t('fieldNotes.outcome')}
          isOptional={note.type !== 'quality' && note.state !== 'resolved'}
          options={UNCHARGED_OUTCOMES.map(value => ({
            value,
            label: t(`fieldNotes.outcomes.${value}`),
          }))}
        />
      )}
      <ReasonField />
    </FormSheet>
  );
}
