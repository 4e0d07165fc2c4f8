import { dashboardApi } from '../../core/contracts/dashboard';
import { trendApi } from '../../core/contracts/trends';
import { right } from '../support/rights/right';

const project = ({ projectId }) => ({ id: projectId });

export const rights = [
  ...[
    dashboardApi.read,
    dashboardApi.schedule,
    dashboardApi.concerns,
    trendApi.production,
    trendApi.progress,
    trendApi.productivity,
    trendApi.turnover,
  ].map(operation => right(operation, ['admin', 'engineer'], project)),
  right(trendApi.cashFlow, ['admin'], project),
  right(trendApi.changes, ['admin'], project),
  right(dashboardApi.firstSteps, ['admin']),
];
