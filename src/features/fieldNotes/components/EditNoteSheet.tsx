import type { ReactElement } from 'react';
import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import { useWithPhotos } from '../../../shared/photos';
import { FormSheet } from '../../../shared/ui';
import { useNoteWrite } from '../hooks/useNoteWrite';
import { NoteFields } from './NoteFields';
import type { NoteSheetProps } from './sheetProps';

export function EditNoteSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const withPhotos = useWithPhotos();
  const update = useNoteWrite('update');
  return (
    <FormSheet
      isLong
      title={t('fieldNotes.edit')}
      submitLabel={t('common.save')}
      schema={fieldNoteApi.update.input}
      initialValues={{ ...note, photoIds: note.photos }}
      onSubmit={input => withPhotos(input.photoIds, () => update(input))}
      onClose={onClose}
    >
      <NoteFields isCharged={note.ledgerEntryId !== null} />
    </FormSheet>
  );
}
