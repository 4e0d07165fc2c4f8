import { addDays, periodAround, type Day, type Period } from './calendar';

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisWeek',
  'lastWeek',
  'today',
  'yesterday',
  'toDate',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export const lastFullPeriod = (today: Day, unit: 'isoWeek' | 'month'): Period =>
  periodAround(addDays(periodAround(today, unit).from, -1), unit);

export function presetPeriod(
  preset: PeriodPreset,
  today: Day,
  startDate: Day,
): Period {
  const since = (from: Day): Period => ({ from, to: today });
  const yesterday = addDays(today, -1);
  return {
    today: since(today),
    yesterday: { from: yesterday, to: yesterday },
    thisWeek: since(periodAround(today, 'isoWeek').from),
    lastWeek: lastFullPeriod(today, 'isoWeek'),
    thisMonth: since(periodAround(today, 'month').from),
    lastMonth: lastFullPeriod(today, 'month'),
    toDate: since(startDate < today ? startDate : today),
  }[preset];
}
