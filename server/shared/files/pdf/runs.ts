import bidiFactory from 'bidi-js';

/** Text that one font can shape in one direction. */
export interface Run {
  text: string;
  /** Left out, the main font draws it. */
  script?: string;
}

/** Each has a font of its own. Latin, Greek, Cyrillic and Devanagari are in the main one. */
const OTHER_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Tamil',
  'Telugu',
];

const letterOf = (script: string): string => `\\p{sc=${script}}`;
const LETTERS = OTHER_SCRIPTS.map(script => ({
  script,
  pattern: new RegExp(letterOf(script), 'u'),
}));
// A word is shaped by the rules of its first letter's script, so Devanagari is set apart too.
const SCRIPT_RUN = new RegExp(
  `(${[...OTHER_SCRIPTS, 'Devanagari']
    .map(letterOf)
    .map(letter => `${letter}[${letter}\\p{M}\\p{Join_Control}\\u0640]*`)
    .join('|')})`,
  'u',
);
const WORD_OR_SIGN = /[\p{L}\p{M}\p{Join_Control}]+|./gsu;

const bidi = bidiFactory();

/** The font turns an Arabic word round by itself. Words, digits and signs are put in order here. */
function inReadingOrder(text: string, runs: Run[]): Run[] {
  const embedding = bidi.getEmbeddingLevels(text);
  const startingAt = new Map<number, Run>();
  let start = 0;
  for (const { text: whole, script } of runs) {
    for (const piece of whole.match(WORD_OR_SIGN) ?? []) {
      const isRightToLeft = (embedding.levels[start] ?? 0) % 2 === 1;
      const mirrored = isRightToLeft && bidi.getMirroredCharacter(piece);
      startingAt.set(start, { text: mirrored || piece, script });
      start += piece.length;
    }
  }
  return bidi
    .getReorderedIndices(text, embedding)
    .flatMap(index => startingAt.get(index) ?? []);
}

/** Such letters are joined and moved about as they are drawn. */
export const isShaped = (text: string): boolean => SCRIPT_RUN.test(text);

/** One line's runs, from left to right. */
export function runsOf(text: string): Run[] {
  if (!isShaped(text)) {
    return [{ text }];
  }
  const runs = text
    .split(SCRIPT_RUN)
    .filter(Boolean)
    .map(part => ({
      text: part,
      script: LETTERS.find(({ pattern }) => pattern.test(part))?.script,
    }));
  return runs.some(run => run.script === 'Arabic')
    ? inReadingOrder(text, runs)
    : runs;
}
