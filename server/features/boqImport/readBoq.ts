import Big from 'big.js';
import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import { larger, type Decimal } from '../../../core/domain/decimal';
import { lineAmount, totalOf } from '../../../core/domain/money';
import { shorten } from '../../shared/sheets/grid';
import { readTable } from '../../shared/sheets/readTable';
import {
  findingAt,
  type Fault,
  type Finding,
} from '../../shared/sheets/tableSpec';
import { BOQ_TABLE, LONGEST, type BoqRow } from './boqTable';
import {
  contextOf,
  followOutline,
  NO_OUTLINE,
  sectionOf,
  withoutContext,
  type Outline,
} from './outline';
import { isRateOnly, kindOf, unlessZero, wordingOf } from './rowKind';

export interface ImportedItem {
  code: string;
  description: string;
  unit: string;
  section: string | null;
  plannedQty: Decimal | null;
  rate: Decimal | null;
}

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
    code: shorten(code ?? '', LONGEST.code),
    description: shorten(wording || (code ?? ''), LONGEST.description),
    unit: unit ?? '',
    section: shorten(sectionOf(outline), LONGEST.section) || null,
    plannedQty: isRateOnly(row) ? null : unlessZero(quantity),
    rate: unlessZero(rate),
  };
}

function amountDoubt(
  { values, faults }: BoqRow,
  { plannedQty, rate }: ImportedItem,
): Fault | undefined {
  const amount = unlessZero(values.amount);
  if (!amount) {
    return faults.amount;
  }
  if (!plannedQty || !rate) {
    return { code: 'amountWithoutPrice', params: { amount } };
  }
  const product = Big(plannedQty).times(rate);
  // Bills round their lines to whole units, and print rates shorter than they hold them.
  const isClose = product
    .minus(amount)
    .abs()
    .lte(larger('1', product.times('0.001')));
  return isClose
    ? undefined
    : {
        code: 'amountDiffers',
        params: { amount, product: product.round(3).toFixed() },
      };
}

function wordingDoubt({ values }: BoqRow): Fault | undefined {
  if (!values.description) {
    return { code: 'descriptionBorrowed' };
  }
  const key = (['description', 'code'] as const).find(
    each => (values[each]?.length ?? 0) > LONGEST[each],
  );
  return key && { code: 'textShortened', params: { limit: LONGEST[key] } };
}

/** An amount beside bare text may be a lump sum, which would be missing from the total. */
function unusedText(row: BoqRow): Finding {
  const amount = unlessZero(row.values.amount);
  return amount
    ? findingAt(row, 'doubtful', { code: 'amountAlone', params: { amount } })
    : findingAt(row, 'ignored', { code: 'rowIsNote' });
}

const shapeOfCode = ({ texts }: BoqRow): string =>
  texts.code.replace(/\d+/g, '0').replace(/\p{L}+/gu, 'a');

/** A heading may carry its section's total; a lump sum is numbered like the item after it. */
const isLumpSum = (row: BoqRow, next: BoqRow): boolean =>
  unlessZero(row.values.amount) !== null &&
  row.texts.code !== '' &&
  shapeOfCode(row) === shapeOfCode(next);

function readBill(rows: readonly BoqRow[], layout: SheetLayout): Bill {
  const items: ImportedItem[] = [];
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
    items.push(item);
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
  return { items, findings: [...findings, ...[...unused].map(unusedText)] };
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
