import {
  debitNoteApi,
  type DebitNote,
} from '../../../../core/contracts/debitNotes';
import type { InputOf } from '../../../../core/contracts/operation';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';

interface DebitNoteSheetViewModel {
  projectId: string;
  currency: string;
  save(input: InputOf<typeof debitNoteApi.create>): Promise<unknown>;
}

export function useDebitNoteSheet(
  note: DebitNote | undefined,
): DebitNoteSheetViewModel {
  const navigator = useNavigator();
  const create = useWrite(debitNoteApi.create);
  const update = useWrite(debitNoteApi.update);
  return {
    projectId: useProject().id,
    currency: useWorkspace().currency,
    save: input =>
      note
        ? update({ ...input, id: note.id })
        : create(input).then(({ id }) =>
            navigator.navigate('DebitNote', { id }),
          ),
  };
}
