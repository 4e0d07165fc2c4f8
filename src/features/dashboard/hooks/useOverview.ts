import type { Project } from '../../../../core/contracts/projects';
import type { Day } from '../../../../core/domain/calendar';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useStanding, type Standing } from './useStanding';

interface OverviewViewModel {
  project: Project;
  today: Day;
  standing: Loadable<Standing>;
}

export function useOverview(): OverviewViewModel {
  const project = useProject();
  return {
    project,
    today: useWorkspace().today,
    standing: useStanding(project.id),
  };
}
