import Big from 'big.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { boqApi, type BoqItem } from '../../../../core/contracts/boq';
import type { InputOf } from '../../../../core/contracts/operation';
import {
  workOrderApi,
  type WorkOrder,
} from '../../../../core/contracts/workOrders';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import {
  useRead,
  useWholeList,
  useWrite,
} from '../../../shared/infrastructure/query';

/** `orderedQty` is on other orders than the one in the sheet. */
export type OrderableItem = BoqItem & { orderedQty: Big };

interface OrderSheetViewModel {
  initialValues: object;
  items: Map<string, OrderableItem>;
  submitLabel: string;
  save(input: InputOf<typeof workOrderApi.create>): Promise<unknown>;
}

const quantitiesOf = (
  lines: { boqItemId: string; qty: string }[] = [],
): Map<string, string> =>
  new Map(lines.map(line => [line.boqItemId, line.qty]));

export function useOrderSheet(order?: WorkOrder): OrderSheetViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isInForceAtOnce = useWorkspace().can(workOrderApi.approve);
  const project = useProject();
  const projectId = order?.projectId ?? project.id;
  const boq = useWholeList(boqApi.list, { projectId }).data;
  const ordered = useRead(workOrderApi.ordered, { projectId }).data;
  const create = useWrite(workOrderApi.create);
  const update = useWrite(workOrderApi.update);
  const items = useMemo(() => {
    const inAll = quantitiesOf(ordered?.items);
    const own = quantitiesOf(order?.lines);
    return new Map(
      boq?.map(item => {
        const orderedQty = Big(inAll.get(item.id) ?? 0).minus(
          own.get(item.id) ?? 0,
        );
        return [item.id, { ...item, orderedQty }];
      }),
    );
  }, [boq, ordered, order]);
  const lines = order?.lines ?? [];
  const addLabel = isInForceAtOnce ? 'workOrders.place' : 'workOrders.send';
  return {
    items,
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
