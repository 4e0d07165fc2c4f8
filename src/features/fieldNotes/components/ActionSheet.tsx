import type { ReactElement } from 'react';
import type { NoteAction } from '../application/noteActions';
import { ChargeSheet } from './ChargeSheet';
import { CloseSheet } from './CloseSheet';
import { EditNoteSheet } from './EditNoteSheet';
import { RemarkSheet } from './RemarkSheet';
import type { NoteSheetProps } from './sheetProps';

export function ActionSheet({
  action,
  ...props
}: NoteSheetProps & { action: NoteAction | 'edit' }): ReactElement {
  switch (action) {
    case 'edit':
      return <EditNoteSheet {...props} />;
    case 'charge':
      return <ChargeSheet {...props} />;
    case 'close':
      return <CloseSheet {...props} />;
    default:
      return <RemarkSheet action={action} {...props} />;
  }
}
