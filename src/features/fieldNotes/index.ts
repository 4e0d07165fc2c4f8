import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {
  fieldNoteApi,
  fieldNoteKind,
} from '../../../core/contracts/fieldNotes';
import { NOTE_READERS } from '../../../core/domain/fieldNotes';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { showQueued } from '../../shared/application/queuedKinds';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    FieldNote: { id: string };
    FieldNoteMap: undefined;
  }
}

const NewNoteSheet = onDemand(
  () => import('./components/NewNoteSheet'),
  'NewNoteSheet',
);

export const fieldNotesSlice: AppSlice = {
  sections: [
    {
      tab: 'Site',
      key: 'notes',
      label: 'fieldNotes.title',
      order: 20,
      roles: NOTE_READERS,
      component: onDemand(() => import('./screens/NotesScreen'), 'NotesScreen'),
    },
  ],
  screens: [
    {
      name: 'FieldNote',
      path: 'notes/:id',
      roles: NOTE_READERS,
      component: onDemand(() => import('./screens/NoteScreen'), 'NoteScreen'),
    },
    {
      name: 'FieldNoteMap',
      path: 'map',
      roles: NOTE_READERS,
      component: onDemand(
        () => import('./screens/NoteMapScreen'),
        'NoteMapScreen',
      ),
    },
  ],
  quickActions: [
    {
      label: 'fieldNotes.newNote',
      icon: NotebookPen,
      roles: SITE_MANAGERS,
      Sheet: NewNoteSheet,
    },
  ],
  queuedKinds: [
    showQueued(fieldNoteKind, {
      label: 'fieldNotes.note',
      Summary: onDemand(
        () => import('./components/NoteSummary'),
        'NoteSummary',
      ),
      MendSheet: NewNoteSheet,
    }),
  ],
  offlineReads: [
    {
      operation: fieldNoteApi.list,
      input: ({ projectId }) => ({ projectId, withoutClosed: true }),
      isWholeList: true,
    },
  ],
  ledgerSources: { fieldNote: 'FieldNote' },
  alertLinks: {
    noteAssigned: 'FieldNote',
    noteCharged: 'FieldNote',
    noteDisputed: 'FieldNote',
    noteFixReported: 'FieldNote',
    noteReplied: 'FieldNote',
    noteOverdue: 'FieldNote',
  },
};
