import type { Decimal } from '../../../core/domain/decimal';
import { MENTIONS_TOTAL, ONLY_TOTAL } from '../../shared/sheets/headerWords';
import { RATE_ONLY, type BoqRow } from './boqTable';

export type RowKind = 'item' | 'total' | 'text' | 'stray' | 'empty';

/** Bills fill the cells of unpriced lines with zeros. */
export const unlessZero = (value: Decimal | null): Decimal | null =>
  value === '0' ? null : value;

export const isRateOnly = ({ texts }: BoqRow): boolean =>
  RATE_ONLY.test(texts.quantity) || RATE_ONLY.test(texts.amount);

/** A heading in merged cells has its text in the first column, which is the code's. */
export const wordingOf = ({ texts }: BoqRow): { code: string; text: string } =>
  texts.description
    ? { code: texts.code, text: texts.description }
    : { code: '', text: /[\p{L}\p{M}]{4}/u.test(texts.code) ? texts.code : '' };

export function kindOf(row: BoqRow): RowKind {
  const { values, texts, faults } = row;
  const { text } = wordingOf(row);
  const hasQuantity = unlessZero(values.quantity) !== null;
  const hasRate = unlessZero(values.rate) !== null;
  const hasUnit = texts.unit !== '' && !MENTIONS_TOTAL.test(texts.unit);
  const hasFault = Boolean(faults.quantity ?? faults.rate);
  const isPriced = hasQuantity && hasRate;
  const hasBothFigures = Boolean(
    (text || texts.code) &&
    (hasQuantity || faults.quantity) &&
    (hasRate || faults.rate),
  );

  if (ONLY_TOTAL.test(text) && !(hasUnit && isPriced)) {
    return 'total';
  }
  if (
    isPriced ||
    hasBothFigures ||
    isRateOnly(row) ||
    (hasUnit && (text || hasQuantity || hasRate || hasFault))
  ) {
    return 'item';
  }
  const isProse = text.length > 60 && !texts.amount;
  if (
    !isProse &&
    Object.values(texts).some(each => MENTIONS_TOTAL.test(each))
  ) {
    return 'total';
  }
  if (text) {
    return hasQuantity || hasRate || hasFault ? 'item' : 'text';
  }
  return /[\p{L}1-9]/u.test(row.excerpt) ? 'stray' : 'empty';
}
