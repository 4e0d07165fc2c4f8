import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export { CostTile } from './components/CostTile';
export { WorkingSheet } from './components/WorkingSheet';
export { COST_FIGURES, type Working } from './hooks/useCostWorking';
export { useOverrunText } from './hooks/useOverrunText';

export const CategoryChart = onDemand(
  () => import('./components/CategoryChart'),
  'CategoryChart',
);

export const budgetSlice: AppSlice = {
  sections: [
    {
      tab: 'Finance',
      key: 'budget',
      label: 'budget.title',
      order: 50,
      roles: ADMINS,
      component: onDemand(
        () => import('./screens/BudgetScreen'),
        'BudgetScreen',
      ),
    },
  ],
};
