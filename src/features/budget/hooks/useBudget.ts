import { budgetApi, type Costs } from '../../../../core/contracts/budget';
import { dashboardApi } from '../../../../core/contracts/dashboard';
import type { BudgetSplit } from '../../../../core/domain/cost';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useRead, useWrite } from '../../../shared/infrastructure/query';

interface BudgetViewModel {
  costs: Loadable<Costs>;
  currency: string;
  saveSplit(split: BudgetSplit): Promise<unknown>;
  openReceipts(): void;
}

export function useBudget(): BudgetViewModel {
  const { id } = useProject();
  const navigator = useNavigator();
  const figures = useRead(dashboardApi.read, { id });
  const split = useWrite(budgetApi.split);
  return {
    costs: { ...figures, data: figures.data?.costs ?? undefined },
    currency: useWorkspace().currency,
    saveSplit: amounts => split({ ...amounts, id }),
    openReceipts: () => navigator.navigate('ClientReceipts'),
  };
}
