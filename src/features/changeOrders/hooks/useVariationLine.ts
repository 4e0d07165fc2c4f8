import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import type { VariationLine } from '../../../../core/contracts/changeOrders';
import {
  workOrderApi,
  type OrderLine,
} from '../../../../core/contracts/workOrders';
import { useRead } from '../../../shared/infrastructure/query';
import { useFieldValue } from '../../../shared/ui';
import { useServerItem } from '../../boq';

interface VariationLineViewModel {
  /** The order's line for the chosen item, whose rate then holds. */
  ordered: OrderLine | undefined;
  isNewToOrder: boolean;
  unit: string | undefined;
}

export function useVariationLine(name: string): VariationLineViewModel {
  const form = useForm();
  const id = useFieldValue<string | undefined>('workOrderId');
  const { boqItemId, rate } =
    useFieldValue<Partial<VariationLine> | undefined>(name) ?? {};
  const order = useRead(workOrderApi.read, id ? { id } : null).data;
  const ordered = order?.lines.find(line => line.boqItemId === boqItemId);
  useEffect(() => {
    if (ordered && ordered.rate !== rate) {
      form.change(`${name}.rate`, ordered.rate);
    }
  }, [form, name, ordered, rate]);
  return {
    ordered,
    isNewToOrder: !!order && !!boqItemId && !ordered,
    unit: useServerItem(boqItemId).data?.unit,
  };
}
