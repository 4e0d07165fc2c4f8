import type { InputOf } from '../../../../core/contracts/operation';
import {
  stockCountApi,
  type StockCount,
} from '../../../../core/contracts/stockCounts';
import type { Day } from '../../../../core/domain/calendar';
import { sum } from '../../../../core/domain/decimal';
import type { CountState } from '../../../../core/domain/stockCounts';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList, useWrite } from '../../../shared/infrastructure/query';
import type { PillProps, StatusTone } from '../../../shared/ui';
import { useLineSummary } from './useLineSummary';

export interface CountTexts {
  dayOf(count: StockCount): string;
  materialsOf(count: StockCount): string;
  differenceOf(count: StockCount): string;
  pillOf(count: { state: CountState }): PillProps;
}

interface CountsViewModel extends CountTexts {
  counts: LoadableList<StockCount>;
  blank: { projectId: string; date: Day; lines: object[] };
  submit(input: InputOf<typeof stockCountApi.submit>): Promise<void>;
  open(count: StockCount): void;
}

const TONES: Record<CountState, StatusTone> = {
  submitted: 'waiting',
  approved: 'done',
  rejected: 'problem',
};

export function useCountTexts(): CountTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const summaryOf = useLineSummary();
  return {
    dayOf: ({ date }) => formats.day(date),
    materialsOf: ({ lines }) => summaryOf(lines),
    differenceOf: ({ lines }) =>
      formats.money(sum(lines.map(line => line.differenceValue)).toFixed()),
    pillOf: ({ state }) => ({
      label: t(`stock.counts.states.${state}`),
      tone: TONES[state],
    }),
  };
}

export function useCounts(): CountsViewModel {
  const projectId = useProject().id;
  const navigator = useNavigator();
  const submit = useWrite(stockCountApi.submit);
  const open = ({ id }: StockCount): void =>
    navigator.navigate('StockCount', { id });
  return {
    ...useCountTexts(),
    counts: usePagedList(stockCountApi.list, { projectId }),
    blank: {
      projectId,
      date: useWorkspace().today,
      lines: [{ materialId: null }],
    },
    submit: input => submit(input).then(open),
    open,
  };
}
