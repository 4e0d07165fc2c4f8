import Big from 'big.js';
import type { AttendanceStatus } from './attendance';
import type { Day } from './calendar';
import { sum, toQuantity, type Decimal, type Numeric } from './decimal';

export const WORKER_KINDS = ['muster', 'piece'] as const;
export const PAYERS = ['company', 'contractor'] as const;

export interface PayTerms {
  kind: (typeof WORKER_KINDS)[number];
  /** The daily wage, or the piece rate. */
  rate: Decimal;
  paidBy: (typeof PAYERS)[number];
}

/** What forms and requests call the rate of each kind. */
export const RATE_FIELDS = { muster: 'dailyWage', piece: 'pieceRate' } as const;

/** Only a contractor who pays may leave the rate untold. */
export const lacksRate = (
  paidBy: PayTerms['paidBy'] | undefined,
  rate: Decimal | null | undefined,
): boolean => paidBy !== 'contractor' && !Number(rate);

export interface DatedPayTerms extends PayTerms {
  /** Null for a worker's first terms, which cover every earlier day. */
  startsOn: Day | null;
}

export interface OvertimeSettings {
  overtimeFactor: Numeric;
  dayHours: Numeric;
}

export interface Tally {
  present: number;
  half: number;
  absent: number;
  otHours: Decimal;
}

interface DayWorked {
  status: AttendanceStatus;
  otHours: Decimal;
}

/** `history` is oldest first, and never empty. */
export const termsOn = (
  history: readonly DatedPayTerms[],
  day: Day,
): DatedPayTerms =>
  history.reduce((found, terms) =>
    (terms.startsOn ?? day) <= day ? terms : found,
  );

export const areSameTerms = (a: PayTerms, b: PayTerms | undefined): boolean =>
  a.kind === b?.kind && a.paidBy === b.paidBy && Big(a.rate).eq(b.rate);

/** New terms hold until the next dated change. Terms that change nothing drop out, which undoes a mistake. */
export const withTerms = (
  history: readonly DatedPayTerms[],
  added: DatedPayTerms,
): DatedPayTerms[] =>
  [...history.filter(terms => terms.startsOn !== added.startsOn), added]
    .sort((a, b) => ((a.startsOn ?? '') < (b.startsOn ?? '') ? -1 : 1))
    .filter((terms, index, all) => !areSameTerms(terms, all[index - 1]));

/** What the company pays for that kind of work on these terms, if anything. */
export const companyRate = (
  terms: PayTerms,
  kind: PayTerms['kind'],
): Decimal | null =>
  terms.kind === kind && terms.paidBy === 'company' ? terms.rate : null;

export function tallyOf(days: readonly DayWorked[]): Tally {
  const counts = { present: 0, half: 0, absent: 0 };
  for (const { status } of days) {
    counts[status]++;
  }
  const overtime = days.map(day => day.otHours).filter(hours => hours !== '0');
  return { ...counts, otHours: toQuantity(sum(overtime)) };
}

/** What the company owes for days worked on the same terms. Unrounded: the line that it joins is rounded once. */
export function priceDays(
  { present, half, otHours }: Omit<Tally, 'absent'>,
  terms: PayTerms,
  { overtimeFactor, dayHours }: OvertimeSettings,
): { wages: Big; overtime: Big; total: Big } {
  const wage = Big(companyRate(terms, 'muster') ?? 0);
  const wages = wage.times(Big(half).times('0.5').plus(present));
  const overtime = wage.times(otHours).times(overtimeFactor).div(dayHours);
  return { wages, overtime, total: wages.plus(overtime) };
}
