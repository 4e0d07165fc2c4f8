import {
  progressKind,
  type ProgressInput,
} from '../../../../core/contracts/progress';
import { refuseFutureDay, type Day } from '../../../../core/domain/calendar';
import { loggedQuantity } from '../../../../core/domain/measurement';
import { Refusal } from '../../../../core/domain/refusal';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useQueuedWrite } from '../../../shared/infrastructure/outbox';
import { useDialogs } from '../../../shared/ui';
import { useFirms } from '../../parties';

type FormValues = Record<string, unknown>;

interface LogProgressViewModel {
  today: Day;
  initialValues: FormValues;
  toInput(values: FormValues): FormValues;
  save(input: ProgressInput): Promise<void>;
}

export function useLogProgress(
  given: Partial<ProgressInput>,
): LogProgressViewModel {
  const { t } = useTranslation();
  const { project, today } = useWorkspace();
  const dialogs = useDialogs();
  const log = useQueuedWrite(progressKind);
  const isPartyGone = useFirms().data?.every(({ id }) => id !== given.partyId);
  return {
    today,
    initialValues: {
      date: today,
      ...given,
      partyId: isPartyGone ? undefined : given.partyId,
      method: given.measurements ? 'measurements' : 'qty',
      measurements: given.measurements ?? [{}],
    },
    toInput: values => ({
      ...values,
      [values.method === 'qty' ? 'measurements' : 'qty']: null,
    }),
    async save(input) {
      if (project?.status === 'closed') {
        throw new Refusal('projectClosed');
      }
      refuseFutureDay(input.date, today);
      await log({ ...input, qty: loggedQuantity(input) });
      dialogs.toast(t('progress.logged'));
    },
  };
}
