import type { TableSpec } from './tableSpec';

const EXACT_MATCH = 3;
export const NEARLY_EXACT = EXACT_MATCH - 0.2;
const LONGEST_TITLE = 120;

/** Lower-case words without accents or punctuation, with a space at each end. */
export const toWords = (title: string): string =>
  ` ${title
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}#°]+/gu, ' ')
    .trim()} `;

const joined = (words: string): string => words.replaceAll(' ', '');

/** The keys that a title names best, each with its score: about 3 for a known title, 1 to 2 for holding one. */
export type TitleMatcher = (title: string) => Map<string, number>;

export function createTitleMatcher({ columns }: TableSpec): TitleMatcher {
  const known = Object.entries(columns).flatMap(([key, { headers }]) =>
    headers.map(toWords).map((words, rank) => ({
      key,
      words,
      letters: joined(words),
      handicap: rank / 1000,
    })),
  );
  return title => {
    if (!title || title.length > LONGEST_TITLE) {
      return new Map();
    }
    const words = toWords(title);
    const spellings = [words, toWords(title.replace(/[([].*?[)\]]/gs, ''))].map(
      joined,
    );
    const exact = known.filter(({ letters }) => spellings.includes(letters));
    const matches = exact.length
      ? exact.map(each => [each.key, EXACT_MATCH - each.handicap] as const)
      : known
          .filter(each => each.letters.length > 2 && words.includes(each.words))
          .map(
            each => [each.key, 1 + each.words.length / words.length] as const,
          );
    return new Map(matches.sort((a, b) => a[1] - b[1]));
  };
}
