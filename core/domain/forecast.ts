import { addDays, daysBetween, type Day } from './calendar';

export interface ForecastFacts {
  startDate: Day;
  plannedEnd: Day;
  today: Day;
  /** From 0 to 1. */
  shareDone: number;
  /** The same on `halfwayDay`. */
  shareDoneHalfway: number;
}

export interface ForecastConstants {
  /** How far the recent pace pulls the date from the planned end. */
  paceWeight: number;
  /** The share of the plan's length that is counted as gone to plan, which steadies a young project's pace. */
  steadying: number;
  /** The range's ends, as multiples of the days left once both are padded. */
  early: number;
  late: number;
}

/** The finish falls between `earliest` and `latest` four times in five. */
export interface Forecast {
  likely: Day;
  earliest: Day;
  latest: Day;
}

/** From `npm run bench:forecast` on 59 finished projects. */
export const FITTED: ForecastConstants = {
  paceWeight: 0.3,
  steadying: 0.15,
  early: 0.7,
  late: 1.46,
};

/** Keeps the range from closing up as the finish nears. */
export const RANGE_PADDING_DAYS = 30;

export const halfwayDay = (startDate: Day, today: Day): Day =>
  addDays(startDate, Math.floor(daysBetween(startDate, today) / 2));

/** The share of its time in which a project on the S-curve 3t² − 2t³ does this share of its work. */
export const timeToReach = (share: number): number =>
  0.5 - Math.sin(Math.asin(1 - 2 * Math.min(1, Math.max(0, share))) / 3);

/**
 * Reads progress as days of the plan earned along an S-curve, and carries the pace of the latest half of the
 * project's life over what is left. The likely date lies part of the way from the planned end to that date.
 */
export function forecastFinish(
  facts: ForecastFacts,
  { paceWeight, steadying, early, late }: ForecastConstants = FITTED,
): Forecast {
  const { startDate, plannedEnd, today } = facts;
  const planDays = Math.max(1, daysBetween(startDate, plannedEnd));
  const earnedDays = planDays * timeToReach(facts.shareDone);
  const recentlyEarned = Math.max(
    0,
    earnedDays - planDays * timeToReach(facts.shareDoneHalfway),
  );
  const recentlySpent = Math.max(
    0,
    daysBetween(halfwayDay(startDate, today), today),
  );
  const slowness =
    (recentlySpent + steadying * planDays) /
    (recentlyEarned + steadying * planDays);
  const leftByPlan = Math.max(0, daysBetween(today, plannedEnd));
  const daysLeft =
    paceWeight * (planDays - earnedDays) * slowness +
    (1 - paceWeight) * leftByPlan;

  const dateAt = (multiple: number): Day =>
    addDays(
      today,
      Math.max(
        0,
        Math.round(
          (daysLeft + RANGE_PADDING_DAYS) * multiple - RANGE_PADDING_DAYS,
        ),
      ),
    );
  return { likely: dateAt(1), earliest: dateAt(early), latest: dateAt(late) };
}
