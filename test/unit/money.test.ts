import Big from 'big.js';
import fc from 'fast-check';
import {
  exactMoney,
  lineAmount,
  splitMoney,
  toMoney,
  totalOf,
} from '../../core/domain/money';
import { createFormats } from '../../core/locales/formats';

test.each([
  ['2.345', 'INR', '2.35'],
  ['-2.345', 'INR', '-2.35'],
  ['-0.001', 'INR', '0.00'],
  ['2.5', 'JPY', '3'],
  ['1.0005', 'KWD', '1.001'],
])('%s %s rounds half away from zero to %s', (value, currency, rounded) => {
  expect(toMoney(value, currency)).toBe(rounded);
});

test('a line is exact where floats are not', () => {
  expect(lineAmount('1.005', '1', 'USD')).toBe('1.01');
});

test('a typed fraction of a coin is refused', () => {
  expect(exactMoney('10.5', 'INR')).toBe('10.50');
  expect(() => exactMoney('10.5', 'JPY')).toThrow('tooPreciseForCurrency');
});

test('a split hands out the odd units', () => {
  expect(splitMoney('100.00', ['1', '1', '1'], 'INR')).toEqual([
    '33.34',
    '33.33',
    '33.33',
  ]);
});

test('a split never loses or invents money', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.array(fc.integer({ min: 1, max: 62 }), { minLength: 1 }),
      fc.constantFrom('JPY', 'INR', 'KWD'),
      (thousandths, halfDays, currency) => {
        const amount = toMoney(Big(thousandths).div(1000), currency);
        const shares = splitMoney(
          amount,
          halfDays.map(halves => Big(halves).div(2)),
          currency,
        );
        expect(totalOf(shares, currency)).toBe(amount);
      },
    ),
  );
});

test.each([
  ['en-US', 'INR', '12345678.5', '₹1,23,45,678.50'],
  ['en-US', 'USD', '-999999999999999.99', '−$999,999,999,999,999.99'],
  ['de-DE', 'EUR', '1480', '1.480,00\u00a0€'],
  ['en-US', 'JPY', '1480', '¥1,480'],
])('%s writes %s %s as %s', (locale, currency, amount, written) => {
  expect(
    createFormats({ locale, currency, timeZone: 'UTC' }).money(amount),
  ).toBe(written);
});
