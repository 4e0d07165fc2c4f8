import type { InputOf } from '../../../../core/contracts/operation';
import {
  workOrderApi,
  type WorkOrder,
} from '../../../../core/contracts/workOrders';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useOrderableItems, type OrderableItem } from './useOrderableItems';

interface OrderSheetViewModel {
  initialValues: object;
  items: Map<string, OrderableItem>;
  submitLabel: string;
  save(input: InputOf<typeof workOrderApi.create>): Promise<unknown>;
}

export function useOrderSheet(order?: WorkOrder): OrderSheetViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isInForceAtOnce = useWorkspace().can(workOrderApi.approve);
  const project = useProject();
  const projectId = order?.projectId ?? project.id;
  const create = useWrite(workOrderApi.create);
  const update = useWrite(workOrderApi.update);
  const lines = order?.lines ?? [];
  const addLabel = isInForceAtOnce ? 'workOrders.place' : 'workOrders.send';
  return {
    items: useOrderableItems(projectId, order),
    initialValues: {
      projectId,
      partyId: order?.partyId,
      title: order?.title,
      itemIds: lines.map(line => line.boqItemId),
      lines: lines.map(({ boqItemId, qty, rate }) => ({
        boqItemId,
        qty,
        rate,
      })),
    },
    submitLabel: t(order ? 'common.save' : addLabel),
    save: input =>
      order
        ? update({ ...input, id: order.id })
        : create(input).then(({ id }) =>
            navigator.navigate('WorkOrder', { id }),
          ),
  };
}
