import Big from 'big.js';
import { progressApi } from '../../../../core/contracts/progress';
import { isAbovePlan } from '../../../../core/domain/completion';
import {
  larger,
  toQuantity,
  type Decimal,
} from '../../../../core/domain/decimal';
import { measuredQuantity } from '../../../../core/domain/measurement';
import { useFieldValue } from '../../../shared/ui';
import { useBoqItem } from '../../boq';

export interface QuantityFieldsViewModel {
  unit: string | undefined;
  isMeasured: boolean;
  /** What has been typed so far, once it can be read. */
  qty: Decimal | null | undefined;
  leftOfPlan: Decimal | null;
  isAbovePlan: boolean;
}

const FIELDS = progressApi.log.input.shape;

export function useQuantityFields(): QuantityFieldsViewModel {
  // It yields, so that the sheet closes before it would count the entry that it has just saved.
  const item = useBoqItem(useFieldValue<string>('boqItemId'), {
    shouldYield: true,
  }).data;
  const isMeasured = useFieldValue('method') === 'measurements';
  const typed = FIELDS.qty.safeParse(useFieldValue('qty')).data;
  const lines = FIELDS.measurements.safeParse(
    useFieldValue('measurements'),
  ).data;
  const qty = isMeasured ? lines && measuredQuantity(lines) : typed;
  return {
    unit: item?.unit,
    isMeasured,
    qty,
    leftOfPlan: item?.plannedQty
      ? toQuantity(larger(Big(item.plannedQty).minus(item.installedQty), '0'))
      : null,
    isAbovePlan: Boolean(
      item &&
      qty &&
      isAbovePlan({ ...item, installedQty: Big(item.installedQty).plus(qty) }),
    ),
  };
}
