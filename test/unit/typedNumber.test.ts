import { readTypedNumber } from '../../core/domain/typedNumber';

test.each([
  ['1,23,456.50', '.', '123456.5'],
  ['1,234,567', '.', '1234567'],
  [' .5 ', '.', '0.5'],
  ['-0', '.', '0'],
  ['१२.५', '.', '12.5'],
  ['1.480,00', ',', '1480'],
  ['12,5', ',', '12.5'],
  ['1 480,5', ',', '1480.5'],
])('"%s" with the mark "%s" is %s', (text, mark, value) => {
  expect(readTypedNumber(text, mark)).toBe(value);
});

test.each([
  '',
  '.',
  `8'4"`,
  '12 bags',
  '12,5',
  '0,500',
  '1.2.3',
  '1e5',
  '#REF!',
])('"%s" is not a number', text => {
  expect(readTypedNumber(text, '.')).toBeNull();
});
