import {
  dashboardApi,
  type Dashboard,
} from '../../../../core/contracts/dashboard';
import type { Project } from '../../../../core/contracts/projects';
import type { Loadable } from '../../../shared/application/loadable';
import { useProject } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';

interface OverviewViewModel {
  project: Project;
  figures: Loadable<Dashboard>;
}

export function useOverview(): OverviewViewModel {
  const project = useProject();
  return { project, figures: useRead(dashboardApi.read, { id: project.id }) };
}
