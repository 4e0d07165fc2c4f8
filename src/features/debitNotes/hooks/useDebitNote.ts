import {
  debitNoteApi,
  type DebitNote,
} from '../../../../core/contracts/debitNotes';
import { isUndecided } from '../../../../core/domain/approval';
import type { Loadable } from '../../../shared/application/loadable';
import { useParams } from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';
import { useEntryLink } from '../../ledger';

interface DebitNoteViewModel {
  note: Loadable<DebitNote>;
  entryLink: ReturnType<typeof useEntryLink>;
  isEditable: boolean;
}

export function useDebitNote(): DebitNoteViewModel {
  const note = useRead(debitNoteApi.read, { id: useParams<'DebitNote'>().id });
  return {
    note,
    entryLink: useEntryLink(note.data?.ledgerEntryId),
    isEditable:
      useWorkspace().can(debitNoteApi.update) &&
      !!note.data &&
      isUndecided(note.data),
  };
}
