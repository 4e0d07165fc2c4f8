import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { TableChart, ValueKind } from '../../../../core/contracts/table';
import {
  daysBetween,
  daysOf,
  type Day,
  type Period,
} from '../../../../core/domain/calendar';
import { sum, toQuantity, type Numeric } from '../../../../core/domain/decimal';
import { groupBy } from '../../../../core/domain/groupBy';
import type {
  ReportRow,
  ValueKey,
} from '../../../../core/domain/reportColumns';

const LONGEST_MONTH = 31;
const MOST_DAILY_BARS = 62;
const MOST_RANKED = 6;

/** Every day of a short period. Of a long one, only those from its first record to its last. */
export function daysToShow(period: Period, recorded: { date: Day }[]): Day[] {
  if (daysBetween(period.from, period.to) < LONGEST_MONTH) {
    return daysOf(period);
  }
  const [from, ...later] = recorded.map(({ date }) => date).sort();
  return from ? daysOf({ from, to: later.at(-1) ?? from }) : [];
}

/** A bar a day, or a bar a month where days would be too many. */
export function chartOverTime(
  period: Period,
  { label, valueKind }: { label: string; valueKind: ValueKind },
  points: { date: Day; value: Numeric }[],
): TableChart {
  const days = daysToShow(period, points);
  const isByMonth = days.length > MOST_DAILY_BARS;
  const barOf = (day: Day): Day => (isByMonth ? `${day.slice(0, 7)}-01` : day);
  const categories = [...new Set(days.map(barOf))];
  const pointsOf = groupBy(points, point => barOf(point.date));
  const values = categories.map(bar =>
    toQuantity(sum((pointsOf.get(bar) ?? []).map(point => point.value))),
  );
  return {
    label,
    categoryKind: isByMonth ? 'month' : 'day',
    categories,
    valueKind,
    series: [{ label, values }],
  };
}

export function chartOfTopMaterials(
  t: TFunction,
  rows: ReportRow[],
  pct: ValueKey,
): TableChart {
  const top = rows
    .filter(row => Big(row[pct] ?? 0).gt(0))
    .sort((a, b) => Big(b[pct] ?? 0).cmp(a[pct] ?? 0))
    .slice(0, MOST_RANKED);
  const label = t(`reports.columns.${pct}`);
  return {
    label: t('reports.charts.highest', { figure: label }),
    categoryKind: 'text',
    categories: top.map(row => row.material ?? ''),
    valueKind: 'percent',
    series: [{ label, values: top.map(row => row[pct] ?? null) }],
  };
}
