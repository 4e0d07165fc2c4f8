import Big from 'big.js';
import currencyCodes from 'currency-codes';
import { roundTo, sum, type Decimal, type Numeric } from './decimal';
import { Refusal } from './refusal';

export const CURRENCIES: ReadonlyMap<string, { name: string; digits: number }> =
  new Map(
    currencyCodes.data.map(({ code, currency, digits }) => [
      code,
      { name: currency, digits },
    ]),
  );

export function currencyDigits(currency: string): number {
  const known = CURRENCIES.get(currency);
  if (!known) {
    throw new Error(`Unknown currency ${currency}`);
  }
  return known.digits;
}

/** Rounds half away from zero. */
export const toCoins = (value: Numeric, currency: string): Big =>
  roundTo(value, currencyDigits(currency));

/** Rounds, and writes all of the currency's digits. */
export const toMoney = (value: Numeric, currency: string): Decimal =>
  toCoins(value, currency).toFixed(currencyDigits(currency));

/** An amount that someone typed. It is never rounded: a fraction of a coin is refused. */
export function exactMoney(
  value: Decimal,
  currency: string,
  field: string = 'amount',
): Decimal {
  const money = toMoney(value, currency);
  if (!Big(money).eq(value)) {
    throw new Refusal('tooPreciseForCurrency', {
      field,
      params: { currency, digits: currencyDigits(currency) },
    });
  }
  return money;
}

export const lineAmount = (
  qty: Numeric,
  rate: Numeric,
  currency: string,
): Decimal => toMoney(Big(qty).times(rate), currency);

export const percentOf = (
  amount: Numeric,
  pct: Numeric,
  currency: string,
): Decimal => toMoney(Big(amount).times(pct).times('0.01'), currency);

export const totalOf = (
  amounts: Iterable<Numeric>,
  currency: string,
): Decimal => toMoney(sum(amounts), currency);

/** Splits by weight and loses nothing: odd units go to the largest remainders, earliest first. */
export function splitMoney(
  amount: Decimal,
  weights: readonly Numeric[],
  currency: string,
): Decimal[] {
  const unitsPerWhole = Big(10).pow(currencyDigits(currency));
  const units = Big(amount).times(unitsPerWhole);
  const totalWeight = sum(weights);
  const shares = weights.map(weight => {
    const weighted = units.times(weight);
    const remainder = weighted.mod(totalWeight);
    return { units: weighted.minus(remainder).div(totalWeight), remainder };
  });
  const oddUnits = units
    .minus(sum(shares.map(share => share.units)))
    .toNumber();
  const favoured = new Set(
    [...shares].sort((a, b) => b.remainder.cmp(a.remainder)).slice(0, oddUnits),
  );
  return shares.map(share =>
    toMoney(
      share.units.plus(favoured.has(share) ? 1 : 0).div(unitsPerWhole),
      currency,
    ),
  );
}
