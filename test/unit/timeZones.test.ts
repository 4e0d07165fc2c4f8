import published from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone.js';
import { isTimeZone } from '../../core/domain/calendar';
import { TIME_ZONES } from '../../core/domain/timeZones';

const CENTURY = [Date.UTC(2000, 0), Date.UTC(2100, 11, 31)];

test('the time zones are those of the installed library (npm run time-zones)', () => {
  expect(TIME_ZONES.version).toBe(published.version);
  const aliases = published.links.flatMap(link => link.split('|'));
  expect(aliases.filter(name => !isTimeZone(name))).toEqual([]);
});

test('every zone changes its clocks as published, all through this century', () => {
  for (const zone of published.zones.map(text => new moment.tz.Zone(text))) {
    const times = zone.untils
      .filter(time => time > CENTURY[0] && time < CENTURY[1])
      .flatMap(time => [time - 1, time])
      .concat(CENTURY);
    const offsetsIn = rules => times.map(time => rules.utcOffset(time));
    expect(offsetsIn(moment.tz.zone(zone.name))).toEqual(offsetsIn(zone));
  }
});
