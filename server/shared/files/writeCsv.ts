import Papa from 'papaparse';
import type {
  Cell,
  Fact,
  TableColumn,
  TableLine,
  ValueKind,
} from '../../../core/contracts/table';
import { isFigure, labelSpan } from '../../../core/domain/table';

export interface CsvOrder {
  columns: TableColumn[];
  batches: AsyncIterable<TableLine[]> | Iterable<TableLine[]>;
  /** They follow the table, so that its head stays the first row. */
  facts: Fact[];
}

const FORMULA_START = /^[=+\-@\t\r]/;

// Papa's own escaping would turn negative amounts into text too.
const toField = (value: Cell | undefined, kind: ValueKind = 'text'): string =>
  value && !isFigure(kind) && FORMULA_START.test(value)
    ? `'${value}`
    : (value ?? '');

// Where lists are split at semicolons, a spreadsheet would start a new cell at a bare one.
const toText = (rows: string[][]): string =>
  rows.length > 0
    ? `${Papa.unparse(rows, { quotes: (field: string) => /[;\t]/.test(field) })}\r\n`
    : '';

export async function* writeCsv({
  columns,
  batches,
  facts,
}: CsvOrder): AsyncGenerator<string> {
  yield (
    Papa.BYTE_ORDER_MARK + toText([columns.map(({ label }) => toField(label))])
  );
  for await (const lines of batches) {
    yield toText(
      lines.map(line => {
        const labelAt = labelSpan(line)?.start;
        return columns.map(({ kind }, at) =>
          at === labelAt ? toField(line.label) : toField(line.cells[at], kind),
        );
      }),
    );
  }
  if (facts.length > 0) {
    const blank = columns.map(() => '');
    yield toText([
      blank,
      ...facts.map(({ label, value, kind }) => [
        toField(label),
        toField(value, kind),
        ...blank.slice(2),
      ]),
    ]);
  }
}
