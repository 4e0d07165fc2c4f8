import Big from 'big.js';
import { smaller, toQuantity, totalQty, type Decimal } from './decimal';
import { groupBy } from './groupBy';
import { directionOf, isWithin, type Movement } from './stock';

interface Lot<Each> {
  receipt: Each;
  position: number;
  left: Big;
}

interface Drawn<Each> {
  lot: Lot<Each>;
  by: Each;
  qty: Big;
}

export interface Trace<Each> {
  /** Which issue or wastage took how much of which receipt, after returns. */
  draws: { receipt: Each; by: Each; qty: Decimal }[];
  inStore: { receipt: Each; qty: Decimal }[];
}

const dayOrder = ({ date, kind }: Movement): string =>
  date + (kind === 'receive' ? 0 : 1);

/**
 * Follows one material through the store: what leaves draws on the oldest receipts, and what comes
 * back is what that place took last. `movements` are in the order that they were accepted.
 */
export function traceMaterial<Each extends Movement>(
  movements: readonly Each[],
): Trace<Each> {
  const lots: Lot<Each>[] = [];
  const issued: Drawn<Each>[] = [];
  const wasted: Drawn<Each>[] = [];
  // Stock is checked as each day closes, so within a day one movement may have to wait for another.
  let waiting: { movement: Each; qty: Big }[] = [];
  let oldest = 0;

  function draw(by: Each, wanted: Big): Big {
    let rest = wanted;
    for (let lot = lots[oldest]; lot && rest.gt(0); lot = lots[oldest]) {
      const qty = smaller(rest, lot.left);
      lot.left = lot.left.minus(qty);
      rest = rest.minus(qty);
      (by.kind === 'issue' ? issued : wasted).push({ lot, by, qty });
      oldest += lot.left.eq(0) ? 1 : 0;
    }
    return rest;
  }

  function takeBack(by: Each, wanted: Big): Big {
    let rest = wanted;
    for (let at = issued.length - 1; at >= 0 && rest.gt(0); at--) {
      const drawn = issued[at]!;
      if (isWithin(drawn.by, by) && drawn.qty.gt(0)) {
        const { lot } = drawn;
        const qty = smaller(rest, drawn.qty);
        drawn.qty = drawn.qty.minus(qty);
        rest = rest.minus(qty);
        if (by.kind === 'wastage') {
          wasted.push({ lot, by, qty });
        } else {
          lot.left = lot.left.plus(qty);
          oldest = Math.min(oldest, lot.position);
        }
      }
    }
    return rest;
  }

  function settleWaiting(): void {
    let hasMoved = false;
    for (const each of waiting) {
      const { kind, purpose } = each.movement;
      const move =
        kind === 'return' || purpose === 'siteWastage' ? takeBack : draw;
      const rest = move(each.movement, each.qty);
      hasMoved ||= rest.lt(each.qty);
      each.qty = rest;
    }
    waiting = waiting.filter(({ qty }) => qty.gt(0));
    if (hasMoved && waiting.length > 0) {
      settleWaiting();
    }
  }

  const inDayOrder = movements
    .filter(
      ({ kind, purpose }) => kind !== 'return' || purpose !== 'siteWastage',
    )
    .sort(
      (a, b) =>
        Number(dayOrder(a) > dayOrder(b)) - Number(dayOrder(a) < dayOrder(b)),
    );
  for (const movement of inDayOrder) {
    if (movement.kind !== 'receive') {
      waiting.push({ movement, qty: Big(movement.qty) });
    } else if (directionOf(movement)) {
      lots.push({
        receipt: movement,
        position: lots.length,
        left: Big(movement.qty),
      });
    }
    settleWaiting();
  }
  return {
    draws: [...issued, ...wasted]
      .filter(({ qty }) => qty.gt(0))
      .map(({ lot, by, qty }) => ({
        receipt: lot.receipt,
        by,
        qty: toQuantity(qty),
      })),
    inStore: lots.map(({ receipt, left }) => ({
      receipt,
      qty: toQuantity(left),
    })),
  };
}

export interface ReceiptTrace {
  destinations: {
    toPartyId: string | null;
    boqItemId: string | null;
    qty: Decimal;
  }[];
  wastedQty: Decimal;
  inStoreQty: Decimal;
}

/** One material's trace, added up by receipt and place. */
export function traceReceipts<Each extends Movement>(
  movements: readonly Each[],
): { receipt: Each; trace: ReceiptTrace }[] {
  const { draws, inStore } = traceMaterial(movements);
  const drawsOn = groupBy(draws, draw => draw.receipt);
  return inStore.map(({ receipt, qty }) => {
    const drawn = drawsOn.get(receipt) ?? [];
    const places = groupBy(
      drawn.filter(({ by }) => by.kind === 'issue'),
      ({ by }) => `${by.toPartyId}/${by.boqItemId}`,
    );
    return {
      receipt,
      trace: {
        destinations: [...places.values()].map(there => ({
          toPartyId: there[0].by.toPartyId ?? null,
          boqItemId: there[0].by.boqItemId ?? null,
          qty: totalQty(there),
        })),
        wastedQty: totalQty(drawn.filter(({ by }) => by.kind === 'wastage')),
        inStoreQty: qty,
      },
    };
  });
}
