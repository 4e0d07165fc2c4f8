import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { builtInLayout } from '../../core/domain/reportLayout';
import { presetPeriod } from '../../core/domain/reportPeriods';
import { arrange, inOrder } from '../../server/features/reports/arrange';
import { runsOf } from '../../server/shared/files/pdf/runs';

const cents = lines =>
  lines.reduce((sum, { cells }) => sum + BigInt(cells[1].replace('.', '')), 0n);

const row = fc
  .tuple(fc.constantFrom('Bill', 'bill', 'Payout', null), fc.integer())
  .map(([entry, units]) => ({
    entry,
    group: entry ?? '',
    amount: (units / 100).toFixed(2),
  }));

test('rows, subtotals and the total agree, however the rows are ordered and batched', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 1 }),
      fc.nat(10),
      fc.boolean(),
      async (rows, cut, isDescending) => {
        const columns = ['entry', 'amount'];
        const layout = {
          ...builtInLayout('ledger'),
          columns,
          isDescending,
          cellKeys: columns,
          totals: ['amount'],
          groupBy: 'entry',
          sortBy: 'amount',
          currency: 'INR',
          headingOf: String,
          totalOf: String,
        };
        const sorted = inOrder([...rows], layout);
        const lines = [];
        for await (const batch of arrange(
          [sorted.slice(0, cut), sorted.slice(cut)],
          layout,
        )) {
          lines.push(...batch);
        }
        const withRole = role => lines.filter(line => line.role === role);
        const total = cents(
          rows.map(({ amount }) => ({ cells: [null, amount] })),
        );
        expect(
          [undefined, 'subtotal', 'total'].map(
            role => cents(withRole(role)) === total,
          ),
        ).toEqual([true, true, true]);
        expect(withRole('subtotal')).toHaveLength(
          new Set(rows.map(({ group }) => group)).size,
        );
      },
    ),
  ));

test('last week is Monday to Sunday, and last month is whole', () => {
  expect(presetPeriod('lastWeek', '2026-03-01', '2025-01-01')).toEqual({
    from: '2026-02-16',
    to: '2026-02-22',
  });
  expect(presetPeriod('lastMonth', '2024-03-31', '2023-01-01')).toEqual({
    from: '2024-02-01',
    to: '2024-02-29',
  });
});

test('Arabic words run from the right, and their digits from the left', () => {
  expect(runsOf('شركة (البناء) 12').map(run => run.text)).toEqual([
    '1',
    '2',
    ' ',
    '(',
    'البناء',
    ')',
    ' ',
    'شركة',
  ]);
});
