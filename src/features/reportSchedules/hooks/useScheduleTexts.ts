import {
  reportScheduleApi,
  type ReportSchedule,
} from '../../../../core/contracts/reportSchedules';
import { addDays } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWholeList } from '../../../shared/infrastructure/query';
import { useTemplates } from '../../reportTemplates';

type ScheduleTexts = Record<
  'titleOf' | 'mannerOf' | 'recipientsOf' | 'nextDayOf',
  (schedule: ReportSchedule) => string
>;

export function useScheduleTexts(): ScheduleTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const { templates } = useTemplates();
  const members = useWholeList(reportScheduleApi.recipients, {}).data ?? [];
  return {
    titleOf: ({ template }) =>
      templates.find(({ key }) => key === template)?.name ??
      t('reportSchedules.report'),
    mannerOf: ({ frequency, format }) =>
      `${t(`reportSchedules.frequencies.${frequency}`)} · ${t(`reportSchedules.formats.${format}`)}`,
    recipientsOf: ({ recipients }) =>
      members
        .filter(({ id }) => recipients.includes(id))
        .map(({ name }) => name)
        .join(', ') || '–',
    nextDayOf: ({ nextPeriodEnd }) => formats.day(addDays(nextPeriodEnd, 1)),
  };
}
