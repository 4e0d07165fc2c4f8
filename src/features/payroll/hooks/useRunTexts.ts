import Big from 'big.js';
import type {
  PayrollLine,
  RunSummary,
} from '../../../../core/contracts/payroll';
import type { Period } from '../../../../core/domain/calendar';
import { sum, type Decimal } from '../../../../core/domain/decimal';
import { daysWorked } from '../../../../core/domain/payroll';
import { periodText } from '../../../../core/locales/periodText';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import type { PillProps } from '../../../shared/ui';

const TONES = {
  draft: 'neutral',
  approved: 'moving',
  paid: 'done',
  offset: 'neutral',
} as const;

interface RunTexts {
  periodOf(period: Period): string;
  workersIn(group: { workerCount: number }): string;
  /** An amount that comes off the pay. */
  deducted(amount: Decimal): string;
  pillOfRun(run: RunSummary): PillProps;
  pillOfLine(line: PayrollLine): PillProps | undefined;
  workOf(line: PayrollLine): string;
  flagsOf(line: PayrollLine): string[];
}

export function useRunTexts(): RunTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const pill = (state: keyof typeof TONES): PillProps => ({
    label: t(`payroll.states.${state}`),
    tone: TONES[state],
  });
  return {
    periodOf: period => periodText(formats, period),
    workersIn: ({ workerCount }) =>
      t('payroll.workers', { count: workerCount }),
    deducted: amount => formats.money(Big(0).minus(amount).toFixed()),
    pillOfRun: ({ state, workerCount }) =>
      pill(state !== 'draft' && workerCount === 0 ? 'offset' : state),
    pillOfLine: ({ isOffset, settledAt }) =>
      isOffset || settledAt ? pill(isOffset ? 'offset' : 'paid') : undefined,
    workOf({ working }) {
      const days = sum(working.days.map(daysWorked));
      const hours = sum(working.days.map(part => part.otHours));
      const pieces = sum(working.pieces.map(part => part.qty));
      return [
        days.gt(0) && t('payroll.days', { count: days.toNumber() }),
        hours.gt(0) && t('payroll.overtime', { hours: hours.toFixed() }),
        pieces.gt(0) && t('payroll.pieces', { qty: pieces.toFixed() }),
      ]
        .filter(Boolean)
        .join(' · ');
    },
    flagsOf: ({ working }) =>
      working.flags.map(
        ({ flag, count }) =>
          `${t(flag === 'aboveMeasured' ? 'pieceWork.aboveMeasured' : `attendance.flags.${flag}`)} (${count})`,
      ),
  };
}
