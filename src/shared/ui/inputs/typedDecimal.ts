import type { Decimal } from '../../../../core/domain/decimal';
import {
  readTypedNumber,
  type DecimalMark,
} from '../../../../core/domain/typedNumber';

/** Typed text that is not a number. Being no string, it can never pass for one. */
export class Unreadable {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

export type TypedDecimal = Decimal | Unreadable | null;

export const toTypedDecimal = (
  text: string,
  mark: DecimalMark,
): TypedDecimal =>
  text.trim() === ''
    ? null
    : (readTypedNumber(text, mark) ?? new Unreadable(text));

/** What was typed, for as long as it still means the value; otherwise the value itself. */
export function textToShow(
  value: TypedDecimal,
  typed: string,
  mark: DecimalMark,
): string {
  if (value instanceof Unreadable) {
    return value.text;
  }
  return toTypedDecimal(typed, mark) === value
    ? typed
    : (value ?? '').replace('.', mark);
}
