import type { ParseKeys } from 'i18next';
import type { Cell, ValueKind } from '../contracts/table';
import { APPROVAL_STATES } from './approval';
import { CHANGE_SORTS } from './changeOrders';
import { NOTE_OUTCOMES, NOTE_STATES, NOTE_TYPES } from './fieldNotes';
import { ENTRY_KINDS } from './ledger';

/**
 * Rows hold a party's id and a choice's key, so that a saved filter outlives a
 * new name and works in any language. `marks` becomes a column a day.
 */
interface ColumnSpec {
  kind: ValueKind | 'party' | 'choice' | 'marks' | 'photos';
  choices?: Record<string, ParseKeys>;
}

const choice = <Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => ParseKeys,
): ColumnSpec => ({
  kind: 'choice',
  choices: Object.fromEntries(values.map(value => [value, labelOf(value)])),
});

const all = <Key extends string>(
  kind: ColumnSpec['kind'],
  keys: Key[],
): Record<Key, ColumnSpec> =>
  Object.fromEntries(keys.map(key => [key, { kind }])) as Record<
    Key,
    ColumnSpec
  >;

export const COLUMNS = {
  ...all('text', [
    'section',
    'code',
    'description',
    'unit',
    'material',
    'trade',
    'entry',
    'reason',
    'place',
  ]),
  ...all('party', ['party', 'worker', 'gang']),
  ...all('day', ['date', 'dueDate', 'from', 'to']),
  ...all('month', ['month']),
  ...all('serial', ['number']),
  ...all('quantity', [
    'quantity',
    'plannedQty',
    'qtyBefore',
    'qtyInPeriod',
    'qtyToDate',
    'opening',
    'received',
    'rejected',
    'issued',
    'returned',
    'wasted',
    'countDifference',
    'closing',
    'present',
    'half',
    'absent',
    'daysWorked',
    'otHours',
    'pieces',
    'byNorm',
    'allowedWaste',
    'outsideNorms',
    'overNorm',
    'wastedInStore',
    'unexplained',
    'joined',
    'left',
    'averageHeadcount',
    'extraDays',
    'approvedDays',
  ]),
  ...all('percent', [
    'percentDone',
    'wastagePct',
    'overNormPct',
    'turnoverPct',
  ]),
  // A running balance is written like a rate, and like a rate it can't be added up.
  ...all('rate', ['rate', 'balance', 'valuePerDay']),
  ...all('money', [
    'amount',
    'valueInPeriod',
    'valueToDate',
    'usedCost',
    'wastedCost',
    'closingValue',
    'gross',
    'incentives',
    'arrears',
    'advanceRecovery',
    'net',
    'credit',
    'debit',
    'penalty',
    'charged',
    'lossCost',
    'cashIn',
    'payouts',
    'advances',
    'fees',
    'paid',
    'netCash',
    'approvedAmount',
  ]),
  ...all('marks', ['marks']),
  ...all('photos', ['photos']),
  ...all('signature', ['signature']),
  entryKind: choice(ENTRY_KINDS, kind => `ledger.kinds.${kind}`),
  noteType: choice(NOTE_TYPES, type => `fieldNotes.types.${type}`),
  noteState: choice(NOTE_STATES, state => `fieldNotes.states.${state}`),
  outcome: choice(NOTE_OUTCOMES, outcome => `fieldNotes.outcomes.${outcome}`),
  payState: choice(['approved', 'paid'], state => `payroll.states.${state}`),
  changeSort: choice(CHANGE_SORTS, sort => `changeOrders.sorts.${sort}`),
  changeState: choice(APPROVAL_STATES, state => `approvals.states.${state}`),
  crew: choice(
    ['contractors', 'own', 'pieceWorkers'],
    crew => `reports.crews.${crew}`,
  ),
  record: choice(
    [
      'labour',
      'work',
      'receive',
      'reject',
      'issue',
      'return',
      'wastage',
      'count',
      'note',
    ],
    record => `reports.records.${record}`,
  ),
};

export type ColumnKey = keyof typeof COLUMNS;
export type ValueKey = Exclude<ColumnKey, 'marks' | 'photos' | 'signature'>;

export type ReportRow = { [Key in ValueKey]?: Cell } & {
  marks?: Cell[];
  photos?: string[];
};

/** Only a column with one value a row can filter, group or order. */
export const hasValue = (key: ColumnKey): key is ValueKey =>
  key !== 'marks' && key !== 'photos' && key !== 'signature';

export const isSummable = (key: ColumnKey): boolean =>
  ['money', 'quantity', 'marks'].includes(COLUMNS[key].kind);

export const MARKS = { present: 'P', half: 'H', absent: 'A' } as const;
