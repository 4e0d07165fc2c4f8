import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import { ONLY_TOTAL } from './headerWords';
import { readTable } from './readTable';
import {
  findingAt,
  type Columns,
  type Finding,
  type TableSpec,
} from './tableSpec';

interface SheetRecord<Of extends Columns> {
  row: number;
  excerpt: string;
  values: {
    [Key in keyof Of]: Of[Key] extends { isRequired: true }
      ? string
      : string | null;
  };
}

interface Records<Of extends Columns> {
  layout: SheetLayout;
  records: SheetRecord<Of>[];
  findings: Finding[];
}

/** Reads a plain list, one record to a row. Totals and rows that can't be read become findings. */
export async function readRecords<const Of extends Columns>(
  bytes: Uint8Array,
  spec: TableSpec<Of>,
  options?: SheetOptions,
): Promise<Records<Of>> {
  const { layout, rows, findings } = await readTable(bytes, spec, options);
  const records: SheetRecord<Of>[] = [];
  for (const { texts, faults, ...record } of rows) {
    const [fault] = Object.values(faults);
    const blankKey = Object.keys(spec.columns).find(
      key => spec.columns[key]?.isRequired && record.values[key] === null,
    );
    const labels = [
      record.excerpt.split(' · ')[0] ?? '',
      ...Object.values(texts),
    ];
    if (labels.some(text => ONLY_TOTAL.test(text))) {
      findings.push(findingAt(record, 'ignored', { code: 'rowIsTotal' }));
    } else if (fault) {
      findings.push(findingAt(record, 'skipped', fault));
    } else if (blankKey) {
      const params = { column: layout.columns[blankKey] ?? '' };
      findings.push(
        findingAt(record, 'skipped', { code: 'cellBlank', params }),
      );
    } else {
      records.push(record as SheetRecord<Of>);
    }
  }
  return { layout, records, findings };
}
