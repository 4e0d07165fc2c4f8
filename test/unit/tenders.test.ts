import fc from 'fast-check';
import { compareBids } from '../../core/domain/tenders';
import { matchRows } from '../../server/features/tenders/matchRows';

const whole = max => fc.integer({ min: 1, max });
const cents = amount => Math.round(Number(amount) * 100);

test('totals, ranks and gaps agree with whole-number arithmetic', () => {
  const three = each => fc.array(each, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(
      three(whole(9999)),
      fc.array(three(fc.option(whole(9999)))),
      (tenths, offers) => {
        const { bids, lowestByLine } = compareBids(
          tenths.map((qty, place) => ({
            boqItemId: String(place),
            qty: String(qty / 10),
            boqRate: null,
          })),
          offers.map(offer => ({
            offer,
            rates: { ...offer.map(rate => rate && String(rate / 100)) },
          })),
          'INR',
        );
        const totalOf = offer =>
          offer.reduce(
            (total, rate, place) =>
              total + Math.floor((rate * tenths[place] + 5) / 10),
            0,
          );
        const complete = offers
          .filter(offer => offer.every(Boolean))
          .map(totalOf);
        expect(
          bids.map(bid => [
            cents(bid.total),
            bid.rank,
            bid.aboveLowest && cents(bid.aboveLowest),
          ]),
        ).toEqual(
          bids.map(({ offer }) => {
            const total = totalOf(offer);
            return offer.every(Boolean)
              ? [
                  total,
                  1 + complete.filter(other => other < total).length,
                  total - Math.min(...complete),
                ]
              : [total, null, null];
          }),
        );
        expect(cents(lowestByLine)).toBeLessThanOrEqual(Math.min(...complete));
      },
    ),
  );
});

test('rows find their own items in any order, though codes and descriptions repeat', () => {
  const wording = fc.record({
    code: fc.constantFrom('', '1.1', '1.10', '11'),
    description: fc.constantFrom(
      'Plaster',
      'Plaster 1.2 cm',
      'Plaster 12 cm',
      'प्लास्टर',
    ),
    qty: fc.constantFrom('5', '50'),
  });
  const sheetAndItems = fc
    .uniqueArray(wording, { selector: JSON.stringify })
    .chain(rows => fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows)));
  fc.assert(
    fc.property(sheetAndItems, ([rows, items]) => {
      const matches = matchRows(rows, items);
      expect(items.map(item => matches.get(item))).toEqual(
        items.map(item => ({ item, isSure: true })),
      );
      expect(matches.size).toBe(items.length);
    }),
  );
});
