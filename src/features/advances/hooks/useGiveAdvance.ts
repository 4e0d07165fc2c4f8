import { advanceApi } from '../../../../core/contracts/advances';
import type { Project } from '../../../../core/contracts/projects';
import type { Day } from '../../../../core/domain/calendar';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite, type Write } from '../../../shared/infrastructure/query';

interface GiveAdvanceViewModel {
  project: Project;
  today: Day;
  currency: string;
  hasInstalments: boolean;
  give: Write<typeof advanceApi.give>;
}

export function useGiveAdvance(): GiveAdvanceViewModel {
  const { today, currency, role } = useWorkspace();
  return {
    project: useProject(),
    today,
    currency,
    hasInstalments: role === 'admin',
    give: useWrite(advanceApi.give),
  };
}
