import Big from 'big.js';
import { useMemo } from 'react';
import { boqApi, type BoqItem } from '../../../../core/contracts/boq';
import {
  workOrderApi,
  type WorkOrder,
} from '../../../../core/contracts/workOrders';
import type { Decimal } from '../../../../core/domain/decimal';
import { useRead, useWholeList } from '../../../shared/infrastructure/query';

export type OrderableItem = BoqItem & { orderedQty: Big };

const quantitiesOf = (
  lines: { boqItemId: string; qty: Decimal }[] = [],
): Map<string, Decimal> =>
  new Map(lines.map(line => [line.boqItemId, line.qty]));

/** The BOQ by id, with how much of each item is on orders other than `except`. */
export function useOrderableItems(
  projectId: string,
  except?: WorkOrder,
): Map<string, OrderableItem> {
  const boq = useWholeList(boqApi.list, { projectId }).data;
  const ordered = useRead(workOrderApi.ordered, { projectId }).data;
  return useMemo(() => {
    const inAll = quantitiesOf(ordered?.items);
    // A rejected order is not counted in the first place.
    const own = quantitiesOf(except?.state === 'rejected' ? [] : except?.lines);
    return new Map(
      boq?.map(item => {
        const orderedQty = Big(inAll.get(item.id) ?? 0).minus(
          own.get(item.id) ?? 0,
        );
        return [item.id, { ...item, orderedQty }];
      }),
    );
  }, [boq, ordered, except]);
}
