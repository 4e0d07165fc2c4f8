import type { InputOf } from '../../../../core/contracts/operation';
import {
  reportScheduleApi,
  type ReportSchedule,
} from '../../../../core/contracts/reportSchedules';
import { maySee } from '../../../../core/domain/reportLayout';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWholeList, useWrite } from '../../../shared/infrastructure/query';
import { useTemplates } from '../../reportTemplates';

type ScheduleInput = InputOf<typeof reportScheduleApi.create>;

interface Option {
  value: string;
  label: string;
  hint?: string;
}

export interface ScheduleSheetViewModel {
  defaults: Omit<ScheduleInput, 'template'>;
  reports: Option[];
  /** Each member, with what would keep this report from reaching them. */
  recipientsFor(templateKey: string | undefined): Option[];
  save(input: ScheduleInput): Promise<unknown>;
}

export function useScheduleSheet(
  schedule?: ReportSchedule,
): ScheduleSheetViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { templates } = useTemplates();
  const members = useWholeList(reportScheduleApi.recipients, {}).data ?? [];
  const create = useWrite(reportScheduleApi.create);
  const update = useWrite(reportScheduleApi.update);
  return {
    defaults: {
      projectId: useProject().id,
      frequency: 'weekly',
      format: 'pdf',
      recipients: [useWorkspace().user.id],
    },
    reports: templates.map(({ key, name }) => ({ value: key, label: name })),
    recipientsFor(templateKey) {
      const template = templates.find(({ key }) => key === templateKey);
      return members.map(({ id, name, role, isConfirmed }) => ({
        value: id,
        label: name,
        hint: [
          t(`common.roles.${role}`),
          template && !maySee(role, template) && t('reportSchedules.mayNotSee'),
          !isConfirmed && t('reportSchedules.unconfirmed'),
        ]
          .filter(Boolean)
          .join(' · '),
      }));
    },
    save: input =>
      schedule
        ? update({ ...input, id: schedule.id })
        : create(input).then(({ id }) =>
            navigator.navigate('ReportSchedule', { id }),
          ),
  };
}
