import type { Project } from '../../../../core/contracts/projects';
import type { Day } from '../../../../core/domain/calendar';
import type { Loadable } from '../../../shared/application/loadable';
import { useService } from '../../../shared/application/services';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import {
  QUERY_CLIENT,
  refreshTopics,
} from '../../../shared/infrastructure/query/queries';
import { useStanding, type Standing } from './useStanding';

interface OverviewViewModel {
  project: Project;
  today: Day;
  standing: Loadable<Standing>;
  /** Reads the figures, the concerns and the charts again. */
  refresh(): void;
}

export function useOverview(): OverviewViewModel {
  const project = useProject();
  const client = useService(QUERY_CLIENT);
  return {
    refresh: () => void refreshTopics(client, ['projects']),
    project,
    today: useWorkspace().today,
    standing: useStanding(project.id),
  };
}
