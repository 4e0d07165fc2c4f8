import {
  debitNoteApi,
  type DebitNote,
} from '../../../../core/contracts/debitNotes';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';

interface DebitNotesViewModel {
  notes: LoadableList<DebitNote>;
  open(note: DebitNote): void;
}

export function useDebitNotes(): DebitNotesViewModel {
  const navigator = useNavigator();
  return {
    notes: usePagedList(debitNoteApi.list, { projectId: useProject().id }),
    open: ({ id }) => navigator.navigate('DebitNote', { id }),
  };
}
