import Big from 'big.js';
import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import type { ImportedRate } from '../../../core/contracts/tenders';
import { itemTitle } from '../../../core/domain/itemTitle';
import { lineAmount } from '../../../core/domain/money';
import { shorten } from '../../shared/sheets/grid';
import { readTable } from '../../shared/sheets/readTable';
import {
  findingAt,
  type Fault,
  type Finding,
  type TableSpec,
} from '../../shared/sheets/tableSpec';
import { BOQ_TABLE, readBill } from '../boqImport';
import { matchRows, plain } from './matchRows';
import type { TenderedItem } from './queries';

/** A bid is a priced BOQ, or just codes and rates. */
const BID_TABLE = {
  ...BOQ_TABLE,
  columns: {
    ...BOQ_TABLE.columns,
    description: { ...BOQ_TABLE.columns.description, isRequired: false },
    rate: { ...BOQ_TABLE.columns.rate, isRequired: true },
  },
} as const satisfies TableSpec;

interface BidReading {
  layout: SheetLayout;
  items: ImportedRate[];
  findings: Finding[];
}

function doubtAbout(
  { qty, unit }: { qty: string | null; unit: string },
  { item, isSure }: { item: TenderedItem; isSure: boolean },
): Fault | undefined {
  if (!isSure) {
    return {
      code: 'bidRowGuessed',
      params: { item: shorten(itemTitle(item), 100) },
    };
  }
  if (unit && item.unit && plain(unit) !== plain(item.unit)) {
    return { code: 'bidUnitDiffers', params: { unit: item.unit } };
  }
  return qty && !Big(qty).eq(item.qty)
    ? { code: 'bidQtyDiffers', params: { qty: item.qty } }
    : undefined;
}

/** The tender supplies the quantities and the wording, so a bid may lack both. */
const concernsABid = ({ code, outcome }: Finding): boolean =>
  code !== 'descriptionBorrowed' &&
  !(code === 'columnNotFound' && outcome === 'doubtful');

export async function readBid(
  bytes: Uint8Array,
  tendered: readonly TenderedItem[],
  currency: string,
  options?: SheetOptions,
): Promise<BidReading> {
  const { layout, ...table } = await readTable(bytes, BID_TABLE, options);
  const bill = readBill(
    layout.columns.description
      ? table.rows
      : table.rows.map(row => ({
          ...row,
          texts: { ...row.texts, description: row.texts.code },
        })),
    layout,
  );
  const rows = [...bill.rowOf].map(([item, row]) => ({
    ...item,
    ...row,
    description: layout.columns.description ? item.description : '',
    qty: item.plannedQty,
  }));
  const matches = matchRows(rows, tendered);
  const findings = [...table.findings, ...bill.findings].filter(concernsABid);
  const items: ImportedRate[] = [];
  for (const row of rows) {
    const match = matches.get(row);
    const { rate } = row;
    if (match && rate) {
      items.push({
        ...match.item,
        rate,
        amount: lineAmount(match.item.qty, rate, currency),
      });
      const doubt = doubtAbout(row, match);
      findings.push(...(doubt ? [findingAt(row, 'doubtful', doubt)] : []));
    } else if (match) {
      findings.push(findingAt(row, 'doubtful', { code: 'bidRowUnpriced' }));
    } else {
      // With every item found, the other rows are just the rest of the BOQ.
      const isLost = rate && matches.size < tendered.length;
      findings.push(
        isLost
          ? findingAt(row, 'skipped', { code: 'bidRowUnmatched' })
          : findingAt(row, 'ignored', { code: 'bidRowNotTendered' }),
      );
    }
  }
  return { layout, items, findings };
}
