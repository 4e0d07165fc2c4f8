import { periodsDue } from '../../core/domain/reportSchedules';

describe('periods that are due', () => {
  it('waits until the last day has ended', () => {
    expect(
      periodsDue(
        { frequency: 'weekly', nextPeriodEnd: '2027-01-03' },
        '2027-01-03',
      ),
    ).toEqual({ periods: [], nextPeriodEnd: '2027-01-03' });
  });

  it('misses no month across a new year and a leap day', () => {
    expect(
      periodsDue(
        { frequency: 'monthly', nextPeriodEnd: '2027-12-31' },
        '2028-03-01',
      ),
    ).toEqual({
      periods: [
        { from: '2027-12-01', to: '2027-12-31' },
        { from: '2028-01-01', to: '2028-01-31' },
        { from: '2028-02-01', to: '2028-02-29' },
      ],
      nextPeriodEnd: '2028-03-31',
    });
  });
});
