import { dashboardApi } from '../../../core/contracts/dashboard';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const dashboardSlice: AppSlice = {
  sections: [
    {
      tab: 'Dashboard',
      key: 'overview',
      label: 'dashboard.overview',
      order: 10,
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/OverviewScreen'),
        'OverviewScreen',
      ),
    },
  ],
  panels: {
    portfolioCard: [
      {
        roles: SITE_MANAGERS,
        component: onDemand(
          () => import('./components/HealthPanel'),
          'HealthPanel',
        ),
      },
    ],
  },
  offlineReads: [dashboardApi.read, dashboardApi.schedule].map(operation => ({
    operation,
    input: ({ projectId }) => ({ id: projectId }),
  })),
};
