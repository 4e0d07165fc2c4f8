import fc from 'fast-check';
import { addDays } from '../../core/domain/calendar';
import { forecastFinish } from '../../core/domain/forecast';

const midway = {
  startDate: '2027-01-01',
  plannedEnd: '2027-07-20',
  today: '2027-04-11',
};

test('a project on its S-curve is likely to finish as planned', () => {
  expect(
    forecastFinish({ ...midway, shareDone: 0.5, shareDoneHalfway: 0.15625 })
      .likely,
  ).toBe('2027-07-20');
});

test('a project that has stalled finishes later than one that is catching up', () => {
  const stalled = forecastFinish({
    ...midway,
    shareDone: 0.3,
    shareDoneHalfway: 0.3,
  });
  const catchingUp = forecastFinish({
    ...midway,
    shareDone: 0.3,
    shareDoneHalfway: 0.02,
  });
  expect(Date.parse(stalled.likely)).toBeGreaterThan(
    Date.parse(catchingUp.likely),
  );
});

test('the range holds the likely date and is never in the past', () => {
  const share = fc.double({ min: 0, max: 1.2, noNaN: true });
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.integer({ min: -100, max: 3000 }),
      share,
      share,
      (length, age, shareDone, shareDoneHalfway) => {
        const { startDate } = midway;
        const today = addDays(startDate, age);
        const { earliest, likely, latest } = forecastFinish({
          startDate,
          plannedEnd: addDays(startDate, length),
          today,
          shareDone,
          shareDoneHalfway,
        });
        const dates = [today, earliest, likely, latest];
        expect(dates.every(date => /^\d{4}-/.test(date))).toBe(true);
        expect([...dates].sort()).toEqual(dates);
      },
    ),
  );
});
