import fc from 'fast-check';
import { addDays, daysOf } from '../../core/domain/calendar';
import { turnoverOf } from '../../core/domain/manpower';
import { periodOf, splitPeriod, STEPS } from '../../core/domain/periods';

const period = fc.tuple(fc.nat(90), fc.nat(60)).map(([start, days]) => ({
  from: addDays('2027-12-01', start),
  to: addDays('2027-12-01', start + days),
}));

test('the parts of a period hold each of its days once', () => {
  fc.assert(
    fc.property(period, fc.constantFrom(...STEPS), (whole, step) => {
      expect(splitPeriod(whole, step).flatMap(daysOf)).toEqual(daysOf(whole));
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['fortnight', '2027-03-09', '2027-02-25'],
  ['quarter', '2020-01-01', '2027-01-01'],
  ['year', '2026-11-20', '2026-11-20'],
  ['whole', '1970-01-01', '2017-04-01'],
  ['whole', '2027-06-01', '2027-03-10'],
])(
  'on 10 March 2027, the %s of a project from %s starts on %s',
  (range, firstDay, from) => {
    expect(periodOf(range, firstDay, '2027-03-10')).toEqual({
      from,
      to: '2027-03-10',
    });
  },
);

test('the average headcount is the mean of a count taken each day', () => {
  const stint = fc
    .tuple(period, fc.boolean())
    .map(([{ from, to }, hasLeft]) => ({
      joinedAt: from,
      leftAt: hasLeft ? to : null,
    }));
  fc.assert(
    fc.property(fc.array(stint), period, (stints, whole) => {
      const days = daysOf(whole);
      const heads = days.flatMap(day =>
        stints.filter(
          ({ joinedAt, leftAt }) => joinedAt <= day && day <= (leftAt ?? day),
        ),
      );
      const { averageHeadcount, turnoverPct } = turnoverOf(stints, whole);
      expect(
        Math.abs(averageHeadcount - heads.length / days.length),
      ).toBeLessThan(0.0051);
      expect(turnoverPct === null).toBe(heads.length === 0);
    }),
    { numRuns: 50 },
  );
});
