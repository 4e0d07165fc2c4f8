import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { PayrollLine, RunSummary } from '../contracts/payroll';
import type { Decimal } from '../domain/decimal';
import { daysWorked } from '../domain/payroll';
import type { Formats } from './formats';
import { periodText } from './periodText';

export interface Step {
  label: string;
  amount: Decimal;
  /** The sums behind the amount. */
  sums?: string[];
}

const isSomething = (step: Step): boolean =>
  !Big(step.amount).eq(0) || !!step.sums?.length;

/** A line as a pay slip reads: the steps to its gross, then the steps from there to its net. */
export function lineWorking(
  t: TFunction,
  formats: Formats,
  line: PayrollLine,
  { dayHours, overtimeFactor }: RunSummary,
): { toGross: Step[]; toNet: Step[] } {
  const { money, quantity, rate } = formats;
  const { working } = line;
  const toGross = [
    {
      label: t('payroll.dayPay'),
      amount: working.dayPay,
      sums: working.days.map(
        part =>
          `${quantity(daysWorked(part).toFixed())} × ${rate(part.rate)} (${t('payroll.tally', { ...part })})`,
      ),
    },
    {
      label: t('payroll.overtimePay'),
      amount: working.overtimePay,
      sums: working.days
        .filter(part => Big(part.otHours).gt(0))
        .map(
          part =>
            `${t('payroll.overtime', { hours: part.otHours })} × ${rate(part.rate)} ÷ ${quantity(dayHours)} × ${quantity(overtimeFactor)}`,
        ),
    },
    {
      label: t('pieceWork.title'),
      amount: working.piecePay,
      sums: working.pieces.map(
        part => `${quantity(part.qty)} × ${rate(part.rate)}`,
      ),
    },
  ];
  const toNet = [
    { label: t('payroll.figures.incentives'), amount: line.incentives },
    {
      label: t('payroll.figures.arrears'),
      amount: line.arrears,
      sums: working.arrears
        .map(
          row =>
            `${t(`payroll.causes.${row.cause}`)}, ${periodText(formats, row)}: ${money(row.amount)}`,
        )
        .concat(
          Big(line.carried).lt(0)
            ? t('payroll.carried', { amount: money(line.carried) })
            : [],
        ),
    },
    {
      label: t('payroll.figures.advanceRecovery'),
      amount: Big(line.advanceRecovery).neg().toFixed(),
    },
  ];
  return {
    toGross: toGross.filter(isSomething),
    toNet: toNet.filter(isSomething),
  };
}
