import { LEDGER_READERS } from '../contracts/ledger';
import { MUSTER_READERS } from '../contracts/workers';
import type { ColumnKey, ValueKey } from './reportColumns';
import { ADMINS, SITE_MANAGERS, type Role } from './roles';
import { STORE_ROLES } from './stock';

export const REPORT_KEYS = [
  'progress',
  'materials',
  'attendance',
  'payroll',
  'ledger',
  'quality',
  'cashFlow',
  'productivity',
  'turnover',
  'variations',
  'reconciliation',
  'daily',
] as const;
export type ReportKey = (typeof REPORT_KEYS)[number];

interface ReportSource {
  roles: readonly Role[];
  /** Those of the built-in report. */
  columns: ColumnKey[];
  totals: ColumnKey[];
  /** The rows come in this order, and the built-in report is grouped by it. */
  groupBy?: ValueKey;
  /** For templates to add. */
  spare?: ColumnKey[];
  forAdmins?: ColumnKey[];
  /** Can be narrowed to one party. A contractor's always is. */
  isByParty?: boolean;
}

export const REPORT_SOURCES: Record<ReportKey, ReportSource> = {
  progress: {
    roles: SITE_MANAGERS,
    columns: [
      'code',
      'description',
      'unit',
      'plannedQty',
      'qtyInPeriod',
      'qtyToDate',
      'percentDone',
      'rate',
      'valueInPeriod',
      'valueToDate',
    ],
    totals: ['valueInPeriod', 'valueToDate'],
    spare: ['section', 'qtyBefore'],
  },
  materials: {
    roles: STORE_ROLES,
    columns: [
      'material',
      'unit',
      'opening',
      'received',
      'issued',
      'returned',
      'wasted',
      'countDifference',
      'closing',
      'wastagePct',
      'usedCost',
      'closingValue',
    ],
    totals: ['usedCost', 'closingValue'],
    spare: ['rejected', 'wastedCost'],
    forAdmins: ['usedCost', 'wastedCost', 'closingValue'],
  },
  attendance: {
    roles: MUSTER_READERS,
    columns: [
      'worker',
      'trade',
      'marks',
      'present',
      'half',
      'absent',
      'daysWorked',
      'otHours',
    ],
    totals: ['marks', 'present', 'half', 'absent', 'daysWorked', 'otHours'],
    spare: ['gang', 'signature'],
    isByParty: true,
  },
  payroll: {
    roles: MUSTER_READERS,
    columns: [
      'worker',
      'from',
      'to',
      'daysWorked',
      'otHours',
      'pieces',
      'gross',
      'incentives',
      'arrears',
      'advanceRecovery',
      'net',
      'signature',
    ],
    totals: [
      'daysWorked',
      'otHours',
      'gross',
      'incentives',
      'arrears',
      'advanceRecovery',
      'net',
    ],
    spare: ['trade', 'gang', 'payState'],
  },
  ledger: {
    roles: LEDGER_READERS,
    columns: [
      'date',
      'number',
      'party',
      'entry',
      'reason',
      'credit',
      'debit',
      'balance',
    ],
    totals: ['credit', 'debit'],
    spare: ['entryKind', 'amount'],
    isByParty: true,
  },
  quality: {
    roles: [...SITE_MANAGERS, 'contractor'],
    columns: [
      'date',
      'noteType',
      'description',
      'party',
      'place',
      'noteState',
      'outcome',
      'penalty',
      'charged',
      'photos',
    ],
    totals: ['penalty', 'charged'],
    spare: ['dueDate'],
    isByParty: true,
  },
  cashFlow: {
    roles: ADMINS,
    columns: [
      'month',
      'cashIn',
      'payouts',
      'advances',
      'fees',
      'paid',
      'netCash',
    ],
    totals: ['cashIn', 'payouts', 'advances', 'fees', 'paid', 'netCash'],
  },
  productivity: {
    roles: SITE_MANAGERS,
    columns: ['crew', 'party', 'valueInPeriod', 'daysWorked', 'valuePerDay'],
    totals: [],
  },
  turnover: {
    roles: SITE_MANAGERS,
    columns: [
      'from',
      'to',
      'joined',
      'left',
      'averageHeadcount',
      'turnoverPct',
    ],
    totals: ['joined', 'left'],
  },
  variations: {
    roles: LEDGER_READERS,
    columns: [
      'date',
      'number',
      'party',
      'changeSort',
      'reason',
      'changeState',
      'amount',
      'extraDays',
      'approvedAmount',
      'approvedDays',
    ],
    totals: ['approvedAmount', 'approvedDays'],
    isByParty: true,
  },
  reconciliation: {
    roles: STORE_ROLES,
    columns: [
      'material',
      'unit',
      'received',
      'issued',
      'wastedInStore',
      'unexplained',
      'closing',
      'byNorm',
      'allowedWaste',
      'overNorm',
      'overNormPct',
      'lossCost',
    ],
    totals: ['lossCost'],
    spare: ['outsideNorms'],
    forAdmins: ['lossCost'],
  },
  daily: {
    roles: SITE_MANAGERS,
    columns: ['date', 'record', 'description', 'party', 'quantity', 'unit'],
    totals: [],
    groupBy: 'date',
  },
};

export const isReportKey = (key: string): key is ReportKey =>
  Object.hasOwn(REPORT_SOURCES, key);

/** Every column of a source that the role may see: none, if the source is not theirs. */
export function columnsFor(role: Role, source: ReportKey): ColumnKey[] {
  const { roles, columns, spare = [], forAdmins = [] } = REPORT_SOURCES[source];
  return [...columns, ...spare].filter(
    key =>
      roles.includes(role) && (role === 'admin' || !forAdmins.includes(key)),
  );
}
