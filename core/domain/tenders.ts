import Big from 'big.js';
import { percentage, smaller, sum, type Decimal } from './decimal';
import { lineAmount, toMoney, totalOf } from './money';

export const MOST_BIDS = 20;

/** By BOQ item. An item that the bidder left out has none. */
export type BidRates = Partial<Record<string, Decimal>>;

interface TenderedItem {
  boqItemId: string;
  qty: Decimal;
  boqRate: Decimal | null;
}

interface Offer {
  rate: Decimal;
  amount: Decimal;
  isLowest: boolean;
}

interface LineFigures {
  boqAmount: Decimal | null;
  /** One for each bid, in the order of the bids. */
  offers: (Offer | null)[];
}

interface BidValue {
  total: Decimal;
  unpricedCount: number;
  /** What the BOQ allows, less the bid, over the items that both price. */
  margin: Decimal | null;
  marginPct: Decimal | null;
}

/** Both null for a bid that leaves items out, since its total buys less. */
interface BidStanding {
  rank: number | null;
  aboveLowest: Decimal | null;
}

interface Comparison<Line, Bid> {
  lines: (Line & LineFigures)[];
  bids: (Bid & BidValue & BidStanding)[];
  boqTotal: Decimal;
  /** Each item at its lowest rate. Null while an item has no offer. */
  lowestByLine: Decimal | null;
}

export function valueOfBid(
  items: readonly TenderedItem[],
  rates: BidRates,
  currency: string,
): BidValue {
  const priced = items.flatMap(({ boqItemId, qty, boqRate }) => {
    const rate = rates[boqItemId];
    return rate
      ? {
          amount: lineAmount(qty, rate, currency),
          allowed: boqRate && lineAmount(qty, boqRate, currency),
        }
      : [];
  });
  const margins = priced.flatMap(({ amount, allowed }) =>
    allowed ? Big(allowed).minus(amount) : [],
  );
  return {
    total: totalOf(
      priced.map(line => line.amount),
      currency,
    ),
    unpricedCount: items.length - priced.length,
    margin: margins.length > 0 ? totalOf(margins, currency) : null,
    marginPct: percentage(
      sum(margins),
      sum(priced.map(line => line.allowed ?? '0')),
    ),
  };
}

function standingAmong(
  bids: readonly BidValue[],
  bid: BidValue,
  currency: string,
): BidStanding {
  if (bid.unpricedCount > 0) {
    return { rank: null, aboveLowest: null };
  }
  const cheaper = bids
    .filter(
      other => other.unpricedCount === 0 && Big(other.total).lt(bid.total),
    )
    .map(other => other.total);
  return {
    rank: cheaper.length + 1,
    aboveLowest: toMoney(
      Big(bid.total).minus(cheaper.reduce<Big>(smaller, Big(bid.total))),
      currency,
    ),
  };
}

/** Sets bids side by side: the most complete first, and the cheapest first among those. */
export function compareBids<
  Line extends TenderedItem,
  Bid extends { rates: BidRates },
>(
  items: readonly Line[],
  received: readonly Bid[],
  currency: string,
): Comparison<Line, Bid> {
  const bids = received
    .map(bid => ({ ...bid, ...valueOfBid(items, bid.rates, currency) }))
    .sort(
      (a, b) => a.unpricedCount - b.unpricedCount || Big(a.total).cmp(b.total),
    );
  const lines = items.map(item => {
    const rates = bids.map(bid => bid.rates[item.boqItemId]);
    const [lowest] = rates
      .flatMap(rate => rate ?? [])
      .sort((a, b) => Big(a).cmp(b));
    return {
      ...item,
      boqAmount: item.boqRate && lineAmount(item.qty, item.boqRate, currency),
      offers: rates.map(rate =>
        rate && lowest
          ? {
              rate,
              amount: lineAmount(item.qty, rate, currency),
              isLowest: Big(rate).eq(lowest),
            }
          : null,
      ),
    };
  });
  const lowestAmounts = lines.flatMap(
    line => line.offers.find(offer => offer?.isLowest)?.amount ?? [],
  );
  return {
    lines,
    bids: bids.map(bid => ({ ...bid, ...standingAmong(bids, bid, currency) })),
    boqTotal: totalOf(
      lines.map(line => line.boqAmount ?? '0'),
      currency,
    ),
    lowestByLine:
      lowestAmounts.length === lines.length
        ? totalOf(lowestAmounts, currency)
        : null,
  };
}

/** Passing over the lowest complete bid goes on record with its reason. */
export const isReasonNeeded = ({ rank }: BidStanding): boolean => rank !== 1;
