import Big from 'big.js';
import { overrunOf } from './cost';
import type { Decimal } from './decimal';
import { isLowStock } from './stock';

/** In the order that they rank, among those of equal urgency. */
export const CONCERN_KINDS = [
  'overrun',
  'slipping',
  'stock',
  'overdueNotes',
  'excessUse',
  'approvals',
] as const;
export type ConcernKind = (typeof CONCERN_KINDS)[number];

/** All the trouble of one kind. */
export interface Concern {
  kind: ConcernKind;
  count: number;
  /** What is at stake: the sum of the money, and the worst case's days. */
  amount: Decimal | null;
  days: number | null;
  worst: { id: string; name: string } | null;
}

export type RankedConcern = Concern & { isUrgent: boolean };

interface Outlook {
  costs: { budget: Decimal; projectedCost: Decimal } | null;
  /** From the planned end to the likely finish. */
  daysLate: number | null;
}

/** A forecast is not exact enough to raise an alarm over less. */
const LEAST_SLIP_DAYS = 7;
const SHORT_COVER_DAYS = 7;
const URGENT = {
  overrunShare: '0.05',
  slipDays: 30,
  coverDays: 2,
  waitDays: 7,
};

/** A material with no reorder level that nobody draws on is finished with. */
export const isRunningOut = (material: {
  onHand: Decimal;
  reorderLevel: Decimal;
  daysOfCover: number | null;
}): boolean =>
  (material.daysOfCover ?? Infinity) <= SHORT_COVER_DAYS ||
  (Big(material.reorderLevel).gt(0) && isLowStock(material));

export const isSlipping = ({ daysLate }: Pick<Outlook, 'daysLate'>): boolean =>
  (daysLate ?? 0) >= LEAST_SLIP_DAYS;

const overrunIn = ({ costs }: Outlook): Big =>
  (costs && overrunOf(costs)) ?? Big(0);

function isUrgent(
  { kind, amount, days }: Concern,
  { costs }: Outlook,
): boolean {
  if (kind === 'overrun') {
    return Big(amount ?? 0).gte(
      Big(costs?.budget ?? 0).times(URGENT.overrunShare),
    );
  }
  if (days === null) {
    return false;
  }
  return kind === 'stock'
    ? days <= URGENT.coverDays
    : days >= (kind === 'slipping' ? URGENT.slipDays : URGENT.waitDays);
}

export function rankConcerns(
  outlook: Outlook,
  onSite: readonly Concern[],
): RankedConcern[] {
  const plain = { count: 1, amount: null, days: null, worst: null };
  const overrun = overrunIn(outlook);
  const all = [...onSite];
  if (overrun.gt(0)) {
    all.push({ ...plain, kind: 'overrun', amount: overrun.toFixed() });
  }
  if (isSlipping(outlook)) {
    all.push({ ...plain, kind: 'slipping', days: outlook.daysLate });
  }
  return all
    .map(concern => ({ ...concern, isUrgent: isUrgent(concern, outlook) }))
    .sort(
      (a, b) =>
        Number(b.isUrgent) - Number(a.isUrgent) ||
        CONCERN_KINDS.indexOf(a.kind) - CONCERN_KINDS.indexOf(b.kind),
    );
}

export type Health =
  'lateAndOver' | 'overBudget' | 'late' | 'onTrack' | 'complete' | 'tooEarly';

export function healthOf(outlook: Outlook, isComplete: boolean): Health {
  if (overrunIn(outlook).gt(0)) {
    return isSlipping(outlook) ? 'lateAndOver' : 'overBudget';
  }
  if (outlook.daysLate === null) {
    return isComplete ? 'complete' : 'tooEarly';
  }
  return isSlipping(outlook) ? 'late' : 'onTrack';
}
