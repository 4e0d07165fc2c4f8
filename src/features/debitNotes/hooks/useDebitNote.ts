import {
  debitNoteApi,
  type DebitNote,
} from '../../../../core/contracts/debitNotes';
import { isUndecided } from '../../../../core/domain/approval';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import { useEntryLink } from '../../ledger';

interface DebitNoteViewModel {
  note: Loadable<DebitNote>;
  entryLink: ReturnType<typeof useEntryLink>;
  isEditable: boolean;
  remove(): void;
}

export function useDebitNote(): DebitNoteViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'DebitNote'>();
  const navigator = useNavigator();
  const { run } = useAction();
  const note = useRead(debitNoteApi.read, { id });
  const remove = useWrite(debitNoteApi.remove);
  const confirm = {
    title: t('debitNotes.remove'),
    text: t('debitNotes.removeText'),
    confirmLabel: t('common.delete'),
    isDanger: true,
  };
  return {
    note,
    entryLink: useEntryLink(note.data?.ledgerEntryId),
    isEditable:
      useWorkspace().can(debitNoteApi.update) &&
      !!note.data &&
      isUndecided(note.data),
    remove: () =>
      void run(() => remove({ id }).then(() => navigator.goBack()), {
        confirm,
      }),
  };
}
