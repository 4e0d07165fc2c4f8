import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { useWrite, type Write } from '../../../shared/infrastructure/query';
import type { NoteAction } from '../application/noteActions';

export const useNoteWrite = <Action extends NoteAction | 'update'>(
  action: Action,
): Write<(typeof fieldNoteApi)[Action]> => useWrite(fieldNoteApi[action]);
