import {
  payrollApi,
  type PayrollRun,
} from '../../../../core/contracts/payroll';
import { addDays, type Day } from '../../../../core/domain/calendar';
import { RUN_WORKFLOW } from '../../../../core/domain/payroll';
import { openActions } from '../../../../core/domain/workflow';
import { useFormats } from '../../../shared/application/formats';
import {
  useNavigator,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import { useRunTexts } from './useRunTexts';

interface DraftViewModel {
  isKeeper: boolean;
  isApprovable: boolean;
  isBusy: boolean;
  /** The oldest work before this period that is in no run. */
  earlierDay: Day | null | undefined;
  approve(): void;
  previewFrom(from: Day): void;
  discard(): void;
}

export function useDraft(run: PayrollRun): DraftViewModel {
  const { id, projectId, to } = run;
  const { t } = useTranslation();
  const { money } = useFormats();
  const { workersIn } = useRunTexts();
  const { can, role } = useWorkspace();
  const navigator = useNavigator();
  const showPayroll = useSectionLink()('Workforce', 'payroll');
  const action = useAction();
  const approve = useWrite(payrollApi.approve);
  const preview = useWrite(payrollApi.preview);
  const discard = useWrite(payrollApi.discard);
  const earlier = useRead(payrollApi.unrun, {
    projectId,
    to: addDays(run.from, -1),
  });

  async function discardAndLeave(): Promise<void> {
    await discard({ id });
    showPayroll();
  }

  return {
    isKeeper: can(payrollApi.preview),
    isApprovable:
      openActions(RUN_WORKFLOW, run.state, role).includes('approve') &&
      !run.isStale &&
      run.lines.length > 0,
    isBusy: action.isBusy,
    earlierDay: earlier.data?.firstDay,
    approve: () =>
      void action.run(() => approve({ id }), {
        confirm: {
          title: t('payroll.approveTitle'),
          text: t('payroll.approveText', {
            net: money(run.totals.net),
            workers: workersIn(run),
          }),
          confirmLabel: t('common.approve'),
        },
        doneText: t('payroll.approved'),
      }),
    previewFrom: from =>
      void action.run(async () => {
        const fresh = await preview({ projectId, from, to, replaces: id });
        navigator.setParams({ id: fresh.id });
      }),
    discard: () =>
      void action.run(discardAndLeave, {
        confirm: {
          title: t('payroll.discardTitle'),
          text: t('payroll.discardText'),
          confirmLabel: t('payroll.discard'),
          isDanger: true,
        },
      }),
  };
}
