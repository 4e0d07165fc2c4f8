import {
  addDays,
  addMonths,
  daysBetween,
  periodAround,
  type Day,
  type Period,
} from './calendar';

export const STEPS = ['day', 'isoWeek', 'month'] as const;
export type Step = (typeof STEPS)[number];

export const RANGES = ['fortnight', 'quarter', 'year', 'whole'] as const;
export type Range = (typeof RANGES)[number];

const MOST_DAYS_BY_DAY = 31;
const MOST_DAYS_BY_WEEK = 183;
const LONGEST_RANGE_MONTHS = 120;

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);
export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

/** Both ends count. */
export const lengthOf = ({ from, to }: Period): number =>
  Math.max(0, daysBetween(from, to) + 1);

export const holds = ({ from, to }: Period, day: Day | null): boolean =>
  day !== null && from <= day && day <= to;

/** Each range ends today. None reaches back more than ten years. */
export function periodOf(range: Range, firstDay: Day, today: Day): Period {
  const since = (day: Day): Day => earlierOf(laterOf(day, firstDay), today);
  const monthsBack = (months: number): Day =>
    since(periodAround(addMonths(today, 1 - months), 'month').from);
  const starts: Record<Range, Day> = {
    fortnight: addDays(today, -13),
    quarter: monthsBack(3),
    year: monthsBack(12),
    whole: monthsBack(LONGEST_RANGE_MONTHS),
  };
  return { from: starts[range], to: today };
}

export function stepFor(period: Period): Step {
  const days = lengthOf(period);
  if (days <= MOST_DAYS_BY_DAY) {
    return 'day';
  }
  return days <= MOST_DAYS_BY_WEEK ? 'isoWeek' : 'month';
}

/** For what happens too seldom to chart by the day. */
export const coarseStepFor = (period: Period): Step =>
  stepFor(period) === 'day' ? 'isoWeek' : 'month';

/** The first and the last are cut to the period. */
export function splitPeriod(period: Period, step: Step): Period[] {
  const parts: Period[] = [];
  for (let { from } = period; from <= period.to;) {
    const to =
      step === 'day' ? from : earlierOf(periodAround(from, step).to, period.to);
    parts.push({ from, to });
    from = addDays(to, 1);
  }
  return parts;
}
