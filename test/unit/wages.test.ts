import fc from 'fast-check';
import { addDays } from '../../core/domain/calendar';
import { sum } from '../../core/domain/decimal';
import { isFarFromSite } from '../../core/domain/siteDay';
import {
  priceDays,
  tallyOf,
  termsOn,
  withTerms,
} from '../../core/domain/wages';

const USUAL = { overtimeFactor: '1.5', dayHours: '8' };
const wage = (rate, startsOn = null) => ({
  kind: 'muster',
  paidBy: 'company',
  rate: String(rate),
  startsOn,
});

it.each([
  [wage(800), { present: 5, half: 1, otHours: '4' }, USUAL, '4400', '600'],
  [wage(655), { present: 4, half: 3, otHours: '0' }, USUAL, '3602.5', '0'],
  [
    wage(700),
    { present: 0, half: 0, otHours: '4.5' },
    { overtimeFactor: '2', dayHours: '9' },
    '0',
    '700',
  ],
  [
    { ...wage(800), paidBy: 'contractor' },
    { present: 1, half: 0, otHours: '2' },
    USUAL,
    '0',
    '0',
  ],
  [
    { ...wage(40), kind: 'piece' },
    { present: 1, half: 0, otHours: '2' },
    USUAL,
    '0',
    '0',
  ],
])('prices %j for %j', (terms, tally, settings, wages, overtime) => {
  const price = priceDays(tally, terms, settings);
  expect([price.wages.toFixed(), price.overtime.toFixed()]).toEqual([
    wages,
    overtime,
  ]);
});

it('prices days the same one by one as together', () => {
  const day = fc.record({
    status: fc.constantFrom('present', 'half'),
    otHours: fc.nat(24).map(quarters => String(quarters / 4)),
  });
  fc.assert(
    fc.property(fc.array(day), fc.nat(999_999), (days, paise) => {
      const price = some =>
        priceDays(tallyOf(some), wage(paise / 100), USUAL).total;
      expect(sum(days.map(each => price([each]))).toFixed()).toBe(
        price(days).toFixed(),
      );
    }),
  );
});

it('gives new pay from its day, and never before', () => {
  const day = fc.nat(20).map(offset => addDays('2026-03-01', offset));
  const change = fc
    .tuple(fc.constantFrom(700, 800, 900), day)
    .map(([rate, from]) => wage(rate, from));
  fc.assert(
    fc.property(fc.array(change), change, day, (earlier, added, other) => {
      const before = earlier.reduce(withTerms, [wage(800)]);
      const after = withTerms(before, added);
      const dayBefore =
        other < added.startsOn ? other : addDays(added.startsOn, -1);
      expect(termsOn(after, added.startsOn).rate).toBe(added.rate);
      expect(termsOn(after, dayBefore).rate).toBe(
        termsOn(before, dayBefore).rate,
      );
    }),
  );
});

it('measures distance across the date line and far from the equator', () => {
  expect(
    isFarFromSite({ lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 }),
  ).toBe(false);
  expect(isFarFromSite({ lat: 70, lng: 20.02 }, { lat: 70, lng: 20 })).toBe(
    false,
  );
  expect(isFarFromSite({ lat: 0, lng: 20.02 }, { lat: 0, lng: 20 })).toBe(true);
});
