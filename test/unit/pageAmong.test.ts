import fc from 'fast-check';
import { pageAmong } from '../../server/shared/database/paging';

test('pages give every row once, in order', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.uuid()),
      fc.integer({ min: 1, max: 4 }),
      (rows, limit) => {
        const seen = [];
        let cursor;
        do {
          const page = pageAmong(rows, row => row, { limit, cursor });
          expect(page.items.length).toBeLessThanOrEqual(limit);
          seen.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        expect(seen).toEqual([...rows].sort());
      },
    ),
  ));
