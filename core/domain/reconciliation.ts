import Big from 'big.js';
import {
  isPositive,
  isZero,
  larger,
  less,
  percentage,
  QUANTITY_DECIMALS,
  roundTo,
  sum,
  toQuantity,
  type Decimal,
} from './decimal';
import { groupBy } from './groupBy';
import { toMoney, totalOf } from './money';
import { isBetweenStoreAndSite, type Movement } from './stock';
import { costOfPart, outOfStore } from './stockBook';

export const CHECK_STAGES = ['installation', 'handover'] as const;
export const CHECK_OUTCOMES = ['passed', 'failed'] as const;

const ONE_PERCENT = Big('0.01');

interface OfParty {
  partyId: string | null;
}

interface Moved
  extends OfParty, Pick<Movement, 'kind' | 'purpose' | 'qualityGrade' | 'qty'> {
  cost: Decimal;
  /** For a BOQ item that has no norm for the material. */
  isOutsideNorms: boolean;
}

/** All that is known of one material. */
export interface Facts {
  moved: Moved[];
  work: (OfParty &
    Record<'installedQty' | 'qtyPerUnit' | 'allowedWastePct', Decimal>)[];
  charges: (OfParty & { qty: Decimal })[];
}

interface AgainstNorm {
  issuedQty: Decimal;
  outsideNormsQty: Decimal;
  expectedQty: Decimal;
  allowedWasteQty: Decimal;
  excessQty: Decimal;
  excessPct: Decimal | null;
  excessCost: Decimal;
  chargedQty: Decimal;
  chargeableQty: Decimal;
  chargeableCost: Decimal;
}

interface Reconciled extends AgainstNorm {
  receivedQty: Decimal;
  wastedInStoreQty: Decimal;
  wastedInStoreCost: Decimal;
  unexplainedQty: Decimal;
  unexplainedCost: Decimal;
  onHand: Decimal;
  lossCost: Decimal;
  contractors: (AgainstNorm & { partyId: string })[];
}

/** With no normed work logged there is nothing to compare with, and so no excess. */
function compareWithNorm(
  { moved, work, charges }: Facts,
  currency: string,
): AgainstNorm {
  const expected = work.map(each =>
    Big(each.installedQty).times(each.qtyPerUnit),
  );
  const expectedQty = roundTo(sum(expected), QUANTITY_DECIMALS);
  const allowedWaste = roundTo(
    sum(
      work.map((each, at) => expected[at]!.times(each.allowedWastePct)),
    ).times(ONE_PERCENT),
    QUANTITY_DECIMALS,
  );
  const traffic = moved.filter(isBetweenStoreAndSite);
  const issued = outOfStore(traffic);
  const judged = traffic.some(each => each.isOutsideNorms)
    ? outOfStore(traffic.filter(each => !each.isOutsideNorms))
    : issued;
  const excess = larger(
    isPositive(expectedQty)
      ? judged.qty.minus(expectedQty).minus(allowedWaste)
      : '0',
    '0',
  );
  const excessCost = costOfPart(excess, judged, currency);
  const charged = sum(charges.map(charge => charge.qty));
  const chargeable = larger(less(excess, charged), '0');
  return {
    issuedQty: toQuantity(issued.qty),
    outsideNormsQty:
      judged === issued ? '0' : toQuantity(issued.qty.minus(judged.qty)),
    expectedQty: toQuantity(expectedQty),
    allowedWasteQty: toQuantity(allowedWaste),
    excessQty: toQuantity(excess),
    excessPct: percentage(excess, expectedQty),
    excessCost,
    chargedQty: toQuantity(charged),
    chargeableQty: toQuantity(chargeable),
    chargeableCost: isZero(charged)
      ? excessCost
      : costOfPart(chargeable, judged, currency),
  };
}

/** Received = issued + wasted in the store + unexplained + on hand. */
export function reconcileMaterial(facts: Facts, currency: string): Reconciled {
  const { moved } = facts;
  const received = outOfStore(
    moved.filter(
      ({ kind, purpose }) => kind === 'receive' && purpose !== 'count',
    ),
  );
  const wasted = outOfStore(
    moved.filter(({ kind, purpose }) => kind === 'wastage' && !purpose),
  );
  const unexplained = outOfStore(
    moved.filter(({ purpose }) => purpose === 'count'),
  );
  // What was wasted on site stays part of the use of whoever wasted it.
  const used = moved.filter(({ purpose }) => purpose !== 'siteWastage');
  const overall = compareWithNorm({ ...facts, moved: used }, currency);
  const workOf = groupBy(facts.work, each => each.partyId);
  const chargesOf = groupBy(facts.charges, each => each.partyId);
  const contractors = [...groupBy(used, each => each.partyId)].flatMap(
    ([partyId, theirs]) => {
      const own = {
        moved: theirs,
        work: workOf.get(partyId) ?? [],
        charges: chargesOf.get(partyId) ?? [],
      };
      return partyId ? { partyId, ...compareWithNorm(own, currency) } : [];
    },
  );
  return {
    ...overall,
    receivedQty: toQuantity(received.qty.neg()),
    wastedInStoreQty: toQuantity(wasted.qty),
    wastedInStoreCost: toMoney(wasted.cost, currency),
    unexplainedQty: toQuantity(unexplained.qty),
    unexplainedCost: toMoney(unexplained.cost, currency),
    onHand: toQuantity(outOfStore(moved).qty.neg()),
    lossCost: totalOf(
      [overall.excessCost, wasted.cost, larger(unexplained.cost, '0')],
      currency,
    ),
    contractors: contractors.sort(
      (a, b) =>
        Big(b.excessQty).cmp(a.excessQty) || Big(b.issuedQty).cmp(a.issuedQty),
    ),
  };
}
