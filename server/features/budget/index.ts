import { budgetApi } from '../../../core/contracts/budget';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { splitBudget } from './splitBudget';

export { readCashFlow } from './readCashFlow';
export { readCosts } from './readCosts';

export const budgetSlice: ServerSlice = {
  routes: [handle(budgetApi.split, splitBudget)],
};
