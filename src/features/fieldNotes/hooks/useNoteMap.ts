import { useState } from 'react';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import type { Coordinates } from '../../../shared/application/ports/location';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import {
  ACTIVE_NOTES,
  fitsFilter,
  reachesClosed,
  type NoteFilter,
  type ShownNote,
} from '../application/shownNote';
import { useHeldNotes } from './useHeldNotes';

interface NoteMapViewModel {
  site: Coordinates;
  source: Loadable<unknown>;
  notes: ShownNote[];
  filter: NoteFilter;
  setFilter(filter: NoteFilter): void;
  /** The notes under the pin that was pressed. */
  chosen: ShownNote[];
  choose(ids: string[]): void;
  openNote(note: ShownNote): void;
}

export function useNoteMap(): NoteMapViewModel {
  const navigator = useNavigator();
  const { today } = useWorkspace();
  const [filter, setFilter] = useState(ACTIVE_NOTES);
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  const source = useHeldNotes(reachesClosed(filter));
  const notes =
    source.data?.filter(note => fitsFilter(note, filter, today)) ?? [];
  return {
    site: useProject(),
    source,
    notes,
    filter,
    setFilter,
    chosen: notes.filter(note => chosenIds.has(note.id)),
    choose: ids => setChosenIds(new Set(ids)),
    openNote({ id }) {
      setChosenIds(new Set());
      navigator.navigate('FieldNote', { id });
    },
  };
}
