import {
  fieldNoteApi,
  type NoteEvent,
} from '../../../../core/contracts/fieldNotes';
import { ledgerApi } from '../../../../core/contracts/ledger';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import type { Coordinates } from '../../../shared/application/ports/location';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead, useWholeList } from '../../../shared/infrastructure/query';
import { noteActions, type NoteAction } from '../application/noteActions';
import type { ShownNote } from '../application/shownNote';
import { useHeldNotes } from './useHeldNotes';

interface NoteDetailViewModel {
  note: Loadable<ShownNote>;
  events: Loadable<NoteEvent[]>;
  site: Coordinates | undefined;
  actions: NoteAction[];
  isEditable: boolean;
  openCharge?(): void;
}

export function useNoteDetail(): NoteDetailViewModel {
  const { id } = useParams<'FieldNote'>();
  const navigator = useNavigator();
  const { role, can, projects } = useWorkspace();
  // The list's copy opens the note at once, and with no signal.
  const held = useHeldNotes().data?.find(note => note.id === id);
  const input = held?.isPending ? null : { id };
  const read = useRead(fieldNoteApi.read, input);
  const note: ShownNote | undefined =
    read.problem?.status === 404 ? undefined : (read.data ?? held);
  const entryId = can(ledgerApi.entry) && note?.ledgerEntryId;
  return {
    note: { ...read, data: note, problem: note ? null : read.problem },
    events: useWholeList(fieldNoteApi.events, input),
    site: projects.find(project => project.id === note?.projectId),
    actions: note ? noteActions(note, role) : [],
    isEditable:
      !!note &&
      !note.isPending &&
      note.state !== 'closed' &&
      can(fieldNoteApi.update),
    openCharge: entryId
      ? () => navigator.navigate('LedgerEntry', { id: entryId })
      : undefined,
  };
}
