import Big from 'big.js';
import type { Day } from './calendar';
import {
  smaller,
  sum,
  toQuantity,
  type Decimal,
  type Numeric,
} from './decimal';
import { Refusal } from './refusal';
import {
  isBetweenStoreAndSite,
  isWithin,
  movementsOf,
  storeChange,
  type Destination,
  type Movement,
  type Quantities,
  type StockEntry,
} from './stock';

/** The lowest that a balance closes on `from` or any later day, worked back from where it stands now. */
function lowestSince(
  from: Day,
  balanceNow: Numeric,
  movements: readonly Movement[],
  changeOf: (movement: Movement) => Big,
): Big {
  const changes = new Map<Day, Big>();
  for (const movement of movements) {
    if (movement.date > from) {
      changes.set(
        movement.date,
        changeOf(movement).plus(changes.get(movement.date) ?? 0),
      );
    }
  }
  let balance = Big(balanceNow);
  let lowest = balance;
  for (const [, change] of [...changes].sort(([a], [b]) => (a < b ? 1 : -1))) {
    balance = balance.minus(change);
    lowest = smaller(lowest, balance);
  }
  return lowest;
}

/** The most that can leave the store on a day. `history` must hold every later movement. */
export const spareInStore = (
  date: Day,
  onHand: Numeric,
  history: readonly Movement[],
): Big => lowestSince(date, onHand, history, storeChange);

const siteChange = (movement: Movement): Big => storeChange(movement).neg();

/**
 * The most that can come back from a place on a day. `history` must hold every issue and return.
 * An earlier return may have named less, so each wider scope is checked too.
 */
export function spareOnSite(
  date: Day,
  { toPartyId, boqItemId }: Destination,
  history: readonly Movement[],
): Big {
  const traffic = history.filter(isBetweenStoreAndSite);
  return [{ toPartyId, boqItemId }, { toPartyId }, { boqItemId }, {}]
    .map(scope => traffic.filter(movement => isWithin(movement, scope)))
    .map(within =>
      lowestSince(date, sum(within.map(siteChange)), within, siteChange),
    )
    .reduce(smaller);
}

export function refuseAbove(
  spare: Numeric,
  { kind, qty }: Movement,
  unit: string,
): void {
  if (Big(qty).gt(spare)) {
    throw new Refusal(
      kind === 'return' ? 'returnAboveIssued' : 'insufficientStock',
      {
        field: 'qty',
        params: { spare: toQuantity(spare), unit },
      },
    );
  }
}

export const onSiteQty = ({ issuedQty, returnedQty }: Quantities): Decimal =>
  toQuantity(Big(issuedQty).minus(returnedQty));

/** What a device can tell from totals alone. The server also checks each date and place. */
export function refuseBeyondTotals(
  material: Quantities & { unit: string },
  entry: StockEntry,
): void {
  const [first = entry] = movementsOf(entry);
  if (first.kind !== 'receive') {
    refuseAbove(
      first.kind === 'return' ? onSiteQty(material) : material.onHand,
      first,
      material.unit,
    );
  }
}
