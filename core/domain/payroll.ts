import Big from 'big.js';
import { planRecovery, type OpenAdvance, type RecoveryPlan } from './advances';
import { MARK_FLAGS } from './attendance';
import { larger, smaller, sum, type Decimal } from './decimal';
import { toCoins, toMoney, totalOf } from './money';
import { ADMINS } from './roles';
import {
  companyRate,
  priceDays,
  type OvertimeSettings,
  type PayTerms,
  type Tally,
} from './wages';
import type { Workflow } from './workflow';

export const RUN_STATES = ['draft', 'approved', 'paid'] as const;
export type RunState = (typeof RUN_STATES)[number];

export const RUN_WORKFLOW: Workflow<RunState, 'approve'> = {
  approve: { from: ['draft'], to: 'approved', roles: ADMINS },
};

export const ARREARS_CAUSES = [
  'attendance',
  'pieceWork',
  'incentive',
  'pay',
  'offset',
  'carried',
] as const;
export type ArrearsCause = (typeof ARREARS_CAUSES)[number];

export const LINE_FLAGS = [...MARK_FLAGS, 'aboveMeasured'] as const;
export type LineFlag = (typeof LINE_FLAGS)[number];

/** A worker's days and pieces, added up for each of the terms that they fall under. */
export interface Work {
  days: (PayTerms & Tally)[];
  pieces: (PayTerms & { qty: Decimal })[];
}

/** The first three add up to `gross`. */
export type Gross = Record<
  'dayPay' | 'overtimePay' | 'piecePay' | 'gross',
  Decimal
>;

export type Earnings = Record<'gross' | 'incentives' | 'arrears', Decimal>;

export interface PayFigures extends Earnings {
  advanceRecovery: Decimal;
  net: Decimal;
}

export const daysWorked = ({
  present,
  half,
}: Pick<Tally, 'present' | 'half'>): Big =>
  Big(half).times('0.5').plus(present);

/** The gross is rounded once. Its parts are the steps between rounded running totals, so they add up to it. */
export function priceWork(
  { days, pieces }: Work,
  settings: OvertimeSettings,
  currency: string,
): Gross {
  const priced = days.map(part => priceDays(part, part, settings));
  const forDays = sum(priced.map(part => part.total));
  const forPieces = sum(
    pieces.map(part => Big(part.qty).times(companyRate(part, 'piece') ?? 0)),
  );
  const dayPay = toCoins(sum(priced.map(part => part.wages)), currency);
  const withOvertime = toCoins(forDays, currency);
  const gross = toCoins(forDays.plus(forPieces), currency);
  return {
    dayPay: toMoney(dayPay, currency),
    overtimePay: toMoney(withOvertime.minus(dayPay), currency),
    piecePay: toMoney(gross.minus(withOvertime), currency),
    gross: toMoney(gross, currency),
  };
}

/** What a line posts to the worker's ledger. */
export const earnedOf = (
  { gross, incentives, arrears }: Earnings,
  currency: string,
): Decimal => totalOf([gross, incentives, arrears], currency);

/** Arrears never take a line below zero: the rest is `carried` to a later run. */
export function settleLine(
  due: Earnings,
  {
    advances,
    capPct,
    hasLeft,
  }: { advances: readonly OpenAdvance[]; capPct: Decimal; hasLeft: boolean },
  currency: string,
): PayFigures & { carried: Decimal; plan: RecoveryPlan } {
  const owed = sum([due.gross, due.incentives, due.arrears]);
  const carried = smaller(owed, '0');
  const earned = toMoney(larger(owed, '0'), currency);
  const plan =
    advances.length > 0
      ? planRecovery(
          advances,
          hasLeft ? { earned, isFinal: true } : { earned, capPct },
          currency,
        )
      : { total: toMoney('0', currency), steps: [] };
  return {
    gross: due.gross,
    incentives: due.incentives,
    arrears: toMoney(Big(due.arrears).minus(carried), currency),
    carried: toMoney(carried, currency),
    advanceRecovery: plan.total,
    net: toMoney(Big(earned).minus(plan.total), currency),
    plan,
  };
}

/** What a worker's share of an approved run is worth now, less all that its line and earlier arrears account for. */
export function arrearsDue(
  now: Omit<Earnings, 'arrears'>,
  line: (Omit<Earnings, 'arrears'> & { carried: Decimal }) | undefined,
  raised: readonly Decimal[],
  currency: string,
): Decimal {
  const onLine = line
    ? Big(line.gross).plus(line.incentives).minus(line.carried)
    : 0;
  return toMoney(
    Big(now.gross).plus(now.incentives).minus(onLine).minus(sum(raised)),
    currency,
  );
}

export function totalsOf(
  lines: readonly PayFigures[],
  currency: string,
): PayFigures {
  const added = (figure: keyof PayFigures): Decimal =>
    totalOf(
      lines.map(line => line[figure]),
      currency,
    );
  return {
    gross: added('gross'),
    incentives: added('incentives'),
    arrears: added('arrears'),
    advanceRecovery: added('advanceRecovery'),
    net: added('net'),
  };
}
