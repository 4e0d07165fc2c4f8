import type { DecimalMark } from '../../../core/domain/typedNumber';
import { filledCells, type Row } from './grid';
import { countProducts, readNumber, roughSums } from './numbers';
import type { ColumnMap, TableSpec } from './tableSpec';

export interface MarkFound {
  mark: DecimalMark;
  /** A number such as 1.234 that nothing in the file settles. */
  openText?: string;
}

/** Goes by numbers that read only one way, then by which reading makes the amounts right. */
export function findDecimalMark(
  rows: readonly Row[],
  spec: TableSpec,
  map: ColumnMap,
  separator: string | undefined,
): MarkFound {
  const columns = Object.entries(map).flatMap(([key, places]) =>
    spec.columns[key]?.kind === 'decimal' ? places : [],
  );
  let leadOfPoint = 0;
  let openText: string | undefined;
  for (const cell of filledCells(rows, columns)) {
    if (typeof cell === 'string' && /[.,]/.test(cell)) {
      const [byPoint, byComma] = [readNumber(cell, '.'), readNumber(cell, ',')];
      leadOfPoint += Number(byComma === null) - Number(byPoint === null);
      const isPlainCsv = separator === ',' && !cell.includes(',');
      if (byPoint && byComma && byPoint !== byComma && !isPlainCsv) {
        openText ??= cell;
      }
    }
  }
  if (leadOfPoint === 0 && openText) {
    const products = (mark: DecimalMark): number =>
      countProducts(
        (spec.product ?? []).map(key => roughSums(rows, map[key] ?? [], mark)),
      );
    leadOfPoint = products('.') - products(',');
  }
  return leadOfPoint === 0
    ? { mark: separator === ';' ? ',' : '.', openText }
    : { mark: leadOfPoint > 0 ? '.' : ',' };
}
