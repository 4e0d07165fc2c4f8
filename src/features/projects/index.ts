import { projectApi, type Project } from '../../../core/contracts/projects';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Projects: undefined;
  }
  interface Slots {
    portfolioCard: { project: Project };
  }
}

export const projectsSlice: AppSlice = {
  screens: [
    {
      name: 'Projects',
      path: 'projects',
      when: 'inCompany',
      component: onDemand(
        () => import('./screens/PortfolioScreen'),
        'PortfolioScreen',
      ),
    },
  ],
  offlineReads: [
    { operation: projectApi.list, input: () => ({}), isWholeList: true },
  ],
};
