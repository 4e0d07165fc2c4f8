import { useMemo, useState } from 'react';
import {
  payrollApi,
  type PayrollLine,
  type PayrollRun,
} from '../../../../core/contracts/payroll';
import { useParams } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useWorkspace } from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';

type LineFilter = 'all' | 'flagged';

interface RunViewModel {
  run: PayrollRun | undefined;
  lines: SearchedList<PayrollLine>;
  flaggedCount: number;
  hasDraftButtons: boolean;
  filter: LineFilter;
  setFilter(filter: LineFilter): void;
}

const nameOf = (line: PayrollLine): string => line.workerName;

export function useRun(): RunViewModel {
  const run = useRead(payrollApi.read, { id: useParams<'PayrollRun'>().id });
  const [filter, setFilter] = useState<LineFilter>('all');
  const all = run.data?.lines;
  const flagged = useMemo(
    () => all?.filter(line => line.working.flags.length > 0) ?? [],
    [all],
  );
  const data = filter === 'flagged' && flagged.length > 0 ? flagged : all;
  return {
    run: run.data,
    lines: useSearchedList({ ...run, data }, nameOf),
    flaggedCount: flagged.length,
    hasDraftButtons:
      useWorkspace().can(payrollApi.discard) && run.data?.state === 'draft',
    filter,
    setFilter,
  };
}
