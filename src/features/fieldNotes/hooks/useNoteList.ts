import { useDeferredValue, useMemo, useState } from 'react';
import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import {
  ACTIVE_NOTES,
  fitsFilter,
  reachesClosed,
  type NoteFilter,
  type ShownNote,
} from '../application/shownNote';
import { useHeldNotes, useWithQueuedNotes } from './useHeldNotes';

interface NoteListViewModel {
  notes: SearchedList<ShownNote>;
  filter: NoteFilter;
  isFiltered: boolean;
  isWriter: boolean;
  setFilter(filter: NoteFilter): void;
  openNote(note: ShownNote): void;
  openMap(): void;
}

const searchTextOf = ({ text, partyName }: ShownNote): string =>
  `${text} ${partyName ?? ''}`;

export function useNoteList(): NoteListViewModel {
  const navigator = useNavigator();
  const projectId = useProject().id;
  const { today, can } = useWorkspace();
  const [filter, setFilter] = useState(ACTIVE_NOTES);
  const active = useSearchedList(useHeldNotes(), searchTextOf);
  const search = useDeferredValue(active.search);
  // Closed notes grow without bound, so the server searches and pages them.
  const history = useWithQueuedNotes(
    usePagedList(
      fieldNoteApi.list,
      reachesClosed(filter)
        ? {
            projectId,
            search,
            type: filter.type ?? undefined,
            state: filter.state === 'closed' ? 'closed' : undefined,
          }
        : null,
    ),
  );
  const found = reachesClosed(filter) ? history : active;
  const data = useMemo(
    () => found.data?.filter(note => fitsFilter(note, filter, today)),
    [found.data, filter, today],
  );

  return {
    notes: { ...active, ...found, data },
    filter,
    setFilter,
    isFiltered: filter.type !== null || filter.state !== 'active',
    isWriter: can(fieldNoteApi.create),
    openNote: ({ id }) => navigator.navigate('FieldNote', { id }),
    openMap: () => navigator.navigate('FieldNoteMap'),
  };
}
