import { addDays, dayIn, instantAt, type Day, type Instant } from './calendar';

const LATE_FROM = '09:30';
const SITE_RADIUS_METRES = 1000;
const METRES_PER_DEGREE = 111_195;

interface Place {
  lat: number;
  lng: number;
}

/** A day on the site's clock, worked out once for all of that day's marks. */
export interface SiteDay {
  today: Day;
  lateFrom: Instant;
  endsAt: Instant;
}

export const siteDayOf = (
  timeZone: string,
  day: Day,
  now: Instant,
): SiteDay => ({
  today: dayIn(timeZone, now),
  lateFrom: instantAt(timeZone, day, LATE_FROM),
  endsAt: instantAt(timeZone, addDays(day, 1)),
});

export function isFarFromSite(place: Place, site: Place): boolean {
  const east =
    (((place.lng - site.lng + 540) % 360) - 180) *
    Math.cos((site.lat * Math.PI) / 180);
  return (
    Math.hypot(east, place.lat - site.lat) * METRES_PER_DEGREE >
    SITE_RADIUS_METRES
  );
}
