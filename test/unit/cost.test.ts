import Big from 'big.js';
import fc from 'fast-check';
import { expectCash } from '../../core/domain/cashFlow';
import { healthOf, rankConcerns } from '../../core/domain/concerns';
import { COST_CATEGORIES, figureCosts } from '../../core/domain/cost';
import { totalOf } from '../../core/domain/money';

const costsAt = (
  percentDone,
  facts,
  { budget = '1000', split = undefined } = {},
) =>
  figureCosts(
    facts.map(fact => ({ category: 'contracts', ...fact })),
    {
      budget,
      split,
      work: {
        planned: '100',
        installed: String(percentDone),
        remaining: Big(100).minus(percentDone),
      },
    },
    'INR',
  );

describe('projected cost', () => {
  test('a budget of 1,000, with 600 earned at a cost of 750, projects 1,250', () => {
    expect(costsAt(60, [{ posted: '750' }])).toMatchObject({
      earnedValue: '600.00',
      costOfWorkDone: '750.00',
      projectedCost: '1250.00',
      basis: 'performance',
    });
  });

  test.each([
    [
      'is never below what is committed',
      60,
      { posted: '300', unbilledOrders: '900' },
      '1200.00',
      'performance',
    ],
    [
      'is the budget under 10%',
      9.999,
      { posted: '500' },
      '1000.00',
      'tooEarly',
    ],
    [
      'is what is committed under 10%, if that is more',
      5,
      { unbilledOrders: '1100' },
      '1100.00',
      'tooEarly',
    ],
    [
      'follows performance from 10%',
      10,
      { posted: '500' },
      '5000.00',
      'performance',
    ],
    [
      'is the budget while all that is bought is in the store',
      50,
      { unbilledReceipts: '400', stockOnHand: '400' },
      '1000.00',
      'noCost',
    ],
    [
      'is the budget while opening stock outweighs the cost',
      50,
      { posted: '10', stockOnHand: '400' },
      '1000.00',
      'noCost',
    ],
  ])('%s', (_, percentDone, fact, projectedCost, basis) => {
    expect(costsAt(percentDone, [fact])).toMatchObject({
      projectedCost,
      basis,
    });
  });

  test('each category is projected at its own cost so far', () => {
    const { categories } = costsAt(
      50,
      [
        { posted: '200' },
        { category: 'labour', posted: '100', unrunWages: '50' },
      ],
      { split: { contracts: '500', materials: '200', labour: '250' } },
    );
    expect(
      categories.map(({ budget, projectedCost }) => [+budget, +projectedCost]),
    ).toEqual([
      [500, 400],
      [200, 0],
      [250, 300],
      [50, 0],
    ]);
  });

  test('the categories add up to the whole, and none is below what it has committed', () => {
    const money = (min = 0) =>
      fc
        .integer({ min, max: 1_000_000 })
        .map(units => Big(units).div(100).toFixed());
    const fact = fc.record(
      {
        category: fc.constantFrom(...COST_CATEGORIES),
        posted: money(-100_000),
        unbilledOrders: money(),
        unrunWages: money(),
        stockOnHand: money(),
      },
      { requiredKeys: ['category'] },
    );
    const split = fc.option(
      fc.record({ contracts: money(), materials: money(), labour: money() }),
      { nil: undefined },
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 100 }),
        fc.array(fact),
        fc.record({ budget: money(), split }),
        (percentDone, facts, plan) => {
          const { categories, projectedCost } = costsAt(
            percentDone,
            facts,
            plan,
          );
          expect(
            totalOf(
              categories.map(each => each.projectedCost),
              'INR',
            ),
          ).toBe(projectedCost);
          expect(
            categories.filter(each =>
              Big(each.projectedCost).lt(each.committed),
            ),
          ).toEqual([]);
        },
      ),
    );
  });
});

test('expected cash is spread by days, and nothing is expected of an overpaid side', () => {
  expect(
    expectCash(
      { toReceive: '-5', toPay: '4000' },
      { from: '2027-01-22', to: '2027-03-02' },
      'INR',
    ).map(({ received, paid }) => [+received, +paid]),
  ).toEqual([
    [0, 1000],
    [0, 2800],
    [0, 200],
  ]);
});

describe('what needs attention', () => {
  const outlook = (projectedCost, daysLate, budget = '1000') => ({
    costs: { budget, projectedCost },
    daysLate,
  });

  test('urgent things come first, and then cost before time before the rest', () => {
    const ranked = rankConcerns(outlook('1010', 12), [
      { kind: 'approvals', days: 1 },
      { kind: 'stock', days: 1 },
    ]);
    expect(ranked.map(({ kind, isUrgent }) => [kind, isUrgent])).toEqual([
      ['stock', true],
      ['overrun', false],
      ['slipping', false],
      ['approvals', false],
    ]);
  });

  test.each([
    ['onTrack', 0, outlook('1000', 6)],
    ['onTrack', 0, outlook('900', 0, '0')],
    ['tooEarly', 0, outlook('1000', null)],
    ['late', 1, { costs: null, daysLate: 7 }],
    ['overBudget', 1, outlook('1000.01', null)],
    ['lateAndOver', 2, outlook('1200', 40)],
  ])('a project that is %s has %i concerns', (health, count, given) => {
    expect(healthOf(given, false)).toBe(health);
    expect(rankConcerns(given, [])).toHaveLength(count);
  });
});
