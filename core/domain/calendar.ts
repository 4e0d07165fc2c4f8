import moment from 'moment-timezone/moment-timezone.js';
import { Refusal } from './refusal';
import { TIME_ZONES } from './timeZones';

// The rules for 2000 to 2100, which `npm run time-zones` cuts from the library's.
moment.tz.load(TIME_ZONES);

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string;
/** A moment in ISO 8601, in UTC with milliseconds. */
export type Instant = string;

export interface Period {
  from: Day;
  to: Day;
}

// Date reads a day many times faster than moment does.
const read = (day: Day): moment.Moment => moment.utc(Date.parse(day));

// Some of moment's locales would write these with their own digits.
const write = (time: moment.Moment, pattern: string = 'YYYY-MM-DD'): string =>
  time.locale('en').format(pattern);

export const timeZoneNames = (): string[] => moment.tz.names();

export const isTimeZone = (name: string): boolean =>
  timeZoneNames().includes(name);

export const dayIn = (timeZone: string, instant: Instant): Day =>
  write(moment.tz(Date.parse(instant), timeZone));

/** The wall clock, `HH:mm:ss`. */
export const clockTimeIn = (timeZone: string, instant: Instant): string =>
  write(moment.tz(Date.parse(instant), timeZone), 'HH:mm:ss');

export const instantAt = (
  timeZone: string,
  day: Day,
  clockTime: string = '00:00',
): Instant => moment.tz(`${day}T${clockTime}`, timeZone).toISOString();

export const addDays = (day: Day, days: number): Day =>
  write(read(day).add(days, 'days'));

export const addMonths = (day: Day, months: number): Day =>
  write(read(day).add(months, 'months'));

export const daysBetween = (from: Day, to: Day): number =>
  read(to).diff(read(from), 'days');

export const daysOf = ({ from, to }: Period): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) =>
    addDays(from, offset),
  );

/** The Monday-to-Sunday week, or the month, that holds the day. */
export const periodAround = (day: Day, unit: 'isoWeek' | 'month'): Period => ({
  from: write(read(day).startOf(unit)),
  to: write(read(day).endOf(unit)),
});

export function refuseFutureDay(
  day: Day,
  today: Day,
  field: string = 'date',
): void {
  if (day > today) {
    throw new Refusal('futureDate', { field });
  }
}

// Every phone's clock drifts this much, which is no reason to doubt its user.
const ORDINARY_DRIFT_MS = 30_000;

/** A device's clock can run ahead: a capture time in the future becomes the time of receipt. */
export function settleCaptureTime(
  capturedAt: Instant,
  receivedAt: Instant,
): { capturedAt: Instant; isClockAhead: boolean } {
  const aheadMs = Date.parse(capturedAt) - Date.parse(receivedAt);
  return {
    capturedAt: aheadMs > 0 ? receivedAt : capturedAt,
    isClockAhead: aheadMs > ORDINARY_DRIFT_MS,
  };
}
