import {
  workOrderApi,
  type OrderSummary,
} from '../../../../core/contracts/workOrders';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';

interface OrdersViewModel {
  orders: LoadableList<OrderSummary>;
  isAddable: boolean;
  open(order: OrderSummary): void;
}

export function useOrders(): OrdersViewModel {
  const navigator = useNavigator();
  return {
    orders: usePagedList(workOrderApi.list, { projectId: useProject().id }),
    isAddable: useWorkspace().can(workOrderApi.create),
    open: ({ id }) => navigator.navigate('WorkOrder', { id }),
  };
}
