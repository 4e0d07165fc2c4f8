import { SEARCHED_COLUMNS, type Header } from './findHeader';
import { filledCells, textOf, widthOf, type Cell, type Row } from './grid';
import { isNumber } from './numbers';
import type { ColumnSpec } from './tableSpec';
import { NEARLY_EXACT, toWords } from './titles';

/** Columns of the sheet that might hold one key. */
export interface Candidate {
  places: readonly number[];
  score: number;
}

export interface Evidence {
  header: Header;
  /** Some of the rows under the header. */
  sample: readonly Row[];
}

export const hasWord = (cell: Cell): boolean =>
  /[\p{L}\p{M}]{3}/u.test(textOf(cell));

export const placesIn = ({ header, sample }: Evidence): number[] => [
  ...Array(
    Math.min(widthOf([header.titles, ...sample]), SEARCHED_COLUMNS),
  ).keys(),
];

/** The share of a column's filled cells that pass a test; a half if it is empty. */
export function shareOf(
  sample: readonly Row[],
  places: readonly number[],
  test: (cell: Cell) => boolean,
): number {
  const cells = filledCells(sample, places);
  return cells.length ? cells.filter(test).length / cells.length : 0.5;
}

function suits(
  { kind, typicalValues, isRequired }: ColumnSpec,
  cell: Cell,
): boolean {
  if (typicalValues) {
    return typicalValues.test(textOf(cell));
  }
  if (kind === 'decimal') {
    return isNumber(cell);
  }
  return kind === 'day' || !isRequired || hasWord(cell);
}

/** Best first, by title and by how well the cells under it suit. */
export function candidatesFor(
  key: string,
  column: ColumnSpec,
  evidence: Evidence,
): Candidate[] {
  const { header, sample } = evidence;
  const fit = (places: readonly number[]): number =>
    shareOf(sample, places, cell => suits(column, cell));
  const titled = header.matches.flatMap((keys, place) => {
    const score = keys.get(key);
    return score && (score > NEARLY_EXACT || fit([place]) > 0.2)
      ? { places: [place], score }
      : [];
  });
  const parts = (column.parts ?? []).flatMap(
    part =>
      titled
        .flatMap(({ places }) => places)
        .find(place =>
          toWords(header.titles[place] ?? '').includes(toWords(part)),
        ) ?? [],
  );
  const added = [...new Set(parts)].sort((a, b) => a - b);
  // Neighbours with like titles, such as one for each floor, are added only if the amounts say so.
  const alike = titled.flatMap(({ places, score }) =>
    score < NEARLY_EXACT ? places : [],
  );
  const isRun =
    alike.length > 1 &&
    alike.slice(1).every(place => alike.includes(place - 1));
  const untitled = placesIn(evidence)
    .filter(
      place =>
        column.typicalValues &&
        !header.matches[place]?.size &&
        fit([place]) > 0.6,
    )
    .map(place => ({ places: [place], score: NEARLY_EXACT }));
  return [
    ...titled,
    ...untitled,
    ...(isRun ? [{ places: alike, score: 0 }] : []),
    ...(added.length > 1 ? [{ places: added, score: NEARLY_EXACT }] : []),
  ]
    .map(({ places, score }) => ({
      places,
      score:
        score *
        (0.25 +
          (column.typicalValues ? fit(places) : Math.min(fit(places), 0.6))),
    }))
    .sort((a, b) => b.score - a.score);
}
