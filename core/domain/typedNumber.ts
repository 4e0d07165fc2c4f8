import Big from 'big.js';
import type { Decimal } from './decimal';

export type DecimalMark = '.' | ',';

const DEVANAGARI_ZERO = 0x966;

// Groups are threes, or twos before a last three (lakhs), all with one separator.
const numberPattern = (groupMark: string, decimalMark: string): RegExp =>
  new RegExp(
    `^([+-]?)(\\d*|[1-9]\\d{0,2}([${groupMark} '’])(?:(?:\\d{3}\\3)*|(?:\\d{2}\\3)*)\\d{3})(?:[${decimalMark}](\\d*))?$`,
  );

const PATTERNS: Record<DecimalMark, RegExp> = {
  '.': numberPattern(',', '.'),
  ',': numberPattern('.', ','),
};

/** Reads a number as people type it. Anything else is null: never 0, and never cut short. */
export function readTypedNumber(
  text: string,
  decimalMark: DecimalMark,
): Decimal | null {
  const plain = text
    .trim()
    .replace(/\s/g, ' ')
    .replace('−', '-')
    .replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
  const [, sign, whole = '', , fraction = ''] =
    PATTERNS[decimalMark].exec(plain) ?? [];
  if (!whole && !fraction) {
    return null;
  }
  const size = Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  return (sign === '-' ? Big(0).minus(size) : size).toFixed();
}
