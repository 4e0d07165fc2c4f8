import { advanceApi } from '../../../../core/contracts/advances';
import type { Day } from '../../../../core/domain/calendar';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite, type Write } from '../../../shared/infrastructure/query';

interface GiveAdvanceViewModel {
  projectId: string;
  today: Day;
  currency: string;
  hasInstalments: boolean;
  give: Write<typeof advanceApi.give>;
}

export function useGiveAdvance(): GiveAdvanceViewModel {
  const { today, currency, role } = useWorkspace();
  return {
    projectId: useProject().id,
    today,
    currency,
    hasInstalments: role === 'admin',
    give: useWrite(advanceApi.give),
  };
}
