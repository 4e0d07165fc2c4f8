import { useState } from 'react';
import { day as dayField } from '../../../../core/contracts/fields';
import type { Day, Period } from '../../../../core/domain/calendar';
import {
  PERIOD_PRESETS,
  presetPeriod,
  type PeriodPreset,
} from '../../../../core/domain/reportPeriods';
import type { ReportKey } from '../../../../core/domain/reportSources';
import { useParams } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';

export interface PeriodChoice extends Period {
  /** Null once a date has been picked by hand. */
  preset: PeriodPreset | null;
  /** The report's usual one comes first, where a phone shows it. */
  presets: PeriodPreset[];
  choosePreset(preset: PeriodPreset | null): void;
  changeFrom(day: Day): void;
  changeTo(day: Day): void;
}

const FIRST_PRESETS: { [Key in ReportKey]?: PeriodPreset } = {
  daily: 'today',
  payroll: 'lastMonth',
  cashFlow: 'toDate',
  turnover: 'toDate',
  variations: 'toDate',
  reconciliation: 'toDate',
};

export function usePeriod(source: ReportKey | undefined): PeriodChoice {
  const { today } = useWorkspace();
  const { startDate } = useProject();
  const asked = useParams<'Report'>();
  const [chosen, choose] = useState<PeriodPreset | Period | null>(() => {
    const [first, last] = [asked.from, asked.to].map(
      day => dayField.safeParse(day).data,
    );
    return first && last ? { from: first, to: last } : null;
  });
  const usual = (source && FIRST_PRESETS[source]) ?? 'thisMonth';
  const choice = chosen ?? usual;
  const isPreset = typeof choice === 'string';
  const { from, to } = isPreset
    ? presetPeriod(choice, today, startDate)
    : choice;
  return {
    from,
    to,
    preset: isPreset ? choice : null,
    presets: [...new Set([usual, ...PERIOD_PRESETS])],
    choosePreset: choose,
    changeFrom: day => choose({ from: day, to }),
    changeTo: day => choose({ from, to: day }),
  };
}
