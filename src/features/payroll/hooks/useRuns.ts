import type { InputOf } from '../../../../core/contracts/operation';
import {
  payrollApi,
  type RunSummary,
  type UnrunWages,
} from '../../../../core/contracts/payroll';
import { periodAround } from '../../../../core/domain/calendar';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import {
  usePagedList,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

type RunInput = InputOf<typeof payrollApi.preview>;

interface RunsViewModel {
  runs: LoadableList<RunSummary>;
  unrun: UnrunWages | undefined;
  isKeeper: boolean;
  /** From the oldest work that is in no run, to today. */
  nextRun: RunInput;
  start(input: RunInput): Promise<void>;
  open(run: RunSummary): void;
}

export function useRuns(): RunsViewModel {
  const navigator = useNavigator();
  const { can, today } = useWorkspace();
  const projectId = useProject().id;
  const preview = useWrite(payrollApi.preview);
  const runs = usePagedList(payrollApi.list, { projectId });
  const unrun = useRead(payrollApi.unrun, { projectId });
  const open = ({ id }: RunSummary): void =>
    navigator.navigate('PayrollRun', { id });
  return {
    runs: {
      ...runs,
      refresh() {
        runs.refresh();
        unrun.refresh();
      },
    },
    unrun: unrun.data,
    isKeeper: can(payrollApi.preview),
    nextRun: {
      projectId,
      from: unrun.data?.firstDay ?? periodAround(today, 'month').from,
      to: today,
    },
    start: async input => open(await preview(input)),
    open,
  };
}
