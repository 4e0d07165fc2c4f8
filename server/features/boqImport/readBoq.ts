import type { ImportedItem } from '../../../core/contracts/boqImport';
import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import type { Decimal } from '../../../core/domain/decimal';
import { lineAmount, totalOf } from '../../../core/domain/money';
import { shorten } from '../../shared/sheets/grid';
import { readTable } from '../../shared/sheets/readTable';
import {
  findingAt,
  type Fault,
  type Finding,
} from '../../shared/sheets/tableSpec';
import { BOQ_TABLE, LONGEST, type BoqRow } from './boqTable';
import { amountDoubt, amountsAlone, isLumpSum, wordingDoubt } from './doubts';
import {
  contextOf,
  followOutline,
  fullCode,
  NO_OUTLINE,
  sectionOf,
  withoutContext,
  type Outline,
} from './outline';
import { isRateOnly, kindOf, unlessZero, wordingOf } from './rowKind';

interface Bill {
  items: ImportedItem[];
  findings: Finding[];
}

export interface BoqReading extends Bill {
  layout: SheetLayout;
  pricedItems: number;
  total: Decimal;
}

/** A sub-item's own words come first, since they are what tells it from its siblings in a list. */
function toItem(row: BoqRow, outline: Outline): ImportedItem {
  const { code, description, unit, quantity, rate } = row.values;
  const context = contextOf(outline)
    .map(line => shorten(wordingOf(line).text, LONGEST.description))
    .join(' ');
  const wording = [description, context].filter(Boolean).join(' — ');
  return {
    code: shorten(fullCode(code ?? '', outline), LONGEST.code),
    description: shorten(wording || (code ?? ''), LONGEST.description),
    unit: unit ?? '',
    section: shorten(sectionOf(outline), LONGEST.section) || null,
    plannedQty: isRateOnly(row) ? null : unlessZero(quantity),
    rate: unlessZero(rate),
  };
}

export function readBill(
  rows: readonly BoqRow[],
  layout: SheetLayout,
): Bill & { rowOf: Map<ImportedItem, BoqRow> } {
  const rowOf = new Map<ImportedItem, BoqRow>();
  const findings: Finding[] = [];
  const unused = new Set<BoqRow>();
  let outline = NO_OUTLINE;
  let textRows: BoqRow[] = [];

  const addItem = (row: BoqRow): void => {
    const followed = followOutline(
      outline,
      textRows.filter(each => !isLumpSum(each, row)),
      row,
    );
    [outline, textRows] = [followed.outline, []];
    [...followed.headings, ...contextOf(outline)].forEach(each =>
      unused.delete(each),
    );
    if (row.values.section) {
      outline = { ...outline, chapter: row.values.section, topic: '' };
    }
    const item = toItem(row, outline);
    const { quantity, rate, description, unit, code } = row.faults;
    const blank: Fault = {
      code: 'cellBlank',
      params: { column: layout.columns.description ?? '' },
    };
    const fault =
      quantity ??
      rate ??
      description ??
      unit ??
      (item.description ? undefined : blank);
    if (fault) {
      findings.push(findingAt(row, 'skipped', fault));
      return;
    }
    rowOf.set(item, row);
    const doubt = amountDoubt(row, item) ?? code ?? wordingDoubt(row);
    if (doubt) {
      findings.push(findingAt(row, 'doubtful', doubt));
    }
  };

  for (const row of rows) {
    const kind = kindOf(row);
    if (kind === 'item') {
      addItem(row);
    } else if (kind === 'text') {
      textRows.push(row);
      unused.add(row);
    } else if (kind === 'total') {
      outline = withoutContext(outline);
      textRows = [];
      findings.push(findingAt(row, 'ignored', { code: 'rowIsTotal' }));
    } else if (kind === 'stray') {
      findings.push(findingAt(row, 'ignored', { code: 'rowIsNoItem' }));
    }
  }
  for (const row of amountsAlone(rows)) {
    unused.delete(row);
    const params = { amount: row.values.amount ?? '' };
    findings.push(findingAt(row, 'doubtful', { code: 'amountAlone', params }));
  }
  for (const row of unused) {
    findings.push(findingAt(row, 'ignored', { code: 'rowIsNote' }));
  }
  return { items: [...rowOf.keys()], rowOf, findings };
}

export async function readBoq(
  bytes: Uint8Array,
  currency: string,
  options?: SheetOptions,
): Promise<BoqReading> {
  const table = await readTable(bytes, BOQ_TABLE, options);
  const { items, findings } = readBill(table.rows, table.layout);
  const amounts = items.flatMap(({ plannedQty, rate }) =>
    plannedQty && rate ? lineAmount(plannedQty, rate, currency) : [],
  );
  return {
    layout: table.layout,
    items,
    findings: [...table.findings, ...findings].sort((a, b) => a.row - b.row),
    pricedItems: amounts.length,
    total: totalOf(amounts, currency),
  };
}
