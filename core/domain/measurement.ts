import Big from 'big.js';
import {
  NUMBER_LIMIT,
  roundTo,
  sum,
  QUANTITY_DECIMALS,
  toQuantity,
  type Decimal,
} from './decimal';
import { Refusal } from './refusal';

export const DIMENSIONS = ['number', 'length', 'breadth', 'depth'] as const;

/** One line of a measurement book. A dimension left blank does not apply. */
export type Measurement = {
  [Dimension in (typeof DIMENSIONS)[number]]?: Decimal | null;
} & {
  label?: string | null;
  isDeduction?: boolean;
};

export const dimensionsOf = (line: Measurement): Decimal[] =>
  DIMENSIONS.flatMap(dimension => line[dimension] || []);

export function lineQuantity(line: Measurement): Big {
  const dimensions = dimensionsOf(line);
  const size = dimensions.reduce(
    (product, dimension) => product.times(dimension),
    Big(dimensions.length ? 1 : 0),
  );
  return roundTo(line.isDeduction ? size.neg() : size, QUANTITY_DECIMALS);
}

export const measuredQuantity = (lines: Measurement[]): Decimal =>
  toQuantity(sum(lines.map(lineQuantity)));

/** What an entry installs: its measurement lines if it has any, or else its quantity. */
export function loggedQuantity({
  qty,
  measurements,
}: {
  qty?: Decimal | null;
  measurements?: Measurement[] | null;
}): Decimal {
  const logged = measurements
    ? measuredQuantity(measurements)
    : toQuantity(qty ?? '0');
  if (Big(logged).lte(0)) {
    throw new Refusal('nothingMeasured');
  }
  if (Big(logged).gte(NUMBER_LIMIT)) {
    throw new Refusal('numberTooLarge');
  }
  if (qty && !Big(qty).eq(logged)) {
    throw new Refusal('measurementsDisagree', {
      field: 'qty',
      params: { qty: logged },
    });
  }
  return logged;
}
