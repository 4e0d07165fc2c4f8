import Big from 'big.js';
import type { Day } from './calendar';
import {
  divideTo,
  isPositive,
  isZero,
  larger,
  less,
  smaller,
  sum,
  toQuantity,
  type Decimal,
  type Numeric,
} from './decimal';
import { currencyDigits, lineAmount, toMoney } from './money';
import { Refusal } from './refusal';
import {
  directionOf,
  isBetweenStoreAndSite,
  isWithin,
  movementsOf,
  quantitiesAfter,
  type Movement,
  type Quantities,
  type StockEntry,
} from './stock';
import {
  onSiteQty,
  refuseAbove,
  spareInStore,
  spareOnSite,
} from './stockLimits';

export interface CostedMovement extends Movement {
  cost: Decimal;
}

interface Holding extends Quantities {
  stockValue: Decimal;
  /** The moving average. It keeps its last value while the store is empty. */
  averageRate: Decimal;
  lastMovedOn?: Day | null;
}

/** One material's account, which `enter` writes in. */
export interface StockBook<Material extends Holding = Holding> {
  material: Material & { unit: string };
  /** As much of the past as the movements to come will be checked against. */
  history: CostedMovement[];
  currency: string;
}

const BEFORE_ANY_DAY = '';

const NOTHING_HELD: Readonly<Holding> = {
  onHand: '0',
  issuedQty: '0',
  returnedQty: '0',
  wastedQty: '0',
  averageRate: '0',
  stockValue: '0',
  lastMovedOn: null,
};

export const unitCost = (value: Numeric, qty: Numeric): Decimal | null =>
  Big(qty).gt(0) ? toQuantity(Big(value).div(qty)) : null;

/** What the movements took out of the store, less what they brought in. */
export const outOfStore = (
  movements: readonly Omit<CostedMovement, 'date'>[],
): { qty: Big; cost: Big } => {
  const outward = movements.filter(each => directionOf(each) < 0);
  const inward = movements.filter(each => directionOf(each) > 0);
  const net = (figure: 'qty' | 'cost'): Big =>
    less(
      sum(outward.map(each => each[figure])),
      sum(inward.map(each => each[figure])),
    );
  return { qty: net('qty'), cost: net('cost') };
};

/** The cost of part of a pile. The last of it takes all that is left, so no coin is stranded. */
export const costOfPart = (
  qty: Numeric,
  pile: { qty: Numeric; cost: Numeric },
  currency: string,
): Decimal =>
  toMoney(
    isPositive(pile.qty) && !isZero(qty)
      ? divideTo(
          larger(pile.cost, '0').times(smaller(qty, pile.qty)),
          pile.qty,
          currencyDigits(currency),
        )
      : '0',
    currency,
  );

function costOf(
  { material, history, currency }: StockBook,
  movement: Movement,
): Decimal {
  const { kind, qty, rate, purpose } = movement;
  if (kind === 'receive') {
    return lineAmount(
      directionOf(movement) ? qty : '0',
      rate ?? material.averageRate,
      currency,
    );
  }
  if (kind === 'return') {
    const traffic = history.filter(
      past => isBetweenStoreAndSite(past) && isWithin(past, movement),
    );
    // In a rewritten book an issue can rest on a later return. That part left at no cost.
    const restocked = larger(smaller(qty, Big(qty).plus(material.onHand)), '0');
    return costOfPart(restocked, outOfStore(traffic), currency);
  }
  const itsReturn = purpose === 'siteWastage' ? history.at(-1) : undefined;
  return (
    itsReturn?.cost ??
    costOfPart(
      qty,
      { qty: material.onHand, cost: material.stockValue },
      currency,
    )
  );
}

function write(book: StockBook, movement: Movement): Decimal {
  const { material, history, currency } = book;
  const cost = costOf(book, movement);
  Object.assign(material, quantitiesAfter(material, movement));
  material.stockValue = toMoney(
    Big(cost).times(directionOf(movement)).plus(material.stockValue),
    currency,
  );
  material.averageRate =
    unitCost(material.stockValue, material.onHand) ?? material.averageRate;
  if (movement.date > (material.lastMovedOn ?? BEFORE_ANY_DAY)) {
    material.lastMovedOn = movement.date;
  }
  history.push({ ...movement, cost });
  return cost;
}

/** Enters a movement and gives its cost. A refused one leaves the book as it was. */
export function enter(book: StockBook, movement: Movement): Decimal {
  const { material, history } = book;
  if (movement.kind === 'return') {
    refuseAbove(
      spareOnSite(movement.date, movement, history),
      movement,
      material.unit,
    );
  } else if (movement.kind !== 'receive') {
    refuseAbove(
      spareInStore(movement.date, material.onHand, history),
      movement,
      material.unit,
    );
  }
  return write(book, movement);
}

function refuseShortfalls({ material, history }: StockBook): void {
  const lowest = spareInStore(BEFORE_ANY_DAY, material.onHand, history);
  if (lowest.lt(0)) {
    throw new Refusal('correctionLeavesShortage', {
      params: { short: toQuantity(lowest.neg()), unit: material.unit },
    });
  }
  const returnedFrom = new Map(
    history
      .filter(({ kind }) => kind === 'return')
      .map(place => [`${place.toPartyId}/${place.boqItemId}`, place]),
  );
  for (const place of returnedFrom.values()) {
    if (spareOnSite(BEFORE_ANY_DAY, place, history).lt(0)) {
      throw new Refusal('correctionBelowReturns');
    }
  }
}

/**
 * Writes the book again as if a corrected mistake had never been made, and gives what each movement
 * would have cost. `movements` are all that stand, in the order that they were accepted.
 */
export function rewrite<Each extends Movement>(
  book: StockBook,
  movements: readonly Each[],
): Map<Each, Decimal> {
  Object.assign(book.material, NOTHING_HELD);
  book.history = [];
  const costs = new Map<Each, Decimal>();
  const writeOnce = (movement: Each): void => {
    if (!costs.has(movement)) {
      costs.set(movement, write(book, movement));
    }
  };
  const receipts = movements.filter(({ kind }) => kind === 'receive').reverse();
  for (const movement of movements) {
    // Without the mistake, an issue may rest on a back-dated receipt that was accepted after it.
    while (
      directionOf(movement) < 0 &&
      Big(movement.qty).gt(book.material.onHand) &&
      receipts.length > 0
    ) {
      writeOnce(receipts.pop()!);
    }
    writeOnce(movement);
  }
  refuseShortfalls(book);
  return costs;
}

/** How a material will stand once queued entries are accepted. A device prices returns at the average. */
export function foresee<Material extends StockBook['material']>(
  known: Material,
  entries: readonly StockEntry[],
  currency: string,
): Material {
  const qty = onSiteQty(known);
  const issued = { qty, cost: lineAmount(qty, known.averageRate, currency) };
  const book: StockBook<Material> = {
    material: { ...known },
    history: [{ ...issued, kind: 'issue', date: BEFORE_ANY_DAY }],
    currency,
  };
  for (const movement of entries.flatMap(movementsOf)) {
    write(book, { ...movement, toPartyId: null, boqItemId: null });
  }
  return book.material;
}
