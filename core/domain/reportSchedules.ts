import { addDays, periodAround, type Day, type Period } from './calendar';
import { lastFullPeriod } from './reportPeriods';

export const FREQUENCIES = ['weekly', 'monthly'] as const;
type Frequency = (typeof FREQUENCIES)[number];

export const DELIVERY_STATES = [
  'waiting',
  'retrying',
  'sent',
  'gaveUp',
  'rejected',
  'unconfirmed',
  'notAllowed',
  'tooLong',
] as const;
export type DeliveryState = (typeof DELIVERY_STATES)[number];

export const isOnItsWay = (state: DeliveryState): boolean =>
  state === 'waiting' || state === 'retrying';

export const isUndelivered = (state: DeliveryState): boolean =>
  state !== 'sent' && !isOnItsWay(state);

const UNITS = { weekly: 'isoWeek', monthly: 'month' } as const;

/** A schedule starts with the week or month that has just ended. */
export const firstPeriodEnd = (frequency: Frequency, today: Day): Day =>
  lastFullPeriod(today, UNITS[frequency]).to;

/** Every period that has ended unsent, oldest first, and the last day of the one that is running. */
export function periodsDue(
  { frequency, nextPeriodEnd }: { frequency: Frequency; nextPeriodEnd: Day },
  today: Day,
): { periods: Period[]; nextPeriodEnd: Day } {
  const periods: Period[] = [];
  let period = periodAround(nextPeriodEnd, UNITS[frequency]);
  while (period.to < today) {
    periods.push(period);
    period = periodAround(addDays(period.to, 1), UNITS[frequency]);
  }
  return { periods, nextPeriodEnd: period.to };
}
