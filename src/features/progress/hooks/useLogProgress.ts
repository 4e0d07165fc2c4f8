import { useTranslation } from 'react-i18next';
import type { InputOf } from '../../../../core/contracts/operation';
import { progressApi } from '../../../../core/contracts/progress';
import type { Day } from '../../../../core/domain/calendar';
import { useWorkspace } from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

type FormValues = Record<string, unknown>;

interface LogProgressViewModel {
  today: Day;
  initialValues: FormValues;
  toInput(values: FormValues): FormValues;
  save(input: InputOf<typeof progressApi.log>): Promise<void>;
}

export function useLogProgress(
  boqItemId: string | undefined,
): LogProgressViewModel {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const dialogs = useDialogs();
  const log = useWrite(progressApi.log);
  return {
    today,
    initialValues: {
      boqItemId,
      date: today,
      method: 'qty',
      measurements: [{}],
    },
    toInput: values => ({
      ...values,
      [values.method === 'qty' ? 'measurements' : 'qty']: null,
    }),
    async save(input) {
      await log(input);
      dialogs.toast(t('progress.logged'));
    },
  };
}
