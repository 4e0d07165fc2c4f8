import { useMemo } from 'react';
import {
  approvalQueueApi,
  type Waiting,
} from '../../../../core/contracts/approvalQueue';
import { groupBy } from '../../../../core/domain/groupBy';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import type { Routes } from '../../../shared/application/slice';
import { useProject } from '../../../shared/application/workspace';
import { useWholeList } from '../../../shared/infrastructure/query';
import { useDialogs, type StatusTone } from '../../../shared/ui';

const SCREENS = {
  bill: 'Bill',
  changeOrder: 'ChangeOrder',
  debitNote: 'DebitNote',
  openingBalance: 'OpeningBalance',
  workOrder: 'WorkOrder',
  indent: 'Indent',
  stockCount: 'StockCount',
  payrollRun: 'PayrollRun',
} as const satisfies Record<Waiting['kind'], keyof Routes>;

interface ApprovalQueueViewModel {
  /** By project, the current one first. */
  waiting: LoadableList<Waiting>;
  titleOf(item: Waiting): string;
  nameOf(item: Waiting): string;
  detailOf(item: Waiting): string;
  pillOf(item: Waiting): { label: string; tone: StatusTone };
  open(item: Waiting): void;
}

export function useApprovalQueue(): ApprovalQueueViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const currentId = useProject().id;
  const [, chooseProject] = usePreference('projectId');
  const queue = useWholeList(approvalQueueApi.list, {});
  const items = queue.data;
  const data = useMemo(
    () =>
      items &&
      [...groupBy(items, item => item.projectId)]
        .sort(([a], [b]) => Number(b === currentId) - Number(a === currentId))
        .flatMap(([, ofProject]) => ofProject),
    [items, currentId],
  );
  return {
    waiting: { ...queue, data },
    titleOf: ({ kind, number }) =>
      `${t(`approvalQueue.kinds.${kind}`)} ${number ?? ''}`.trim(),
    nameOf: ({ name }) => name ?? t('common.deletedUser'),
    detailOf: ({ kind, text, date }) =>
      kind === 'indent' || kind === 'stockCount' || kind === 'payrollRun'
        ? t(`approvalQueue.dates.${kind}`, { date: date && formats.day(date) })
        : (text ?? ''),
    pillOf: ({ step }) => ({
      label: t(`approvalQueue.steps.${step}`),
      tone: step === 'verify' ? 'waiting' : 'moving',
    }),
    open({ id, kind, projectId, projectName }) {
      if (projectId !== currentId) {
        chooseProject(projectId);
        dialogs.toast(t('alerts.switchedTo', { project: projectName }));
      }
      navigator.navigate(SCREENS[kind], { id });
    },
  };
}
