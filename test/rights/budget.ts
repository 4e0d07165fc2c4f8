import { budgetApi } from '../../core/contracts/budget';
import { right } from '../support/rights/right';

export const rights = [
  right(budgetApi.split, ['admin'], ({ projectId }) => ({
    id: projectId,
    contracts: '500',
    materials: '300',
    labour: '100',
  })),
];
