import {
  daysBetween,
  type Day,
  type Period,
} from '../../../../core/domain/calendar';
import type { Decimal } from '../../../../core/domain/decimal';
import type { Step } from '../../../../core/domain/periods';
import { useFormats } from '../../../shared/application/formats';

type ValueAxis = Record<
  'formatValue' | 'formatTick',
  (value: number) => string
>;

interface Axes {
  money: ValueAxis;
  percent: ValueAxis;
  namesOf(trend: { step: Step; steps: readonly Period[] }): string[];
  /** With their years, if they span more than one. */
  daysOf(days: readonly Day[]): string[];
}

/** One field of each row, as points to draw. A null leaves a gap. */
export const plot = <Field extends string>(
  rows: readonly Record<NoInfer<Field>, Decimal | null>[],
  field: Field,
): (number | null)[] =>
  rows.map(row => (row[field] === null ? null : Number(row[field])));

export function useAxes(): Axes {
  const formats = useFormats();
  const percent = (value: number): string => formats.percent(String(value));
  return {
    money: {
      formatValue: value => formats.money(String(value)),
      formatTick: value => formats.shortMoney(String(value)),
    },
    percent: { formatValue: percent, formatTick: percent },
    namesOf: ({ step, steps }) =>
      steps.map(({ from }) =>
        step === 'month' ? formats.month(from) : formats.shortDay(from),
      ),
    daysOf(days) {
      const isLong = days.some(day => daysBetween(days[0] ?? day, day) > 365);
      return days.map(isLong ? formats.day : formats.shortDay);
    },
  };
}
