import type { ReactElement } from 'react';
import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoField, useWithPhotos } from '../../../shared/photos';
import { DateField, FormSheet, TextField } from '../../../shared/ui';
import type { NoteAction } from '../application/noteActions';
import { useNoteWrite } from '../hooks/useNoteWrite';
import { NotePartyField } from './NoteFields';
import type { NoteSheetProps } from './sheetProps';

interface Props extends NoteSheetProps {
  action: Exclude<NoteAction, 'charge' | 'close'>;
}

/** For each step that takes words and photos. */
export function RemarkSheet({ note, action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const withPhotos = useWithPhotos();
  const write = useNoteWrite(action);
  const title = t(`fieldNotes.actions.${action}`);
  const isMessage = action === 'reply' || action === 'dispute';
  return (
    <FormSheet
      title={title}
      submitLabel={
        isMessage || action === 'reportFix' ? t('fieldNotes.send') : title
      }
      schema={fieldNoteApi[action].input}
      initialValues={{
        id: note.id,
        partyId: note.partyId,
        dueDate: note.dueDate,
      }}
      onSubmit={input => withPhotos(input.photoIds, () => write(input))}
      onClose={onClose}
    >
      {action === 'assign' && !note.ledgerEntryId && <NotePartyField />}
      {action === 'assign' && (
        <DateField
          name="dueDate"
          label={t('fieldNotes.fields.dueDate')}
          isOptional
        />
      )}
      <TextField
        name="text"
        kind="multiline"
        label={t(`fieldNotes.prompts.${action}`)}
        isOptional={!isMessage}
      />
      <PhotoField name="photoIds" />
    </FormSheet>
  );
}
