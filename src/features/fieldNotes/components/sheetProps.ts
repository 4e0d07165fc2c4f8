import type { FieldNote } from '../../../../core/contracts/fieldNotes';

export interface NoteSheetProps {
  note: FieldNote;
  onClose(): void;
}
