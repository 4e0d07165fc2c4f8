import Big from 'big.js';
import writeXlsxFile, { type CellObject } from 'write-excel-file/node';
import type { Cell, ValueKind } from '../../../core/contracts/table';
import { currencyDigits } from '../../../core/domain/money';
import { isFigure, labelSpan } from '../../../core/domain/table';
import type { Sheet, XlsxOrder } from './paper';
import { COLOURS } from './pdf/look';

const SPREADSHEET_DIGITS = 15;
const WIDEST_COLUMN = 60;

function toCell(value: Cell, kind: ValueKind, money: string): CellObject {
  if (value === null) {
    return {};
  }
  if (kind === 'day' || kind === 'month') {
    const format = kind === 'day' ? 'd mmm yyyy' : 'mmm yyyy';
    return { type: Date, value: new Date(value), format, align: 'left' };
  }
  // A figure that a spreadsheet would round stays text.
  if (isFigure(kind) && Big(value).c.length <= SPREADSHEET_DIGITS) {
    const format = kind === 'money' ? money : undefined;
    return { type: Number, value: Number(value), format };
  }
  return { type: String, value, format: '@', wrap: true };
}

const widthsOf = ({ columns, lines }: Sheet): { width: number }[] =>
  columns.map(({ label }, at) => ({
    width: Math.min(
      WIDEST_COLUMN,
      lines.reduce(
        (widest, { cells }) => Math.max(widest, cells[at]?.length ?? 0),
        label.length,
      ) + 5,
    ),
  }));

export async function writeXlsx({
  currency,
  sheet,
  summary,
}: XlsxOrder): Promise<Uint8Array> {
  const money = `#,##${(0).toFixed(currencyDigits(currency))}`;
  const head = sheet.columns.map(({ label, kind }): CellObject => ({
    ...toCell(label, 'text', money),
    align: isFigure(kind) ? 'right' : 'left',
    fontWeight: 'bold',
    backgroundColor: COLOURS.subtle,
  }));
  const rows = sheet.lines.map(line => {
    const labelAt = labelSpan(line)?.start;
    return sheet.columns.map(({ kind }, at): CellObject => {
      const isTotalOfMarks = line.role && kind === 'mark';
      const cell =
        at === labelAt
          ? toCell(line.label ?? null, 'text', money)
          : toCell(
              line.cells[at] ?? null,
              isTotalOfMarks ? 'quantity' : kind,
              money,
            );
      return line.role ? { ...cell, fontWeight: 'bold' } : cell;
    });
  });
  return writeXlsxFile([
    {
      sheet: sheet.name,
      data: [head, ...rows],
      columns: widthsOf(sheet),
      stickyRowsCount: 1,
    },
    {
      sheet: summary.name,
      data: summary.facts.map(
        ({ label, value, kind = 'text' }): CellObject[] => [
          { ...toCell(label, 'text', money), fontWeight: 'bold' },
          { ...toCell(value, kind, money), align: 'left' },
        ],
      ),
      columns: [{ width: 32 }, { width: 72 }],
    },
  ]).toBuffer();
}
