import {
  workOrderApi,
  type WorkOrder,
} from '../../../../core/contracts/workOrders';
import { isOpenOrder, qtyOnBills } from '../../../../core/domain/workOrders';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import type { Action } from '../../../shared/ui';

interface OrderViewModel {
  order: Loadable<WorkOrder>;
  isEditable: boolean;
  actions: Action[];
}

export function useOrder(): OrderViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'WorkOrder'>();
  const { can } = useWorkspace();
  const showOrders = useSectionLink()('Finance', 'orders');
  const { run } = useAction();
  const order = useRead(workOrderApi.read, { id });
  const close = useWrite(workOrderApi.close);
  const reopen = useWrite(workOrderApi.reopen);
  const remove = useWrite(workOrderApi.remove);
  if (!order.data) {
    return { order, isEditable: false, actions: [] };
  }

  const { state, isClosed, lines } = order.data;
  const isOpenToAdmin = isOpenOrder(order.data) && can(workOrderApi.close);
  const isEditable =
    (isOpenToAdmin || (state !== 'approved' && can(workOrderApi.update))) &&
    lines.every(line => qtyOnBills(line).eq(0));
  const asking = (
    verb: 'close' | 'remove',
    work: () => Promise<unknown>,
  ): Action => {
    const label = t(`workOrders.${verb}`);
    const confirm = {
      title: label,
      text: t(`workOrders.${verb}Text`),
      confirmLabel: label,
      isDanger: verb === 'remove',
    };
    return { label, onPress: () => void run(work, { confirm }) };
  };
  const actions = [
    isOpenToAdmin && asking('close', () => close({ id })),
    isClosed &&
      can(workOrderApi.reopen) && {
        label: t('workOrders.reopen'),
        onPress: () => void run(() => reopen({ id })),
      },
    isEditable &&
      asking('remove', async () => {
        await remove({ id });
        showOrders();
      }),
  ];
  return { order, isEditable, actions: actions.filter(action => !!action) };
}
