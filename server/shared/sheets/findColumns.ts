import type { SheetOptions } from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import {
  candidatesFor,
  hasWord,
  placesIn,
  type Candidate,
  type Evidence,
} from './candidates';
import { findProduct, unexplainedFigures } from './findProduct';
import { columnOf, filledCells, letterOf } from './grid';
import type { ColumnMap, Fault, TableSpec } from './tableSpec';

export interface ColumnsFound {
  map: ColumnMap;
  doubts: Fault[];
}

function placesGiven(
  spec: TableSpec,
  given: SheetOptions['columns'],
): ColumnMap {
  const keys = Object.keys(spec.columns);
  return Object.fromEntries(
    Object.entries(given ?? {}).map(([key, letters]) => {
      if (!keys.includes(key)) {
        throw new Refusal('unknownColumnKey', {
          params: { key, keys: keys.join(', ') },
        });
      }
      const places = [...new Set(letters?.match(/[A-Z]+/g))].map(columnOf);
      if (places.length > 1 && spec.columns[key]?.kind !== 'decimal') {
        throw new Refusal('onlyNumbersAdd');
      }
      return [key, places];
    }),
  );
}

/** Untitled columns of words, the wordiest first. */
const unexplainedWords = (evidence: Evidence): Candidate[] =>
  placesIn(evidence)
    .filter(place => !evidence.header.matches[place]?.size)
    .map(place => ({
      places: [place],
      score: filledCells(evidence.sample, [place]).filter(hasWord).join('')
        .length,
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);

/** The user's word comes first, then arithmetic, then titles, and last the look of the cells. */
export function findColumns(
  spec: TableSpec,
  evidence: Evidence,
  given: SheetOptions['columns'],
): ColumnsFound {
  const { titles, matches } = evidence.header;
  const map = placesGiven(spec, given);
  const doubts: Fault[] = [];

  const isFree = ({ places }: Candidate): boolean =>
    !Object.values(map)
      .flat()
      .some(place => places.includes(place));
  const freeFor = (key: string): Candidate[] => {
    const column = spec.columns[key];
    return column ? candidatesFor(key, column, evidence).filter(isFree) : [];
  };
  const take = (
    key: string,
    candidate: Candidate | undefined,
    isProven: boolean = false,
  ): void => {
    const [place] = candidate?.places ?? [];
    if (map[key] || !candidate || place === undefined) {
      return;
    }
    map[key] = candidate.places;
    if (key === spec.product?.[2] || spec.columns[key]?.typicalValues) {
      return;
    }
    const params = {
      column: candidate.places.map(letterOf).join('+'),
      title: titles[place] ?? '',
    };
    const hasRival = freeFor(key).some(
      ({ places: [other = 0], score }) =>
        titles[other] === params.title ||
        (!isProven &&
          spec.columns[key]?.kind === 'decimal' &&
          score > candidate.score * 0.7),
    );
    if (!matches[place]?.has(key)) {
      doubts.push({ code: 'columnGuessed', params });
    } else if (hasRival) {
      doubts.push({ code: 'columnRepeated', params });
    }
  };

  if (spec.product) {
    const choices = spec.product.map(key => {
      const places = map[key];
      const known = places ? [{ places, score: 0 }] : freeFor(key);
      return known.length
        ? known
        : unexplainedFigures(evidence, key === spec.product?.[1]).filter(
            isFree,
          );
    });
    const trio = findProduct(choices, evidence);
    spec.product.forEach((key, index) => take(key, trio?.[index], true));
  }
  const keys = Object.keys(spec.columns);
  const required = keys.filter(key => spec.columns[key]?.isRequired);
  for (const key of new Set([...required, ...keys])) {
    take(key, freeFor(key)[0]);
  }
  const mainText = required.find(key => spec.columns[key]?.kind === 'text');
  if (mainText && Object.keys(map).length > 0) {
    take(mainText, unexplainedWords(evidence).find(isFree));
  }
  return {
    map: Object.fromEntries(
      keys.flatMap(key => (map[key]?.length ? [[key, map[key]]] : [])),
    ),
    doubts,
  };
}
