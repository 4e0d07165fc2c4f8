import Big from 'big.js';
import { addDays, type Day, type Period } from './calendar';
import { percentage, type Decimal, type Numeric } from './decimal';

const RATE_DAYS = 14;
const LONGEST_ESTIMATE_DAYS = 365_000;
export const FEWEST_ENTRIES_FOR_ESTIMATE = 3;

export const OUTLOOKS = [
  'estimated',
  'notEnoughData',
  'noRecentProgress',
  'tooSlow',
  'complete',
] as const;
type Outlook = (typeof OUTLOOKS)[number];

/** Sums of quantity × rate over a project's items. */
export interface WorkValues {
  planned: Numeric;
  installed: Numeric;
  /** Counts only items that are short of their plan. */
  remaining: Numeric;
}

interface ItemProgress {
  plannedQty: Decimal | null;
  installedQty: Numeric;
}

export const isAbovePlan = ({
  plannedQty,
  installedQty,
}: ItemProgress): boolean =>
  plannedQty !== null && Big(installedQty).gt(plannedQty);

export const itemPercent = ({
  plannedQty,
  installedQty,
}: ItemProgress): Decimal | null => percentage(installedQty, plannedQty ?? '0');

export const percentComplete = ({
  planned,
  installed,
}: WorkValues): Decimal | null => percentage(installed, planned);

export const cappedPercentComplete = ({
  planned,
  remaining,
}: WorkValues): Decimal | null =>
  percentage(Big(planned).minus(remaining), planned);

export const ratePeriod = (today: Day): Period => ({
  from: addDays(today, 1 - RATE_DAYS),
  to: today,
});

export const productionRate = (valueInRatePeriod: Numeric): Big =>
  Big(valueInRatePeriod).div(RATE_DAYS);

export function estimateCompletion(facts: {
  values: WorkValues;
  valueInRatePeriod: Numeric;
  entryCount: number;
  today: Day;
}): { outlook: Outlook; estimatedCompletion: Day | null } {
  const { values, valueInRatePeriod, entryCount, today } = facts;
  if (Big(values.planned).gt(0) && Big(values.remaining).lte(0)) {
    return { outlook: 'complete', estimatedCompletion: null };
  }
  if (entryCount < FEWEST_ENTRIES_FOR_ESTIMATE || Big(values.planned).lte(0)) {
    return { outlook: 'notEnoughData', estimatedCompletion: null };
  }
  if (Big(valueInRatePeriod).lte(0)) {
    return { outlook: 'noRecentProgress', estimatedCompletion: null };
  }
  // Multiplied first, so that a rate of a third does not round a whole day up.
  const daysLeft = Big(values.remaining)
    .times(RATE_DAYS)
    .div(valueInRatePeriod)
    .round(0, Big.roundUp);
  return daysLeft.gt(LONGEST_ESTIMATE_DAYS)
    ? { outlook: 'tooSlow', estimatedCompletion: null }
    : {
        outlook: 'estimated',
        estimatedCompletion: addDays(today, daysLeft.toNumber()),
      };
}
