import { projectApi, type Project } from '../../../../core/contracts/projects';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useWholeList } from '../../../shared/infrastructure/query';

interface PortfolioViewModel {
  companyName: string | undefined;
  projects: LoadableList<Project>;
  currentId: string | undefined;
  isEditable: boolean;
  open(project: Project): void;
}

export function usePortfolio(): PortfolioViewModel {
  const { user, project, can } = useWorkspace();
  const navigator = useNavigator();
  const [, chooseProject] = usePreference('projectId');
  return {
    companyName: user.company?.name,
    projects: useWholeList(projectApi.list, {}),
    currentId: project?.id,
    isEditable: can(projectApi.create),
    open({ id }) {
      chooseProject(id);
      navigator.popTo('Tabs');
    },
  };
}
