import Big from 'big.js';
import type { ImportedMaterial } from '../../../core/contracts/materials';
import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import { unitCost } from '../../../core/domain/stockBook';
import { HEADER_WORDS, UNITS } from '../../shared/sheets/headerWords';
import { readRecords } from '../../shared/sheets/readRecords';
import {
  findingAt,
  type Finding,
  type TableSpec,
} from '../../shared/sheets/tableSpec';
import { identityOf } from './materialNames';

const MATERIAL_TABLE = {
  columns: {
    name: {
      kind: 'text',
      isRequired: true,
      headers: [
        'material',
        'material name',
        'name of material',
        'material description',
        'सामग्री',
        ...HEADER_WORDS.description,
      ],
    },
    unit: {
      kind: 'text',
      isRequired: true,
      maxLength: 100,
      headers: HEADER_WORDS.unit,
      typicalValues: UNITS,
    },
    reorderLevel: {
      kind: 'decimal',
      headers: [
        'reorder level',
        're-order level',
        'reorder point',
        'minimum stock',
        'min stock',
        'minimum level',
        'min level',
        'minimum qty',
        'min qty',
        'reorder',
        'rol',
        'न्यूनतम स्टॉक',
      ],
    },
    // A register's closing balance is what the stock here opens with.
    qty: {
      kind: 'decimal',
      headers: [
        'on hand',
        'closing stock',
        'closing balance',
        'closing qty',
        'current stock',
        'balance qty',
        'balance',
        'opening stock',
        'opening balance',
        'opening qty',
        'stock',
        'स्टॉक',
        ...HEADER_WORDS.quantity,
      ],
    },
    rate: { kind: 'decimal', headers: [...HEADER_WORDS.rate, 'average rate'] },
    value: {
      kind: 'decimal',
      headers: [
        'stock value',
        'closing value',
        'opening value',
        ...HEADER_WORDS.amount,
      ],
    },
  },
} as const satisfies TableSpec;

/** A row is left out if the project, or an earlier row, already has its material. */
export async function readMaterialSheet(
  bytes: Uint8Array,
  options: SheetOptions | undefined,
  known: ReadonlySet<string>,
): Promise<{
  layout: SheetLayout;
  items: ImportedMaterial[];
  findings: Finding[];
}> {
  const { layout, records, findings } = await readRecords(
    bytes,
    MATERIAL_TABLE,
    options,
  );
  const firstRows = new Map<string, number>();
  const items: ImportedMaterial[] = [];
  for (const record of records) {
    const { name, unit, reorderLevel, value } = record.values;
    const identity = identityOf({ name, unit });
    const firstRow = firstRows.get(identity);
    if (known.has(identity)) {
      findings.push(findingAt(record, 'skipped', { code: 'materialExists' }));
    } else if (firstRow) {
      findings.push(
        findingAt(record, 'skipped', {
          code: 'materialOnEarlierRow',
          params: { row: firstRow },
        }),
      );
    } else {
      const qty = record.values.qty ?? '0';
      const rate = record.values.rate ?? (value && unitCost(value, qty));
      if (!rate && Big(qty).gt(0)) {
        findings.push(
          findingAt(record, 'doubtful', { code: 'openingStockUnpriced' }),
        );
      }
      firstRows.set(identity, record.row);
      items.push({
        name,
        unit,
        qty,
        rate: rate ?? '0',
        reorderLevel: reorderLevel ?? '0',
      });
    }
  }
  return { layout, items, findings };
}
