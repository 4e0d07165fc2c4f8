import { percentage, sum, toQuantity, type Decimal } from './decimal';
import { toMoney } from './money';
import { outOfStore, unitCost, type CostedMovement } from './stockBook';

export type Tally = Omit<CostedMovement, 'date'>;

interface UseSummary {
  qty: Decimal;
  cost: Decimal;
  averageRate: Decimal | null;
  rejectedQty: Decimal;
  rejectionPct: Decimal | null;
}

/** Sums up one vendor's deliveries of a material, or one place's issues and returns. */
export function summariseUse(
  movements: readonly Tally[],
  currency: string,
): UseSummary {
  const isVendors = movements.some(({ kind }) => kind === 'receive');
  const out = outOfStore(movements);
  const [qty, cost] = isVendors
    ? [out.qty.neg(), out.cost.neg()]
    : [out.qty, out.cost];
  const rejected = sum(
    movements
      .filter(each => each.qualityGrade === 'reject')
      .map(each => each.qty),
  );
  return {
    qty: toQuantity(qty),
    cost: toMoney(cost, currency),
    averageRate: unitCost(cost, qty),
    rejectedQty: toQuantity(rejected),
    rejectionPct: isVendors ? percentage(rejected, qty.plus(rejected)) : null,
  };
}
