import { projectApi, type Project } from '../../../../core/contracts/projects';
import { chunksOf } from '../../../../core/domain/chunks';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useWholeList } from '../../../shared/infrastructure/query';
import { useIsDesk } from '../../../shared/ui';

export const PORTFOLIO_COLUMNS = { phone: 1, desk: 2 };

interface PortfolioViewModel {
  companyName: string | undefined;
  rows: LoadableList<Project[]>;
  currentId: string | undefined;
  isEditable: boolean;
  open(project: Project): void;
}

export function usePortfolio(): PortfolioViewModel {
  const { user, project, can } = useWorkspace();
  const navigator = useNavigator();
  const [, chooseProject] = usePreference('projectId');
  const projects = useWholeList(projectApi.list, {});
  const across = PORTFOLIO_COLUMNS[useIsDesk() ? 'desk' : 'phone'];
  return {
    companyName: user.company?.name,
    rows: {
      ...projects,
      data: projects.data && chunksOf(projects.data, across),
    },
    currentId: project?.id,
    isEditable: can(projectApi.create),
    open({ id }) {
      chooseProject(id);
      navigator.popTo('Tabs');
    },
  };
}
