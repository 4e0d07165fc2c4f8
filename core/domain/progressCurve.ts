import Big from 'big.js';
import { addDays, daysBetween, type Day, type Period } from './calendar';
import type { WorkValues } from './completion';
import { roundTo, type Decimal } from './decimal';
import { timeToReach } from './forecast';

const POINTS = 40;

/** From 0 to 1, with no item counted above its plan. There must be priced work. */
export const shareDoneOf = ({ planned, remaining }: WorkValues): number =>
  Big(planned).minus(remaining).div(planned).toNumber();

export const asPercent = (share: number): Decimal =>
  roundTo(Big(share).times(100), 2).toFixed();

function shareAt(time: number): number {
  const t = Math.min(1, Math.max(0, time));
  return t * t * (3 - 2 * t);
}

/** The plan is the forecast's S-curve, from the start to the planned end. */
export const plannedShareOn = (
  day: Day,
  { startDate, plannedEnd }: { startDate: Day; plannedEnd: Day },
): number =>
  day >= plannedEnd
    ? 1
    : shareAt(
        daysBetween(startDate, day) /
          Math.max(1, daysBetween(startDate, plannedEnd)),
      );

/** The rest of the S-curve, stretched to end on the likely date. */
export function forecastShareOn(
  day: Day,
  { today, likely, shareDone }: { today: Day; likely: Day; shareDone: number },
): number {
  const reached = timeToReach(shareDone);
  return shareAt(
    reached +
      ((1 - reached) * daysBetween(today, day)) /
        Math.max(1, daysBetween(today, likely)),
  );
}

/** Evenly spaced days that cover the period. Today is one of them. */
export function curveDays({ from, to }: Period, today: Day): Day[] {
  const gap = Math.max(1, Math.ceil(daysBetween(from, to) / POINTS));
  const before = Math.ceil(daysBetween(from, today) / gap);
  const after = Math.ceil(daysBetween(today, to) / gap);
  return Array.from({ length: before + 1 + after }, (_, index) =>
    addDays(today, (index - before) * gap),
  );
}
