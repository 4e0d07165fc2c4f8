import {
  openingBalanceApi,
  type OpeningBalance,
} from '../../../../core/contracts/openingBalances';
import type { InputOf } from '../../../../core/contracts/operation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';

interface OpeningSheetViewModel {
  projectId: string;
  currency: string;
  save(input: InputOf<typeof openingBalanceApi.create>): Promise<unknown>;
}

export function useOpeningSheet(
  opening: OpeningBalance | undefined,
): OpeningSheetViewModel {
  const create = useWrite(openingBalanceApi.create);
  const update = useWrite(openingBalanceApi.update);
  return {
    projectId: useProject().id,
    currency: useWorkspace().currency,
    save: input =>
      opening ? update({ ...input, id: opening.id }) : create(input),
  };
}
