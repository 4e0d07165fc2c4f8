import { dashboardApi } from '../../core/contracts/dashboard';
import { right } from '../support/rights/right';

export const rights = [
  right(dashboardApi.read, ['admin', 'engineer'], ({ projectId }) => ({
    id: projectId,
  })),
];
