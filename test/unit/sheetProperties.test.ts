import Big from 'big.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { Refusal } from '../../core/domain/refusal';
import { readBoq } from '../../server/features/boqImport/readBoq';
import { readNumber } from '../../server/shared/sheets/numbers';
import { csv, workbook } from '../support/sheetFiles';

const locale = fc.constantFrom(
  ...([
    ['en-US', 'USD', '.'],
    ['en-IN', 'INR', '.'],
    ['de-DE', 'EUR', ','],
    ['fr-FR', 'EUR', ','],
    ['pt-BR', 'BRL', ','],
    ['de-CH', 'CHF', '.'],
  ] as const),
);
const fromCents = (cents: number) => Big(cents).div(100).toFixed();

test('any amount reads back from the way its country prints it', () => {
  fc.assert(
    fc.property(
      locale,
      fc.integer(),
      fc.constantFrom('standard', 'accounting'),
      ([tag, currency, mark], cents, currencySign) => {
        const text = (cents / 100).toLocaleString(tag, {
          style: 'currency',
          currency,
          currencySign,
        });
        expect(readNumber(text, mark)).toBe(fromCents(cents));
      },
    ),
  );
});

test('a number is read with all of its digits, or not at all', () => {
  const significant = (text: string) =>
    text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789.,- ()$\'"m/%') }),
      fc.constantFrom('.', ','),
      (text, mark) => {
        expect(significant(readNumber(text, mark) ?? text)).toBe(
          significant(text),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test('a bill reads the same in any column order, separator and spelling', async () => {
  const cents = fc.integer({ min: 1, max: 1e8 });
  const line = fc.record({
    Description: fc.constantFrom(
      'Brickwork, 230 mm',
      'Pipe; 4" bore',
      'Doors\nand frames',
    ),
    Unit: fc.constantFrom('m2', 'nos'),
    Qty: cents,
    Rate: cents,
  });
  const order = fc.shuffledSubarray<'Description' | 'Unit' | 'Qty' | 'Rate'>(
    ['Description', 'Unit', 'Qty', 'Rate'],
    { minLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { minLength: 1 }),
      order,
      locale,
      fc.constantFrom(',', ';', '\t'),
      fc.nat(3),
      async (lines, titles, [tag], delimiter, titleRows) => {
        const print = (value: string | number) =>
          typeof value === 'string'
            ? value
            : (value / 100).toLocaleString(tag, { minimumFractionDigits: 2 });
        const table = Papa.unparse(
          [
            titles,
            ...lines.map(each => titles.map(title => print(each[title]))),
          ],
          { delimiter },
        );
        const { items, findings } = await readBoq(
          csv('\uFEFF', ...Array(titleRows).fill('Tower B'), table),
          'USD',
        );
        expect(findings).toEqual([]);
        expect(items).toMatchObject(
          lines.map(each => ({
            description: each.Description,
            unit: each.Unit,
            plannedQty: fromCents(each.Qty),
            rate: fromCents(each.Rate),
          })),
        );
      },
    ),
  );
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const rows = [
    ['Description', 'Unit', 'Qty', 'Rate'],
    ['Plaster', 'm2', 12.5, 40],
    ['Total', null, null, 500],
  ];
  const files = [await workbook({ Bill: rows }), csv(Papa.unparse(rows))];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.nat(), fc.nat(255))),
      async (file, changes) => {
        const damaged = Uint8Array.from(file);
        for (const [place, byte] of changes) {
          damaged[place % damaged.length] = byte;
        }
        const crash = await readBoq(damaged, 'USD').then(
          () => null,
          error => (error instanceof Refusal ? null : error),
        );
        expect(crash).toBeNull();
      },
    ),
    { numRuns: 300 },
  );
});
