import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Projects: undefined;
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
};
