import { advanceApi, type Advance } from '../../../../core/contracts/advances';
import type { Loadable } from '../../../shared/application/loadable';
import { useParams } from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';
import { useEntryLink } from '../../ledger';

interface AdvanceViewModel {
  advance: Loadable<Advance>;
  entryLink: ReturnType<typeof useEntryLink>;
  isGiver: boolean;
}

export function useAdvance(): AdvanceViewModel {
  const advance = useRead(advanceApi.read, { id: useParams<'Advance'>().id });
  return {
    advance,
    entryLink: useEntryLink(advance.data?.ledgerEntryId),
    isGiver: useWorkspace().can(advanceApi.give),
  };
}
