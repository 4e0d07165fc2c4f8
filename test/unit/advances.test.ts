import Big from 'big.js';
import { planRecovery } from '../../core/domain/advances';

const open = (id, amount, recoveryPct = null) => ({
  id,
  amount,
  recoveryPct,
  recovered: '0',
  notYetDue: recoveryPct ? amount : '0',
});

/** What each bill or run in turn recovers from one advance. */
function recoveries(advance, allTerms) {
  return allTerms.map(terms => {
    const { total, steps } = planRecovery([advance], terms, 'INR');
    for (const { recovered, fallsDue } of steps) {
      advance.recovered = Big(advance.recovered).plus(recovered).toFixed();
      advance.notYetDue = Big(advance.notYetDue).minus(fallsDue).toFixed();
    }
    return Number(total);
  });
}

test('an advance takes all that is earned until it is recovered', () => {
  const runs = ['4500', '4800', '4800', '4800'].map(earned => ({ earned }));
  expect(recoveries(open('a', '10000'), runs)).toEqual([4500, 4800, 700, 0]);
});

test('instalments are a share of the work, and stop at the amount', () => {
  const bills = ['200000', '500000', '400000'].map(earned => ({ earned }));
  expect(recoveries(open('a', '100000', '10'), bills)).toEqual([
    20000, 50000, 30000,
  ]);
});

test('the oldest goes first, and what is already due before any instalment', () => {
  const advances = [
    open('slow', '1000', '50'),
    open('old', '60'),
    open('new', '70'),
  ];
  expect(
    planRecovery(advances, { earned: '200', payable: '100' }, 'JPY').steps,
  ).toEqual([
    { advanceId: 'old', recovered: '60', fallsDue: '0' },
    { advanceId: 'new', recovered: '40', fallsDue: '0' },
  ]);
});

test('under a cap the rest is deferred, and later runs take it as instalments', () => {
  const run = { earned: '8000', capPct: '50' };
  expect(planRecovery([open('a', '10000')], run, 'INR').steps).toEqual([
    { advanceId: 'a', recovered: '4000.00', fallsDue: '-6000.00' },
  ]);
  expect(recoveries(open('a', '10000'), [run, run, run])).toEqual([
    4000, 4000, 2000,
  ]);
});

test('on the final bill all the rest falls due, though the net stops at zero', () => {
  expect(
    planRecovery(
      [open('a', '1000', '10')],
      { earned: '300', payable: '270', isFinal: true },
      'KWD',
    ).steps,
  ).toEqual([{ advanceId: 'a', recovered: '270.000', fallsDue: '1000.000' }]);
});

test.each(['0', '-50'])('earnings of %s recover and defer nothing', earned => {
  expect(
    planRecovery(
      [open('a', '100'), open('b', '100', '10')],
      { earned, capPct: '50' },
      'INR',
    ),
  ).toEqual({ total: '0.00', steps: [] });
});
