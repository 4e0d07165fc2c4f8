import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';

interface Wording {
  code: string;
  description: string;
  qty: Decimal | null;
}

export const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}<>≤≥]+/gu, ' ')
    .trim();

// A spreadsheet drops the zeros of "0007".
const codeOf = ({ code }: Wording): string =>
  plain(code).replace(/^0+(?=\d)/, '');
const wordsOf = ({ description }: Wording): string => plain(description);

/** Surest first. Codes may be blank or repeat, and so may descriptions. */
const KEYS: ((wording: Wording) => string)[] = [
  wording => `${codeOf(wording)}|${wordsOf(wording)}|${wording.qty}`,
  wording => `${codeOf(wording)}|${wordsOf(wording)}`,
  wording => wordsOf(wording) && `${wordsOf(wording)}|${wording.qty}`,
  wordsOf,
  codeOf,
];

const differ = (a: string, b: string): boolean =>
  a !== '' && b !== '' && a !== b;

/** Pairs each of a sheet's rows with at most one item, and each item with at most one row. */
export function matchRows<Row extends Wording, Item extends Wording>(
  rows: readonly Row[],
  items: readonly Item[],
): Map<Row, { item: Item; isSure: boolean }> {
  const matches = new Map<Row, { item: Item; isSure: boolean }>();
  const unmatched = new Set(items);
  for (const keyOf of KEYS) {
    const itemsByKey = groupBy(unmatched, keyOf);
    for (const [key, alike] of groupBy(
      rows.filter(row => !matches.has(row)),
      keyOf,
    )) {
      const candidates = itemsByKey.get(key);
      // Twins are paired in their order, but only when none is missing.
      if (key && candidates?.length === alike.length) {
        alike.forEach((row, place) => {
          const item = candidates[place]!;
          unmatched.delete(item);
          matches.set(row, {
            item,
            isSure:
              alike.length === 1 &&
              !differ(codeOf(row), codeOf(item)) &&
              !differ(wordsOf(row), wordsOf(item)),
          });
        });
      }
    }
  }
  return matches;
}
